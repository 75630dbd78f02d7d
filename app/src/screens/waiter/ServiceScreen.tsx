import { Page } from '../../components/Page';

export function ServiceScreen() {
  return <Page title="Service" />;
}
