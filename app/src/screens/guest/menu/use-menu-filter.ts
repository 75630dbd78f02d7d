import type { Menu } from '@tableside/core/api';
import { filterMenu } from '@tableside/core/menu-filter';
import { offeredPicks, pickedDishes } from '@tableside/core/quick-picks';
import { useCallback, useMemo, useState } from 'react';
import { useTexts } from '../../../locales/texts';
import { usePreference } from '../../../store/hooks';

/** The search, filters and quick pick in force, and the dishes that they leave. */
export function useMenuFilter(menu: Menu) {
  const { t } = useTexts();
  const [search, setSearch] = useState('');
  const [wantedPick, setPick] = useState<string>();
  const [diets, setDiets] = usePreference('diets');
  const [avoided, setAvoided] = usePreference('avoidedAllergens');

  const filter = useMemo(
    () => ({ search: search.trim(), diets, avoided }),
    [search, diets, avoided],
  );
  const categories = useMemo(
    () => filterMenu(menu.categories, filter),
    [menu.categories, filter],
  );
  const picks = useMemo(
    () => (filter.search ? [] : offeredPicks(categories)),
    [categories, filter.search],
  );
  const pick = picks.find((offered) => offered === wantedPick);
  const sections = useMemo(
    () =>
      pick
        ? [
            {
              id: pick,
              name: t(`pick.${pick}`),
              dishes: pickedDishes(categories, pick),
            },
          ]
        : categories,
    [categories, pick, t],
  );

  const clear = useCallback(() => {
    setSearch('');
    setDiets([]);
    setAvoided([]);
  }, [setDiets, setAvoided]);

  return {
    filter,
    search,
    setSearch,
    clear,
    categories,
    picks,
    pick,
    setPick,
    sections,
  };
}
