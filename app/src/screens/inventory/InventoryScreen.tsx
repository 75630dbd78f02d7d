import { Page } from '../../components/Page';

export function InventoryScreen() {
  return <Page title="Inventory" />;
}
