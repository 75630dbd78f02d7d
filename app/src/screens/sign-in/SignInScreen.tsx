import { Page } from '../../components/Page';

export function SignInScreen() {
  return <Page title="Sign in" />;
}
