import type { MenuDish } from '@tableside/core/api';
import { chosenOf, unitPrice } from '@tableside/core/options';
import type { CartLine } from '../store/carts';

export interface Selection {
  qty?: number;
  choiceIds?: string[];
  note?: string;
}

export function lineFor(
  id: string,
  dish: MenuDish,
  { qty = 1, choiceIds = [], note = '' }: Selection,
): CartLine {
  return {
    id,
    dishId: dish.id,
    qty,
    choiceIds,
    note: note.trim(),
    unitPriceMinor: unitPrice(dish, choiceIds),
    name: dish.name,
    choiceNames: chosenOf(dish, choiceIds).map((choice) => choice.name),
    photoUrl: dish.photoUrl,
  };
}

export const countOf = (lines: readonly CartLine[]): number =>
  lines.reduce((sum, line) => sum + line.qty, 0);
