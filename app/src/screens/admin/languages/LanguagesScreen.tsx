import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { Button } from '../../../components/Button';
import { Page } from '../../../components/Page';
import { Rows } from '../../../components/Row';
import { QueryState } from '../../../components/States';
import { Text } from '../../../components/Text';
import {
  useAppTexts,
  useEditableMenu,
  type EditableMenu,
} from '../../../services/menu-editor';
import {
  progressText,
  sourceTexts,
  translationTable,
} from '../menu/translations/translation-table';
import { AddLanguageDialog } from './AddLanguageDialog';
import { EditLanguageDialog } from './EditLanguageDialog';
import { LanguageRow } from './LanguageRow';

export function LanguagesScreen() {
  const query = useEditableMenu();
  const [adding, setAdding] = useState(false);
  return (
    <Page
      title="Languages"
      actions={
        <Button
          icon={Plus}
          label="Add language"
          onPress={() => setAdding(true)}
        />
      }
    >
      <Text variant="secondary">
        The menu opens in the guest’s language when you offer it. Whatever is
        not translated shows in the default language.
      </Text>
      <QueryState query={query}>
        {(menu) => <LanguageList menu={menu} />}
      </QueryState>
      {adding && (
        <AddLanguageDialog
          languages={query.data?.languages ?? []}
          onClose={() => setAdding(false)}
        />
      )}
    </Page>
  );
}

function LanguageList({ menu }: { menu: EditableMenu }) {
  const { languages } = menu;
  const { defaultLang } = menu.restaurant;
  const appTexts = useAppTexts().data;
  const [editedCode, setEditedCode] = useState<string>();
  const edited = languages.find(({ code }) => code === editedCode);

  const progress = useMemo(() => {
    if (!appTexts) return [];
    const texts = sourceTexts(menu, appTexts);
    return languages.map(({ code }) =>
      progressText(translationTable(texts, code, defaultLang)),
    );
  }, [menu, appTexts, languages, defaultLang]);

  return (
    <>
      <Rows>
        {languages.map((language, at) => (
          <LanguageRow
            key={language.code}
            language={language}
            isDefault={language.code === defaultLang}
            progress={progress[at]}
            onEdit={() => setEditedCode(language.code)}
          />
        ))}
      </Rows>
      {edited && (
        <EditLanguageDialog
          language={edited}
          isDefault={edited.code === defaultLang}
          onClose={() => setEditedCode(undefined)}
        />
      )}
    </>
  );
}
