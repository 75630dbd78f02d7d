import { Page } from '../../components/Page';

export function DashboardScreen() {
  return <Page title="Dashboard" />;
}
