import { Page } from '../../../components/Page';

export function TableScreen() {
  return <Page title="Table" />;
}
