import { Page } from '../../../components/Page';

export function CartScreen() {
  return <Page title="Cart" />;
}
