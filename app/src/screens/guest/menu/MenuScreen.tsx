import { Page } from '../../../components/Page';

export function MenuScreen() {
  return <Page title="Menu" />;
}
