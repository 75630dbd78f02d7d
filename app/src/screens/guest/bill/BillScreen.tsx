import { Page } from '../../../components/Page';

export function BillScreen() {
  return <Page title="Bill" />;
}
