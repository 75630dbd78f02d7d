import { Page } from '../../components/Page';

export function DeviceLinkScreen() {
  return <Page title="Sign in this device" />;
}
