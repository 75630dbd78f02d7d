import type { Category, Dish } from '@tableside/core/api';
import type { EditableMenu } from '../../../services/menu-editor';

/** The menu as guests read it: each category, then its dishes. */
export function dishesByCategory({
  categories,
  dishes,
}: Pick<EditableMenu, 'categories' | 'dishes'>): {
  category: Category;
  dishes: Dish[];
}[] {
  const lists = new Map<string, Dish[]>(categories.map(({ id }) => [id, []]));
  for (const dish of dishes) lists.get(dish.categoryId)?.push(dish);
  return categories.map((category) => ({
    category,
    dishes: lists.get(category.id) ?? [],
  }));
}
