import { Page } from '../../components/Page';

export function CashierBillScreen() {
  return <Page title="Bill" />;
}
