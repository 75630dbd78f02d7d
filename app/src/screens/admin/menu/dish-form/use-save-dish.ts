import type { Dish } from '@tableside/core/api';
import { nameKey } from '@tableside/core/search-text';
import {
  useAddCategory,
  useAddDish,
  useEditDish,
  type EditableMenu,
} from '../../../../services/menu-editor';
import { dishInConflict } from '../edit-conflicts';
import { mergeEdits, type Clash, type Side } from '../merge-edits';
import { NEW_CATEGORY, toDraft, toInput, type DishDraft } from './dish-draft';

/** Someone else has saved the dish, and some of their changes clash with the draft's. */
export interface Conflict {
  theirs: Dish;
  clashes: Clash[];
}

export function useSaveDish(menu: EditableMenu, langs: readonly string[]) {
  const addCategory = useAddCategory();
  const add = useAddDish();
  const edit = useEditDish();
  const { defaultLang } = menu.restaurant;

  /** A name that exists is that category, which also makes a second try safe. */
  async function categoryNamed(name: string): Promise<string> {
    const { id } =
      menu.categories.find(
        ({ names }) => nameKey(names[defaultLang]) === nameKey(name),
      ) ??
      (await addCategory.mutateAsync({
        body: { names: { [defaultLang]: name } },
      }));
    return id;
  }

  /** Creates its category if that is new, and drops slots that have been deleted. */
  async function readyToSend(draft: DishDraft): Promise<DishDraft> {
    const categoryId =
      draft.categoryId === NEW_CATEGORY
        ? await categoryNamed(draft.newCategory)
        : draft.categoryId;
    const timeSlotIds = draft.timeSlotIds.filter((slotId) =>
      menu.timeSlots.some(({ id }) => id === slotId),
    );
    return { ...draft, categoryId, newCategory: '', timeSlotIds };
  }

  const merge = (base: Dish, mine: DishDraft, theirs: Dish, winner: Side) =>
    mergeEdits(
      { base: toDraft(base, langs), mine, theirs: toDraft(theirs, langs) },
      winner,
    );

  /** Keeps whatever others have changed since `base`, and stops only at a clash. */
  async function update(
    base: Dish,
    draft: DishDraft,
  ): Promise<Dish | Conflict> {
    const mine = await readyToSend(draft);
    try {
      return await edit.mutateAsync({
        params: { id: base.id },
        body: { ...toInput(mine), seenRev: base.rev },
      });
    } catch (error) {
      const theirs = dishInConflict(error);
      const { merged, clashes } = merge(base, mine, theirs, 'mine');
      return clashes.length > 0 ? { theirs, clashes } : update(theirs, merged);
    }
  }

  /** Equal places are ordered by age, so a copy that takes its source's follows it. */
  async function create(draft: DishDraft, source?: Dish): Promise<Dish> {
    const input = toInput(await readyToSend(draft));
    const sort =
      source?.categoryId === input.categoryId ? source.sort : undefined;
    return add.mutateAsync({ body: { ...input, sort } });
  }

  return { create, update, merge };
}
