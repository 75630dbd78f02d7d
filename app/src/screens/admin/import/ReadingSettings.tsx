import { TEXT_ENCODINGS } from '@tableside/core/text-encodings';
import { Card } from '../../../components/Card';
import { Select } from '../../../components/Select';
import type { ChoosingProps } from './ColumnList';

const ENCODINGS = Object.entries(TEXT_ENCODINGS).map(([value, name]) => ({
  value,
  label: `${name} (${value})`,
}));

const DECIMAL_MARKS = [
  { value: '', label: 'Judge by the other prices' },
  { value: '.', label: 'A point: 1,250.50' },
  { value: ',', label: 'A comma: 1.250,50' },
];

/** The settings that this file gives a reason for. */
export function ReadingSettings({ report, choices, onChoose }: ChoosingProps) {
  const { sheets, encoding, decimalMarkMatters } = report;
  if (sheets.length < 2 && !encoding && !decimalMarkMatters) return null;
  return (
    <Card>
      {sheets.length > 1 && (
        <Select
          label="Sheet"
          options={[
            { value: '', label: 'Every sheet with prices' },
            ...sheets.map((value) => ({ value, label: value })),
          ]}
          value={choices.sheet ?? ''}
          onChange={(sheet) => onChoose({ sheet, columns: {} })}
        />
      )}
      {decimalMarkMatters && (
        <Select
          label="Decimal mark"
          options={DECIMAL_MARKS}
          value={choices.decimalMark ?? ''}
          onChange={(decimalMark) => onChoose({ decimalMark })}
        />
      )}
      {encoding && (
        <Select
          label="Text encoding"
          hint="Change it if letters look wrong."
          options={[
            {
              value: '',
              label: choices.encoding ? 'Automatic' : `Automatic (${encoding})`,
            },
            ...ENCODINGS,
          ]}
          value={choices.encoding ?? ''}
          onChange={(chosen) => onChoose({ encoding: chosen, columns: {} })}
        />
      )}
    </Card>
  );
}
