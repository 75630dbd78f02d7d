import type { MenuDish } from '@tableside/core/api';
import { checkChoices, chosenOf } from '@tableside/core/options';
import { useState } from 'react';
import { useOrdering } from '../../../ordering/ordering-context';
import { useCart, useCartActions } from '../../../ordering/use-cart';
import { defaultChoiceIds } from './selection';

/** Requests typed but not added, so that going back to look at the menu loses no words. */
const unsentNotes = new Map<string, string>();

/** A dish being put together, or with `lineId` a cart line being changed. */
export function useDishDraft(dish: MenuDish, lineId?: string) {
  const { cartId } = useOrdering();
  const { put } = useCartActions();
  const line = useCart(({ lines }) => lines.find(({ id }) => id === lineId));
  const noteKey = `${cartId}:${lineId ?? dish.id}`;
  const [tapped, setChoiceIds] = useState(
    line?.choiceIds ?? defaultChoiceIds(dish),
  );
  const [qty, setQty] = useState(line?.qty ?? 1);
  const [note, setNote] = useState(
    unsentNotes.get(noteKey) ?? line?.note ?? '',
  );

  // The menu is live: a choice may sell out while it is ticked.
  const choiceIds = chosenOf(dish, tapped).map(({ id }) => id);
  return {
    editing: line !== undefined,
    choiceIds,
    setChoiceIds,
    lostAChoice: choiceIds.length < tapped.length,
    problem: checkChoices(dish, choiceIds),
    qty,
    setQty,
    note,
    setNote(text: string) {
      unsentNotes.set(noteKey, text);
      setNote(text);
    },
    async save(): Promise<boolean> {
      const saved = await put(dish, { choiceIds, qty, note }, line?.id);
      if (saved) unsentNotes.delete(noteKey);
      return saved;
    },
  };
}
