import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/States';
import type { StaffTabParams } from '../../../navigation/routes';
import {
  useAppTexts,
  useEditableMenu,
  type EditableMenu,
} from '../../../services/menu-editor';
import { AddDishButton } from './AddDishButton';
import { CategoriesTab } from './categories/CategoriesTab';
import { DishesTab } from './dishes/DishesTab';
import { EditorTabs, tabNamed } from './EditorTabs';
import { TimeSlotsTab } from './slots/TimeSlotsTab';
import { SpreadsheetButtons } from './SpreadsheetButtons';
import { TranslationsFooter } from './translations/TranslationsFooter';
import { TranslationsTab } from './translations/TranslationsTab';
import { useTranslationDrafts } from './translations/use-translation-drafts';

const WIDEST = 1400;

export function MenuEditorScreen() {
  const { params } = useRoute<RouteProp<StaffTabParams, 'MenuEditor'>>();
  const navigation =
    useNavigation<NavigationProp<StaffTabParams, 'MenuEditor'>>();
  const query = useEditableMenu();
  const editing = useTranslationDrafts();
  const tab = tabNamed(params?.tab);

  function body(menu: EditableMenu) {
    if (tab === 'categories') return <CategoriesTab menu={menu} />;
    if (tab === 'slots') return <TimeSlotsTab menu={menu} />;
    if (tab === 'dishes') return <DishesTab menu={menu} />;
    return (
      <Translations
        menu={menu}
        editing={editing}
        wantedLang={params?.lang}
        onLangChange={(lang) => navigation.setParams({ lang })}
      />
    );
  }

  return (
    <Page
      title="Menu"
      scroll={false}
      maxWidth={WIDEST}
      actions={
        <>
          <SpreadsheetButtons />
          <AddDishButton />
        </>
      }
      footer={
        query.data &&
        editing.count > 0 && (
          <TranslationsFooter menu={query.data} editing={editing} />
        )
      }
    >
      <EditorTabs
        current={tab}
        onChange={(next) => navigation.setParams({ tab: next })}
      />
      <QueryState query={query}>{body}</QueryState>
    </Page>
  );
}

function Translations(
  props: Omit<ComponentProps<typeof TranslationsTab>, 'appTexts'>,
) {
  return (
    <QueryState query={useAppTexts()}>
      {(appTexts) => <TranslationsTab {...props} appTexts={appTexts} />}
    </QueryState>
  );
}
