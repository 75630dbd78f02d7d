import { zodResolver } from '@hookform/resolvers/zod';
import { DishInput, requiredText } from '@tableside/core/api';
import { dishProblems, type Problem } from '@tableside/core/dish-problems';
import { z } from 'zod';
import type { EditableMenu } from '../../../../services/menu-editor';
import { NEW_CATEGORY, toInput, type DishDraft } from './dish-draft';

function categoryProblems(draft: DishDraft, menu: EditableMenu): Problem[] {
  if (draft.categoryId === NEW_CATEGORY) {
    const { issues = [] } =
      requiredText().safeParse(draft.newCategory).error ?? {};
    return issues.map(({ message }) => ({ path: 'newCategory', message }));
  }
  return menu.categories.some(({ id }) => id === draft.categoryId)
    ? []
    : [{ path: 'categoryId', message: 'This category has been deleted.' }];
}

/** Everything that the server would refuse, by the path of the field that shows it. */
export function draftProblems(draft: DishDraft, menu: EditableMenu): Problem[] {
  const input = toInput(draft);
  const { issues = [] } = DishInput.safeParse(input).error ?? {};
  return [
    ...dishProblems(input, menu.restaurant.defaultLang),
    ...categoryProblems(draft, menu),
    ...issues.map(({ path, message }) => ({
      // A language's ingredients share one field.
      path: (path[0] === 'ingredients' ? path.slice(0, 2) : path).join('.'),
      message,
    })),
  ];
}

export const draftResolver = (menu: EditableMenu) =>
  zodResolver(
    z.custom<DishDraft>().superRefine((draft, context) => {
      for (const { path, message } of draftProblems(draft, menu))
        context.addIssue({ code: 'custom', path: path.split('.'), message });
    }),
  );
