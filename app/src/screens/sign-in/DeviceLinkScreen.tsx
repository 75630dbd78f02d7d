import { Button } from '../../components/Button';
import { FailureNotice } from '../../components/FailureNotice';
import { Text } from '../../components/Text';
import { Redirect } from '../../navigation/Redirect';
import type { RootScreenProps } from '../../navigation/routes';
import { useRedeemDeviceLink } from '../../services/accounts';
import { signIn } from '../../services/credentials';
import { SignInBackdrop } from './SignInBackdrop';

/** Waits for a tap, so that a chat app's link preview cannot use the link up. */
export function DeviceLinkScreen({
  route,
  navigation,
}: RootScreenProps<'DeviceLink'>) {
  const redeem = useRedeemDeviceLink();
  const code = route.params?.code;
  if (!code || redeem.isSuccess) return <Redirect to="Staff" />;
  return (
    <SignInBackdrop title="Sign in this device">
      <Text centred>The restaurant’s admin made this link. It works once.</Text>
      <FailureNotice error={redeem.error} />
      <Button
        size="large"
        label="Sign in"
        busy={redeem.isPending}
        onPress={() =>
          redeem.mutateAsync({ body: { code } }).then(signIn, () => {})
        }
      />
      <Button
        look="plain"
        label="Use an email address instead"
        onPress={() => navigation.replace('SignIn')}
      />
    </SignInBackdrop>
  );
}
