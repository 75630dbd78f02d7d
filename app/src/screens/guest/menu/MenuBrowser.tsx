import type { Menu } from '@tableside/core/api';
import type { QuickPick } from '@tableside/core/quick-picks';
import { menuColumns, menuSizes, space, widths } from '@tableside/design';
import { useCallback, useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePreference } from '../../../store/hooks';
import { CartBar } from './CartBar';
import { CategoryChips } from './CategoryChips';
import { DishList } from './DishList';
import { FilterDialog } from './FilterDialog';
import { LanguageDialog } from './LanguagePicker';
import { menuRows } from './menu-rows';
import { MenuHeader } from './MenuHeader';
import { MenuLead } from './MenuLead';
import { MenuTools } from './MenuTools';
import { NoDishes } from './NoDishes';
import { OfflineNotice } from './OfflineNotice';
import { useEarlyTaps } from './use-early-taps';
import { useMenuFilter } from './use-menu-filter';
import { useMenuScroll } from './use-menu-scroll';

interface Props {
  menu: Menu;
  width: number;
  height: number;
}

export function MenuBrowser({ menu, width, height }: Props) {
  const found = useMenuFilter(menu);
  const { categories, sections, picks, pick, setPick } = found;
  const [dialog, setDialog] = useState<'filters' | 'language'>();
  const view = usePreference('grid')[0] ? 'grid' : 'list';
  const columns = menuColumns(width, view);
  const narrow = width < menuSizes.narrow;
  const short = height < menuSizes.short;

  const rows = useMemo(
    () => menuRows(sections, view, columns),
    [sections, view, columns],
  );
  const { list, scroll, sectionId } = useMenuScroll(rows);
  useLayoutEffect(() => scroll.jumpTo(), [found.filter, scroll]);

  const openCategory = useCallback(
    (id: string) => {
      setPick(undefined);
      scroll.jumpTo(id);
    },
    [setPick, scroll],
  );
  useEarlyTaps({
    search: found.setSearch,
    scrollTo: scroll.scrollTo,
    openCategory,
    openPick: setPick,
    openDialog: setDialog,
  });

  const header = useMemo(
    () => (
      <MenuHeader
        menu={menu}
        narrow={narrow}
        onLanguage={() => setDialog('language')}
      />
    ),
    [menu, narrow],
  );
  const lead = useMemo(() => {
    const onPick = (next?: QuickPick) => {
      setPick(next);
      scroll.jumpTo();
    };
    return (
      <>
        {short && header}
        <MenuLead restaurant={menu.restaurant} {...{ picks, pick, onPick }} />
      </>
    );
  }, [short, header, menu.restaurant, picks, pick, setPick, scroll]);
  const current =
    categories.find(({ id }) => id === sectionId) ?? categories[0];

  return (
    <View style={styles.column}>
      {!short && header}
      {menu.categories.length > 0 && (
        <MenuTools
          search={found.search}
          onSearch={found.setSearch}
          onFilters={() => setDialog('filters')}
        />
      )}
      <CategoryChips
        categories={categories}
        selectedId={pick ? undefined : current?.id}
        width={width}
        onPress={openCategory}
      />
      <DishList
        {...{ list, scroll, rows, view, columns, narrow, lead }}
        footer={
          sections.length === 0 ? (
            <NoDishes
              onClear={menu.categories.length > 0 ? found.clear : undefined}
            />
          ) : undefined
        }
      />
      <View style={styles.foot}>
        <OfflineNotice />
        <CartBar />
      </View>
      {dialog === 'filters' && (
        <FilterDialog
          matching={categories}
          onClose={() => setDialog(undefined)}
        />
      )}
      {dialog === 'language' && (
        <LanguageDialog menu={menu} onClose={() => setDialog(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: widths.page,
    alignSelf: 'center',
  },
  foot: { alignItems: 'center', paddingHorizontal: space.lg },
});
