import type { AppText } from '@tableside/core/api';
import { foldText, searchFor } from '@tableside/core/search-text';
import Languages from 'lucide-react-native/icons/languages';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../../components/Button';
import { Chip } from '../../../../components/Chip';
import { layout } from '../../../../components/layout';
import { Text } from '../../../../components/Text';
import { useAppNavigation } from '../../../../navigation/hooks';
import type { EditableMenu } from '../../../../services/menu-editor';
import { FilterBar, NothingMatches } from '../FilterBar';
import { formLayout } from '../form-layout';
import { LanguagePill } from '../LanguagePill';
import { LongList } from '../LongList';
import { TranslationField } from './TranslationField';
import {
  isMissing,
  progressText,
  sourceTexts,
  translationTable,
  type TranslationRow,
} from './translation-table';
import type { TranslationDrafts } from './use-translation-drafts';

const PARTS = [
  { value: 'menu', label: 'Menu' },
  { value: 'app', label: 'Buttons and allergens' },
];

interface Props {
  menu: EditableMenu;
  appTexts: AppText[];
  wantedLang: string | undefined;
  onLangChange: (lang: string) => void;
  editing: TranslationDrafts;
}

export function TranslationsTab({
  menu,
  appTexts,
  wantedLang,
  onLangChange,
  editing,
}: Props) {
  const navigation = useAppNavigation();
  const { languages, restaurant } = menu;
  // The first is the default, which has little to translate.
  const lang =
    (languages.find(({ code }) => code === wantedLang) ?? languages[1])?.code ??
    restaurant.defaultLang;
  const drafts = editing.drafts[lang] ?? {};
  const [search, setSearch] = useState('');
  const [only, setOnly] = useState<'missing' | 'unsaved'>();
  const [part, setPart] = useState<string>();

  const texts = useMemo(() => sourceTexts(menu, appTexts), [menu, appTexts]);
  const table = useMemo(
    () => translationTable(texts, lang, restaurant.defaultLang),
    [texts, lang, restaurant.defaultLang],
  );
  const searchable = useMemo(
    () =>
      table.map(({ source, text, owner }) =>
        foldText(`${source} ${text} ${owner}`),
      ),
    [table],
  );
  const found = useMemo(() => {
    const matches = searchFor(search);
    const inPart = ({ kind }: TranslationRow) =>
      !part || (kind === 'app') === (part === 'app');
    return table.filter(
      (row, at) => inPart(row) && matches(searchable[at] ?? ''),
    );
  }, [table, searchable, search, part]);

  const unsaved = Object.keys(drafts).length;
  const tests = {
    missing: isMissing,
    unsaved: ({ key }: TranslationRow) => key in drafts,
  };
  const toggle = (filter: typeof only) => () =>
    setOnly(only === filter ? undefined : filter);

  const header = (
    <View style={layout.stack}>
      <View style={layout.wrap}>
        <LanguagePill
          label="Language"
          languages={languages}
          lang={lang}
          onChange={onLangChange}
        />
        <Text variant="secondary" style={formLayout.wideField}>
          {lang === restaurant.defaultLang
            ? 'The default language: reword the guest app’s buttons here.'
            : progressText(table)}
        </Text>
        {languages.length === 1 && (
          <Button
            look="outlined"
            icon={Languages}
            label="Add a language"
            onPress={() =>
              navigation.navigate('StaffTabs', { screen: 'Languages' })
            }
          />
        )}
      </View>
      <FilterBar label="Search texts" search={search} onSearch={setSearch}>
        <Chip
          label={`Missing · ${table.filter(isMissing).length}`}
          selected={only === 'missing'}
          onPress={toggle('missing')}
        />
        {(unsaved > 0 || only === 'unsaved') && (
          <Chip
            label={`Unsaved · ${unsaved}`}
            selected={only === 'unsaved'}
            onPress={toggle('unsaved')}
          />
        )}
        {lang !== restaurant.defaultLang &&
          PARTS.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              selected={part === value}
              onPress={() => setPart(part === value ? undefined : value)}
            />
          ))}
      </FilterBar>
    </View>
  );

  return (
    <LongList
      rows={only ? found.filter(tests[only]) : found}
      keyOf={({ key }) => key}
      renderRow={(row) => (
        <TranslationField
          row={row}
          lang={lang}
          draft={drafts[row.key]}
          onType={editing.type}
        />
      )}
      header={header}
      empty={
        <NothingMatches
          title={
            only && !search && !part ? `Nothing is ${only}` : 'No text matches'
          }
          onClear={() => {
            setSearch('');
            setOnly(undefined);
            setPart(undefined);
          }}
        />
      }
    />
  );
}
