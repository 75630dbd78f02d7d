import { Page } from '../../components/Page';

export function FloorScreen() {
  return <Page title="Floor" />;
}
