import { Page } from '../../../components/Page';

export function LanguagesScreen() {
  return <Page title="Languages" />;
}
