import { colors } from '@tableside/design';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { PickDialog } from '../../components/Select';
import { useLanguages, useRestaurant } from '../../services/reads';
import { usePreference } from '../../store/hooks';

const TITLE = 'Read dishes in';

export function ReadingLanguage() {
  const [picking, setPicking] = useState(false);
  const [lang, setLang] = usePreference('readingLang');
  const defaultLang = useRestaurant().data?.defaultLang;
  const languages = useLanguages().data ?? [];
  if (languages.length < 2) return null;
  return (
    <>
      <IconButton
        icon={Languages}
        label={`${TITLE} another language`}
        fill={colors.card}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PickDialog
          title={TITLE}
          options={languages.map(({ code, name }) => ({
            value: code,
            label: name,
          }))}
          value={lang ?? defaultLang}
          onChange={(code) => setLang(code === defaultLang ? null : code)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
