import type { ImportColumn, ImportReport } from '@tableside/core/api';
import {
  COLUMN_FIELDS,
  columnUseText,
  isColumnField,
  isTranslated,
  parseColumnUse,
  usesClash,
  type ColumnUse,
} from '@tableside/core/menu-columns';
import { space } from '@tableside/design';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { layout } from '../../../components/layout';
import { Rows } from '../../../components/Row';
import { Select } from '../../../components/Select';
import { Text } from '../../../components/Text';
import type { ReadingChoices } from '../../../services/menu-files';
import { useRestaurant } from '../../../services/reads';
import { counted } from '../../counted';

/** A till's export has dozens of columns that no menu needs; a hand-kept sheet has a few, worth seeing. */
const MOST_UNUSED_SHOWN = 4;

const FIELDS = Object.keys(COLUMN_FIELDS)
  .filter(isColumnField)
  .map((value) => ({ value, label: COLUMN_FIELDS[value] }));

const read = (text: string): ColumnUse =>
  parseColumnUse(text) ?? { field: 'ignore' };

export interface ChoosingProps {
  report: ImportReport;
  choices: ReadingChoices;
  onChoose: (choices: Partial<ReadingChoices>) => void;
}

export function ColumnList({ report, choices, onChoose }: ChoosingProps) {
  const defaultLang = useRestaurant().data?.defaultLang;
  const [showAll, setShowAll] = useState(false);
  const chosen = new Map(Object.entries(choices.columns));
  const unused = report.columns.filter(
    ({ key, use }) => use === 'ignore' && !chosen.has(key),
  );
  const folded =
    showAll || unused.length <= MOST_UNUSED_SHOWN || report.dishes.length === 0
      ? []
      : unused;

  function choose(key: string, { field, lang = defaultLang }: ColumnUse) {
    const use = isTranslated(field) ? { field, lang } : { field };
    // The column that had this use gives it up.
    const kept = [...chosen].filter(
      ([, other]) => !usesClash(read(other), use),
    );
    onChoose({
      columns: { ...Object.fromEntries(kept), [key]: columnUseText(use) },
    });
  }

  return (
    <>
      <Text variant="section" heading={2}>
        What each column holds
      </Text>
      <Rows>
        {report.columns
          .filter((column) => !folded.includes(column))
          .map((column) => (
            <ColumnRow
              key={column.key}
              column={column}
              use={read(chosen.get(column.key) ?? column.use)}
              languages={report.languages}
              onChange={(use) => choose(column.key, use)}
            />
          ))}
      </Rows>
      {folded.length > 0 && (
        <Button
          look="outlined"
          label={`Show ${counted(folded.length, 'column')} not imported`}
          onPress={() => setShowAll(true)}
        />
      )}
    </>
  );
}

interface RowProps {
  column: ImportColumn;
  use: ColumnUse;
  languages: ImportReport['languages'];
  onChange: (use: ColumnUse) => void;
}

function ColumnRow({ column, use, languages, onChange }: RowProps) {
  const title = column.header || `Column ${column.key.slice(1)}`;
  return (
    <View style={styles.row}>
      <Text variant="secondary" numberOfLines={1}>
        <Text weight="semibold">{title}</Text>
        {`  ${column.samples.join(' · ') || 'Empty'}`}
      </Text>
      <View style={layout.row}>
        <Select
          hideLabel
          label={`Column “${title}”`}
          options={FIELDS}
          value={use.field}
          onChange={(field) => onChange({ ...use, field })}
          style={layout.fill}
        />
        {isTranslated(use.field) && (
          <Select
            hideLabel
            label={`Language of “${title}”`}
            options={languages.map(({ code, name }) => ({
              value: code,
              label: name,
            }))}
            value={use.lang}
            onChange={(lang) => onChange({ ...use, lang })}
            style={layout.fill}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
