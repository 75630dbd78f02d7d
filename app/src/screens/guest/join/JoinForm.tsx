import { TABLE_CODE_LENGTH, tableCodeIn } from '@tableside/core/table-code';
import { colors, space, typeScale, widths } from '@tableside/design';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { TextBox } from '../../../components/Field';
import { layout } from '../../../components/layout';
import { Page } from '../../../components/Page';
import { Text } from '../../../components/Text';
import { useErrorText } from '../../../locales/error-text';
import { useTexts } from '../../../locales/texts';
import { useAppNavigation } from '../../../navigation/hooks';
import { font } from '../../../platform/fonts';
import { useVisit } from '../../../services/credentials';
import type { useJoinTable } from '../../../services/visit';
import { ScanPanel } from './ScanPanel';

export function JoinForm({
  joining,
}: {
  joining: ReturnType<typeof useJoinTable>;
}) {
  const { t } = useTexts();
  const errorText = useErrorText();
  const navigation = useAppNavigation();
  const visit = useVisit();
  const [typed, setTyped] = useState(joining.variables ?? '');
  const [malformed, setMalformed] = useState(false);
  const seated = visit !== null && !visit.expired;

  function join(text: string) {
    const code = tableCodeIn(text);
    setMalformed(code === null);
    if (code && !joining.isPending) joining.mutate(code);
  }

  function problem(): string | undefined {
    const { error } = joining;
    if (malformed) return t('join.codeLength', { count: TABLE_CODE_LENGTH });
    return error ? errorText(error) : undefined;
  }

  return (
    <Page title={t('join.title')} maxWidth={widths.form}>
      <Text color={colors.secondary}>{t('join.intro')}</Text>
      <ScanPanel
        onCode={(code) => {
          setTyped(code);
          join(code);
        }}
      />
      <TextBox
        label={t('join.code')}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setMalformed(false);
          if (joining.isError) joining.reset();
        }}
        onSubmitEditing={() => join(typed)}
        error={problem()}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="go"
        inputStyle={styles.code}
      />
      <Button
        size="large"
        label={t('join.submit')}
        busy={joining.isPending}
        onPress={() => join(typed)}
      />
      <View style={styles.others}>
        {seated && (
          <Button
            look="plain"
            label={t('join.resume')}
            onPress={() => navigation.navigate('Guest')}
          />
        )}
        <Button
          look="plain"
          label={t('join.staff')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  code: {
    ...font('semibold'),
    fontSize: typeScale.title.fontSize,
    letterSpacing: space.xs,
    textAlign: 'center',
    textTransform: 'uppercase',
    writingDirection: 'ltr',
  },
  others: { ...layout.wrap, justifyContent: 'center' },
});
