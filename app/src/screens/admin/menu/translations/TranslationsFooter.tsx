import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button';
import { DiscardDialog } from '../../../../components/form/DiscardDialog';
import { layout } from '../../../../components/layout';
import { Notice } from '../../../../components/Notice';
import { Text } from '../../../../components/Text';
import { showToast } from '../../../../components/Toast';
import { useErrorText } from '../../../../locales/error-text';
import { hasCode } from '../../../../services/api-error';
import {
  useSaveTranslations,
  type EditableMenu,
} from '../../../../services/menu-editor';
import { counted } from '../../../counted';
import { sourceTexts } from './translation-table';
import type { TranslationDrafts } from './use-translation-drafts';

interface Props {
  menu: EditableMenu;
  editing: TranslationDrafts;
}

/** Stays in view on every tab while translations are unsaved. */
export function TranslationsFooter({ menu, editing }: Props) {
  const errorText = useErrorText();
  const send = useSaveTranslations();
  const [discarding, setDiscarding] = useState(false);

  const save = useMutation({
    async mutationFn(replace: boolean) {
      // Texts of a dish or a language that has been deleted meanwhile have nowhere to go.
      const existing = new Set(sourceTexts(menu, []).map(({ id }) => id));
      for (const [code, drafts] of Object.entries(editing.drafts)) {
        const edits = Object.values(drafts)
          .map(({ kind, ids, text, was }) => ({
            kind,
            ids: ids.filter((id) => kind === 'app' || existing.has(id)),
            text,
            was: replace ? undefined : was,
          }))
          .filter(({ ids }) => ids.length > 0);
        if (
          edits.length > 0 &&
          menu.languages.some((language) => language.code === code)
        )
          await send.mutateAsync({ params: { code }, body: { edits } });
        editing.settle(code, drafts);
      }
      showToast('Translations saved');
    },
  });

  return (
    <>
      {hasCode(save.error, 'edit_conflict') ? (
        <Notice
          title="Someone else has changed some of these"
          message="Nothing of theirs was replaced. The Unsaved filter shows their wording beneath yours."
          action={{ label: 'Replace theirs', onPress: () => save.mutate(true) }}
        />
      ) : (
        save.error && (
          <Notice
            kind="error"
            title="Not saved"
            message={errorText(save.error)}
          />
        )
      )}
      <View style={layout.wrap}>
        <Text weight="semibold" style={styles.count}>
          {counted(editing.count, 'unsaved translation')}
        </Text>
        <Button
          look="outlined"
          label="Discard"
          onPress={() => setDiscarding(true)}
        />
        <Button
          label="Save"
          busy={save.isPending}
          onPress={() => save.mutate(false)}
        />
      </View>
      {discarding && (
        <DiscardDialog
          onDiscard={editing.discard}
          onClose={() => setDiscarding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
});
