import { Page } from '../../components/Page';

export function NoRoleScreen() {
  return <Page title="No role yet" />;
}
