import type { Provider } from '@tableside/core/api';
import { colors } from '@tableside/design';
import type { AuthSessionResult } from 'expo-auth-session';
import * as Facebook from 'expo-auth-session/providers/facebook';
import * as Google from 'expo-auth-session/providers/google';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useTexts } from '../../locales/texts';
import { useSocialSignIn } from '../../services/accounts';
import { signIn } from '../../services/credentials';
import { useServerInfo } from '../../services/reads';

// On the web the provider's popup returns to the sign-in page, and this hands its answer to the opener.
maybeCompleteAuthSession();
const RETURN_TO = { path: 'app/sign-in' };

const NAMES: Record<Provider, string> = {
  google: 'Google',
  facebook: 'Facebook',
};
const TOKEN_PARAMS: Record<Provider, string> = {
  google: 'id_token',
  facebook: 'access_token',
};

type Flow = [
  request: unknown,
  result: AuthSessionResult | null,
  prompt: () => Promise<unknown>,
];

function ProviderButton({
  provider,
  flow: [request, result, prompt],
}: {
  provider: Provider;
  flow: Flow;
}) {
  const { t } = useTexts();
  const { mutate, isPending, isError } = useSocialSignIn();
  const [blocked, setBlocked] = useState(false);
  const token =
    result?.type === 'success'
      ? result.params[TOKEN_PARAMS[provider]]
      : undefined;
  useEffect(() => {
    if (token) mutate({ body: { provider, token } }, { onSuccess: signIn });
  }, [provider, token, mutate]);

  const words = { provider: NAMES[provider] };
  return (
    <>
      <Button
        look="outlined"
        size="large"
        label={t('signIn.continueWith', words)}
        disabled={!request}
        busy={isPending}
        onPress={() => void prompt().catch(() => setBlocked(true))}
      />
      {(blocked || isError || result?.type === 'error') && (
        <Notice kind="error" title={t('signIn.providerFailed', words)} />
      )}
    </>
  );
}

function GoogleButton({ clientId }: { clientId: string }) {
  return (
    <ProviderButton
      provider="google"
      flow={Google.useIdTokenAuthRequest({ clientId }, RETURN_TO)}
    />
  );
}

function FacebookButton({ clientId }: { clientId: string }) {
  return (
    <ProviderButton
      provider="facebook"
      flow={Facebook.useAuthRequest({ clientId }, RETURN_TO)}
    />
  );
}

/** A button for each provider that the server has set up. */
export function SocialButtons() {
  const { t } = useTexts();
  const info = useServerInfo().data;
  const googleId =
    info?.googleClientIds[
      Platform.select({
        ios: 'ios',
        android: 'android',
        default: 'web',
      } as const)
    ];
  // Neither provider returns to a plain http address.
  const canReturn = Platform.OS !== 'web' || globalThis.isSecureContext;
  if (!canReturn || !(googleId || info?.facebookAppId)) return null;
  return (
    <>
      <View style={layout.row}>
        <View style={styles.rule} />
        <Text variant="secondary">{t('signIn.or')}</Text>
        <View style={styles.rule} />
      </View>
      {!!googleId && <GoogleButton clientId={googleId} />}
      {!!info?.facebookAppId && (
        <FacebookButton clientId={info.facebookAppId} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rule: { flex: 1, height: 1, backgroundColor: colors.line },
});
