import { ConnectionProvider } from '../../services/ConnectionProvider';
import { SignInForm } from './SignInForm';

/** On a connection of its own, so that a wrong code's 401 does not end the guest's visit. */
export function GuestSignInForm() {
  return (
    <ConnectionProvider>
      <SignInForm />
    </ConnectionProvider>
  );
}
