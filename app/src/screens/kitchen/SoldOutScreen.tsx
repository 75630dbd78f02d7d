import { Page } from '../../components/Page';

export function SoldOutScreen() {
  return <Page title="Sold out" />;
}
