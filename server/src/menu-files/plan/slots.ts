import { TimeSlotInput, type TimeSlot } from '@tableside/core/api';
import { nameKey } from '@tableside/core/search-text';
import { newId } from '../../db/columns';
import { type SlotDraft } from '../drafts';
import { quoted, RowError, type Problems } from '../problems';
import { hoursText, slotLabels } from '../slot-text';
import type { StoredMenu } from '../stored-menu';
import { mergeTexts, pairUp } from './pair-up';

type Slot = Omit<SlotDraft, 'place'>;

export interface SlotPlan {
  /** Those that the file describes, as they will be. */
  slots: TimeSlot[];
  idOf: (label: string) => string;
}

export function planSlots(
  drafts: SlotDraft[],
  { timeSlots: stored, restaurant }: StoredMenu,
  problems: Problems,
): SlotPlan {
  const { defaultLang } = restaurant;
  const pairs = pairUp<Slot, SlotDraft, TimeSlot>(drafts, stored, [
    ({ id }) => id,
    (slot) => `${slot.name} ${hoursText(slot)}`,
    ({ name }) => nameKey(name),
  ]);
  const planned = new Map<string, TimeSlot>();
  for (const [label, draft] of slotLabels(drafts)) {
    const before = pairs.get(draft);
    problems.attempt(draft.place, draft.name, () => {
      // The default language's cell holds `name`; `names` are its translations.
      const { [defaultLang]: name, ...translations } = draft.names;
      const { names = {}, ...input } = TimeSlotInput.parse({
        ...draft,
        name: name || (before?.name ?? draft.name),
        names: mergeTexts(before?.names, translations),
      });
      planned.set(label, {
        id: before?.id ?? newId(),
        restaurantId: restaurant.id,
        names,
        ...input,
      });
    });
  }

  const labelled = new Map([...slotLabels(stored), ...planned]);
  return {
    slots: [...planned.values()],
    idOf(label) {
      const slot =
        labelled.get(label) ??
        [...labelled].find(([other]) => nameKey(other) === nameKey(label))?.[1];
      // Dropping the slot would offer the dish all day.
      if (!slot)
        throw new RowError(
          `There is no time slot ${quoted(label)}. Add it in the Menu editor first.`,
        );
      return slot.id;
    },
  };
}
