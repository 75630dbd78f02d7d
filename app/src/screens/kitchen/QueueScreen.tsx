import { Page } from '../../components/Page';

export function QueueScreen() {
  return <Page title="Kitchen queue" />;
}
