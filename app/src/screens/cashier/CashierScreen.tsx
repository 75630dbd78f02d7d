import { Page } from '../../components/Page';

export function CashierScreen() {
  return <Page title="Cashier" />;
}
