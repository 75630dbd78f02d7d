import type { Dish, DishChoice, TimeSlot } from '@tableside/core/api';
import type { Texts } from '@tableside/core/translation';
import type { NewLanguage } from '../menu/languages';
import type { Place } from './problems';

// What a file says, before it meets the stored menu. A missing field or language leaves what is
// stored; an empty text clears it.

export interface Named {
  /** From an export, perhaps another restaurant's. */
  id?: string;
  names: Texts;
}

export interface CategoryDraft extends Named {
  place: Place;
  station?: string;
}

export interface SlotDraft
  extends Named, Pick<TimeSlot, 'name' | 'days' | 'start' | 'end'> {
  place: Place;
}

export interface ChoiceDraft
  extends Named, Partial<Omit<DishChoice, 'id' | 'names'>> {}

export interface GroupDraft extends Named {
  min?: number;
  max?: number;
  choices: ChoiceDraft[];
}

/** A size or variation, with the whole price of the dish that way. */
export interface Variation extends Named {
  priceMinor: number;
  available?: boolean;
}

export type DishFacts = Partial<
  Pick<
    Dish,
    | 'descriptions'
    | 'ingredients'
    | 'priceMinor'
    | 'available'
    | 'allergens'
    | 'avgCookMin'
    | 'servings'
    | 'weightG'
  >
> & {
  /** Whether each tag that the file speaks of applies. */
  diet?: Partial<Record<Dish['dietTags'][number], boolean>>;
  slotLabels?: string[];
};

export interface DishDraft extends Named {
  place: Place;
  category: CategoryDraft | undefined;
  facts: DishFacts;
  groups: GroupDraft[];
  variations?: { names: Texts; choices: Variation[] };
}

export interface MenuDraft {
  dishes: DishDraft[];
  /** Those with a row of their own, which are kept even with no dishes. */
  categories: CategoryDraft[];
  slots: SlotDraft[];
  languages: (NewLanguage & { place: Place })[];
}

/** The name in the leftmost column that has one. */
export const firstName = (names: Texts): string =>
  Object.values(names).find(Boolean) ?? '';
