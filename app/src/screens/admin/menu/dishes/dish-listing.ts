import type { Category, Dish } from '@tableside/core/api';
import { rewriteDish, textsIn } from '@tableside/core/menu-texts';
import { foldText } from '@tableside/core/search-text';
import { fallbackChain } from '@tableside/core/translation';
import type { EditableMenu } from '../../../../services/menu-editor';
import { dishesByCategory } from '../menu-order';

export interface ListedDish {
  dish: Dish;
  served: string;
  /** Of the languages that guests are offered, how many have all of the dish's texts. */
  translated: number;
  languages: number;
  /** Its names in every language and its category's, folded for search. */
  searchable: string;
}

export interface ListedCategory {
  category: Category;
  dishes: ListedDish[];
}

export function listMenu(menu: EditableMenu): ListedCategory[] {
  const { defaultLang } = menu.restaurant;
  const chains = menu.languages
    .filter(({ enabled }) => enabled)
    .map(({ code }) => fallbackChain(code, code));

  function listDish(dish: Dish, category: Category): ListedDish {
    const written = textsIn((see) => rewriteDish(dish, see)).filter(
      ({ texts }) => texts[defaultLang],
    );
    const slots = menu.timeSlots.filter(({ id }) =>
      dish.timeSlotIds.includes(id),
    );
    return {
      dish,
      served: slots.map(({ name }) => name).join(', ') || 'All day',
      translated: chains.filter((chain) =>
        written.every(({ texts }) => chain.some((code) => texts[code])),
      ).length,
      languages: chains.length,
      searchable: foldText(
        [...Object.values(dish.names), category.names[defaultLang]].join(' '),
      ),
    };
  }

  return dishesByCategory(menu).map(({ category, dishes }) => ({
    category,
    dishes: dishes.map((dish) => listDish(dish, category)),
  }));
}

export type ListRow =
  | { kind: 'headings'; key: string }
  | { kind: 'category'; key: string; section: ListedCategory }
  | { kind: 'dish'; key: string; listed: ListedDish };

/** The dishes that pass, each under its category. */
export function rowsOf(
  sections: ListedCategory[],
  passes: (dish: ListedDish) => boolean,
): ListRow[] {
  return sections.flatMap((section): ListRow[] => {
    const rows = section.dishes.filter(passes).map((listed): ListRow => ({
      kind: 'dish',
      key: listed.dish.id,
      listed,
    }));
    return rows.length > 0
      ? [{ kind: 'category', key: section.category.id, section }, ...rows]
      : [];
  });
}
