import { Card } from '../../../components/Card';
import { Select } from '../../../components/Select';
import type { ChoosingProps } from './ColumnList';

const ENCODINGS = Object.entries({
  'UTF-8': 'Unicode',
  'UTF-16LE': 'Unicode',
  'windows-1252': 'Western European',
  'windows-1250': 'Central European',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1254': 'Turkish',
  'windows-1255': 'Hebrew',
  'windows-1256': 'Arabic',
  'windows-1257': 'Baltic',
  'windows-1258': 'Vietnamese',
  'windows-874': 'Thai',
  Shift_JIS: 'Japanese',
  GB18030: 'Simplified Chinese',
  Big5: 'Traditional Chinese',
  'EUC-KR': 'Korean',
  macintosh: 'Western European, Mac',
}).map(([value, name]) => ({ value, label: `${name} (${value})` }));

const DECIMAL_MARKS = [
  { value: '', label: 'Judge by the other prices' },
  { value: '.', label: 'A point: 1,250.50' },
  { value: ',', label: 'A comma: 1.250,50' },
];

/** The settings that this file gives a reason for. */
export function ReadingSettings({ report, choices, onChoose }: ChoosingProps) {
  const { sheets, decimalMarkMatters } = report;
  const isSure =
    !choices.encoding && /^(UTF|ASCII)/.test(report.encoding ?? '');
  const encoding = isSure ? null : report.encoding;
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
