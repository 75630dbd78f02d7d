import type { Language } from '@tableside/core/api';
import { useState } from 'react';
import { PickDialog } from '../../../components/Select';
import { PickerPill } from './PickerPill';

interface Props {
  label: string;
  languages: Language[];
  lang: string;
  onChange: (lang: string) => void;
}

export function LanguagePill({ label, languages, lang, onChange }: Props) {
  const [picking, setPicking] = useState(false);
  return (
    <>
      <PickerPill
        label={label}
        value={languages.find(({ code }) => code === lang)?.name ?? lang}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PickDialog
          title={label}
          options={languages.map(({ code, name }) => ({
            value: code,
            label: name,
          }))}
          value={lang}
          onChange={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
