import { Page } from '../../../components/Page';

export function SetupScreen() {
  return <Page title="Setup" />;
}
