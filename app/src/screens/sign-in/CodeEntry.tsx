import { colors, radius, sizes, space, typeScale } from '@tableside/design';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { Button } from '../../components/Button';
import { FailureNotice } from '../../components/FailureNotice';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useTexts } from '../../locales/texts';
import { Direction } from '../../platform/Direction';
import { font } from '../../platform/fonts';
import { useAskForCode, useVerifyCode } from '../../services/accounts';
import { hasCode } from '../../services/api-error';
import { signIn } from '../../services/credentials';
import { useServerInfo } from '../../services/reads';

const RESEND_AFTER_SECONDS = 30;

interface Props {
  email: string;
  onBack: () => void;
}

export function CodeEntry({ email, onBack }: Props) {
  const { t, lang } = useTexts();
  const boxes = useRef<OtpInputRef>(null);
  const [verify, resend] = [useVerifyCode(), useAskForCode()];
  const [wait, setWait] = useState(RESEND_AFTER_SECONDS);
  const onConsole = useServerInfo().data?.sendsMail === false;
  const isWrong = hasCode(verify.error, 'unauthorised');

  useEffect(() => {
    if (wait === 0) return;
    const timer = setTimeout(() => setWait(wait - 1), 1000);
    return () => clearTimeout(timer);
  }, [wait]);

  const check = (code: string) =>
    verify.mutate(
      { body: { email, code } },
      {
        onSuccess: signIn,
        onError: (error) =>
          hasCode(error, 'unauthorised') && boxes.current?.clear(),
      },
    );

  return (
    <>
      <Text centred>
        {t(onConsole ? 'signIn.onConsole' : 'signIn.sentTo', { email })}
      </Text>
      <Direction lang={lang} rtl={false}>
        <OtpInput
          ref={boxes}
          numberOfDigits={6}
          type="numeric"
          focusColor={colors.green}
          hideStick
          onFilled={check}
          textInputProps={{ 'aria-label': t('signIn.code') }}
          theme={{
            containerStyle: styles.boxes,
            pinCodeContainerStyle: styles.box,
            pinCodeTextStyle: styles.digit,
          }}
        />
      </Direction>
      {isWrong ? (
        <Notice kind="error" title={t('signIn.wrongCode')} />
      ) : (
        <FailureNotice error={verify.error ?? resend.error} />
      )}
      {verify.variables && !isWrong && (
        <Button
          label={t(verify.error ? 'common.retry' : 'common.loading')}
          busy={!verify.error}
          onPress={() => check(verify.variables.body.code)}
        />
      )}
      {resend.isSuccess && <Notice kind="success" title={t('signIn.resent')} />}
      <Button
        look="outlined"
        label={
          wait > 0
            ? t('signIn.resendIn', { seconds: wait })
            : t('signIn.resend')
        }
        disabled={wait > 0}
        busy={resend.isPending}
        onPress={() =>
          resend.mutate(
            { body: { email } },
            { onSuccess: () => setWait(RESEND_AFTER_SECONDS) },
          )
        }
      />
      <Button look="plain" label={t('signIn.otherEmail')} onPress={onBack} />
    </>
  );
}

const styles = StyleSheet.create({
  boxes: { gap: space.sm },
  box: {
    flex: 1,
    width: 'auto',
    height: sizes.row,
    borderRadius: radius.field,
    borderColor: colors.controlEdge,
    backgroundColor: colors.white,
  },
  digit: {
    ...font('semibold'),
    fontSize: typeScale.title.fontSize,
    color: colors.ink,
  },
});
