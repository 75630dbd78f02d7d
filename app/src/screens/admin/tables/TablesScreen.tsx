import { Page } from '../../../components/Page';

export function TablesScreen() {
  return <Page title="Tables" />;
}
