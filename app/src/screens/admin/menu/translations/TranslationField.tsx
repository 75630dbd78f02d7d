import type { TextKind } from '@tableside/core/menu-texts';
import { translationProblem } from '@tableside/core/translation-rules';
import { space, tones } from '@tableside/design';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextBox } from '../../../../components/Field';
import { Text } from '../../../../components/Text';
import { counted } from '../../../counted';
import { writingIn } from '../writing-direction';
import { isMissing, type TranslationRow } from './translation-table';
import type { Draft, TranslationDrafts } from './use-translation-drafts';

const KIND_NAMES: Record<TextKind, string> = {
  category: 'Category',
  timeSlot: 'Time slot',
  dish: 'Dish',
  description: 'Description',
  ingredients: 'Ingredients',
  group: 'Option group',
  choice: 'Choice',
  app: 'App text',
};

/** A source longer than this gets a box of several lines. */
const ONE_LINE = 48;

const lineCount = (text: string): number => text.split('\n').length;

function contextOf({ kind, owner, ids }: TranslationRow): string {
  const others =
    ids.length > 1 ? ` and ${counted(ids.length - 1, 'other')}` : '';
  return owner && kind !== 'dish'
    ? `${KIND_NAMES[kind]} · ${owner}${others}`
    : KIND_NAMES[kind];
}

function hintOf(row: TranslationRow, draft: Draft | undefined) {
  if (!draft) return undefined;
  return draft.was === row.text
    ? 'Not saved yet'
    : `Someone else has saved “${row.text}” meanwhile.`;
}

interface Props {
  row: TranslationRow;
  lang: string;
  draft: Draft | undefined;
  onType: TranslationDrafts['type'];
}

export const TranslationField = memo(function TranslationField({
  row,
  lang,
  draft,
  onType,
}: Props) {
  const source = row.source.trim().replaceAll('\n', ', ');
  const text = draft?.text ?? row.text;
  const isList = row.kind === 'ingredients';
  return (
    <View style={styles.row}>
      <View style={styles.half}>
        <Text variant="caption">{contextOf(row)}</Text>
        <Text
          weight={
            row.kind === 'dish' || row.kind === 'category'
              ? 'semibold'
              : 'regular'
          }
        >
          {source}
        </Text>
      </View>
      <TextBox
        label={`${KIND_NAMES[row.kind]}: ${source}`}
        hideLabel
        value={text}
        onChangeText={(typed) => onType(lang, row, typed)}
        placeholder={row.inherited || 'Missing'}
        multiline={
          isList || row.kind === 'description' || source.length > ONE_LINE
        }
        numberOfLines={
          isList ? Math.max(lineCount(row.source), lineCount(text)) : undefined
        }
        hint={hintOf(row, draft)}
        error={
          draft &&
          translationProblem(
            { kind: row.kind, id: row.ids[0] ?? '' },
            draft.text,
          )
        }
        style={styles.half}
        inputStyle={[
          writingIn(lang),
          isMissing(row) && !draft && styles.missing,
        ]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: space.lg,
    rowGap: space.xs,
    padding: space.md,
  },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
  missing: {
    backgroundColor: tones.warning.fill,
    borderColor: tones.warning.edge,
  },
});
