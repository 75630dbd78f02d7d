import { widths } from '@tableside/design';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { useTexts } from '../../locales/texts';
import { lazyScreen } from '../../navigation/lazy-screen';
import { useSignedIn } from '../../services/credentials';
import { useGuestAccount } from '../../services/guest-account';
import { useSignOut } from '../../services/sign-out';

const Form = lazyScreen(
  async () => (await import('../../navigation/staff-entry')).GuestSignInForm,
);

function SignedOut() {
  const { t } = useTexts();
  const [open, setOpen] = useState(false);
  return (
    <View style={layout.spread}>
      <Text variant="secondary" style={layout.shrink}>
        {t('signIn.optional')}
      </Text>
      <Button
        look="plain"
        label={t('signIn.title')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title={t('signIn.title')}
          maxWidth={widths.form}
          onClose={() => setOpen(false)}
        >
          <Form />
        </Dialog>
      )}
    </View>
  );
}

export function GuestSignIn() {
  const { t } = useTexts();
  const email = useGuestAccount().data?.email;
  const signOut = useSignOut();
  if (!useSignedIn()) return <SignedOut />;
  return (
    <View style={layout.spread}>
      <Text variant="secondary" style={layout.shrink}>
        {email ? t('signIn.signedInAs', { email }) : t('signIn.signedIn')}
      </Text>
      <Button
        look="plain"
        label={t('signIn.signOut')}
        busy={signOut.isPending}
        onPress={signOut.mutate}
      />
    </View>
  );
}
