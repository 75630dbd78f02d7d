import { SurfaceContext } from '../components/Theme';
import { SignInScreen } from '../screens/sign-in/SignInScreen';
import { useSignedIn } from '../services/credentials';
import { Redirect } from './Redirect';

export { DeviceLinkScreen } from '../screens/sign-in/DeviceLinkScreen';
export { GuestSignInForm } from '../screens/sign-in/GuestSignInForm';
export { StaffApp } from './StaffApp';

export function SignIn() {
  if (useSignedIn()) return <Redirect to="Staff" />;
  return (
    <SurfaceContext value="staff">
      <SignInScreen />
    </SurfaceContext>
  );
}
