import { Page } from '../../../components/Page';

export function StaffScreen() {
  return <Page title="Staff" />;
}
