import { Page } from '../../../components/Page';

export function MenuEditorScreen() {
  return <Page title="Menu" />;
}
