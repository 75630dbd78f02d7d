import { searchFor } from '@tableside/core/search-text';
import { space } from '@tableside/design';
import Utensils from 'lucide-react-native/icons/utensils';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '../../../../components/Chip';
import { layout } from '../../../../components/layout';
import { Notice } from '../../../../components/Notice';
import { Empty } from '../../../../components/States';
import { useErrorText } from '../../../../locales/error-text';
import {
  useVisibility,
  type EditableMenu,
} from '../../../../services/menu-editor';
import { ImportButton } from '../../import/ImportButton';
import { AddDishButton } from '../AddDishButton';
import { FilterBar, NothingMatches } from '../FilterBar';
import { PreviewButton, PreviewPanel } from '../preview/PreviewPanel';
import { TabScroll } from '../TabScroll';
import { listMenu, rowsOf, type ListedDish } from './dish-listing';
import { DishList } from './DishList';

/** From this window width, the guest preview stands beside the list. */
const PREVIEW_BESIDE = 1100;

type Filter = 'all' | 'hidden' | 'untranslated';

export function DishesTab({ menu }: { menu: EditableMenu }) {
  if (menu.dishes.length > 0) return <Dishes menu={menu} />;
  return (
    <TabScroll>
      <Empty
        icon={Utensils}
        title="No dishes yet — add your first"
        message="A name and a price are enough to start. If your menu is in a spreadsheet, bring it in whole."
      >
        <AddDishButton label="Add your first dish" />
        <ImportButton label="Import a spreadsheet" />
      </Empty>
    </TabScroll>
  );
}

function Dishes({ menu }: { menu: EditableMenu }) {
  const beside = useWindowDimensions().width >= PREVIEW_BESIDE;
  const errorText = useErrorText();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const [local, setLocal] = useState<string>();
  const { data: visibility, error, refetch } = useVisibility(local);
  const sections = useMemo(() => listMenu(menu), [menu]);

  const matches = searchFor(search);
  const tests: Record<Filter, (listed: ListedDish) => boolean> = {
    all: () => true,
    hidden: ({ dish }) => !!visibility?.hidden[dish.id],
    untranslated: ({ translated, languages }) => translated < languages,
  };
  const all = sections.flatMap(({ dishes }) => dishes);
  const count = (value: Filter) => all.filter(tests[value]).length;
  const chip = (value: Filter, label: string) => (
    <Chip
      label={label}
      selected={filter === value}
      onPress={() => setFilter(value)}
    />
  );
  const preview = { menu, visibility, local, onLocalChange: setLocal };

  const header = (
    <View style={layout.stack}>
      <FilterBar
        label="Search dishes"
        search={search}
        onSearch={setSearch}
        beside={!beside && <PreviewButton {...preview} />}
      >
        {chip('all', 'All')}
        {chip(
          'hidden',
          `Hidden ${local ? 'then' : 'now'} · ${count('hidden')}`,
        )}
        {menu.languages.length > 1 &&
          chip('untranslated', `Untranslated · ${count('untranslated')}`)}
      </FilterBar>
      {error && (
        <Notice
          title="What guests see could not be checked"
          message={errorText(error)}
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      )}
    </View>
  );

  return (
    <View style={styles.columns}>
      <DishList
        rows={rowsOf(
          sections,
          (listed) => tests[filter](listed) && matches(listed.searchable),
        )}
        visibility={visibility}
        previewing={!!local}
        header={header}
        empty={
          <NothingMatches
            title="No dish matches"
            onClear={() => {
              setSearch('');
              setFilter('all');
            }}
          />
        }
      />
      {beside && <PreviewPanel {...preview} />}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: space.lg },
});
