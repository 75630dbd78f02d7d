import type { MenuCategory, MenuDish } from './api';
import type { Allergen, DietTag } from './diet';
import { foldText, searchFor } from './search-text';

export interface MenuFilter {
  search: string;
  /** A dish must suit all of them. */
  diets: readonly DietTag[];
  avoided: readonly Allergen[];
}

const searchTexts = new WeakMap<MenuDish, string>();

function searchTextOf(dish: MenuDish): string {
  const text =
    searchTexts.get(dish) ??
    foldText([dish.name, dish.description, ...dish.ingredients].join('\n'));
  searchTexts.set(dish, text);
  return text;
}

function suits({ dietTags }: MenuDish, diet: DietTag): boolean {
  return (
    dietTags.includes(diet) ||
    (diet === 'vegetarian' && dietTags.includes('vegan'))
  );
}

/** Whether the dish can be ordered with none of these. What is not declared may hold any. */
function canBeFreeOf(dish: MenuDish, avoided: readonly Allergen[]): boolean {
  const isFree = ({ allergens }: Pick<MenuDish, 'allergens'>) =>
    allergens !== null && !allergens.some((name) => avoided.includes(name));
  return (
    isFree(dish) &&
    dish.optionGroups.every(
      ({ choices, min }) => choices.filter(isFree).length >= min,
    )
  );
}

/** The categories with only their matching dishes; those left empty are dropped. */
export function filterMenu(
  categories: readonly MenuCategory[],
  { search, diets, avoided }: MenuFilter,
): MenuCategory[] {
  const matches = searchFor(search);
  const passes = (dish: MenuDish) =>
    diets.every((diet) => suits(dish, diet)) &&
    (avoided.length === 0 || canBeFreeOf(dish, avoided)) &&
    (search === '' || matches(searchTextOf(dish)));
  return categories
    .map((category) => ({
      ...category,
      dishes: category.dishes.filter(passes),
    }))
    .filter(({ dishes }) => dishes.length > 0);
}
