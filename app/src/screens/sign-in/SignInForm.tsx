import { Email } from '@tableside/core/api';
import { colors, radius, sizes, space } from '@tableside/design';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { FailureNotice } from '../../components/FailureNotice';
import { TextBox } from '../../components/Field';
import { useTexts } from '../../locales/texts';
import { useAskForCode } from '../../services/accounts';
import { CodeEntry } from './CodeEntry';
import { SocialButtons } from './SocialButtons';

/** Needs an anonymous connection, since a wrong code is answered with 401. */
export function SignInForm() {
  const { t } = useTexts();
  const ask = useAskForCode();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const email = Email.safeParse(typed).data;

  function submit() {
    setTried(true);
    if (email && !ask.isPending) ask.mutate({ body: { email } });
  }

  if (ask.isSuccess)
    return (
      <CodeEntry
        email={ask.variables.body.email}

        onBack={ask.reset}
      />
    );
  return (
    <>
      <TextBox
        label={t('signIn.email')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        error={tried && !email ? t('signIn.badEmail') : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        inputStyle={styles.pill}
      />
      <FailureNotice error={ask.error} />
      <Button
        size="large"
        label={t('signIn.sendCode')}
        busy={ask.isPending}
        onPress={submit}
      />
      <SocialButtons />
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.mainAction,
    paddingHorizontal: space.xl,
    borderRadius: radius.pill,
    backgroundColor: colors.white,
  },
});
