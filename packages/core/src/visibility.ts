import { canBeMet, type ChoiceGroup } from './options';
import { toThousandths } from './thousandths';

export interface StockLink {
  stockItemId: string;
  qtyPerServing: number;
}

/** In thousandths. `reserved` is ordered and not yet served. */
export interface StockLevel {
  onHand: number;
  reserved: number;
}
export type StockLevels = ReadonlyMap<string, StockLevel>;

interface Servable {
  available: boolean;
  timeSlotIds: readonly string[];
  stockLinks: readonly StockLink[];
  optionGroups: readonly ChoiceGroup[];
}

export interface ServiceMoment {
  openSlotIds: ReadonlySet<string>;
  stock: StockLevels;
}

export type HiddenReason =
  | { kind: 'unavailable' }
  | { kind: 'outOfStock'; stockItemId: string }
  | { kind: 'choiceUnavailable'; groupId: string }
  | { kind: 'outOfSlot' };

/** The one rule for the menu, its preview and sending: null when guests see the dish. */
export function whyHidden(
  dish: Servable,
  { openSlotIds, stock }: ServiceMoment,
): HiddenReason | null {
  if (!dish.available) return { kind: 'unavailable' };
  const short = dish.stockLinks.find(
    (link) =>
      (stock.get(link.stockItemId)?.onHand ?? 0) <
      toThousandths(link.qtyPerServing),
  );
  if (short) return { kind: 'outOfStock', stockItemId: short.stockItemId };
  const unmet = dish.optionGroups.find((group) => !canBeMet(group));
  if (unmet) return { kind: 'choiceUnavailable', groupId: unmet.id };
  // Last, so that "hidden until 18:00" is only said of a dish that will then appear.
  const inTime =
    dish.timeSlotIds.length === 0 ||
    dish.timeSlotIds.some((id) => openSlotIds.has(id));
  return inTime ? null : { kind: 'outOfSlot' };
}

/** How many more servings can be promised from stock that nobody has ordered yet. */
export function servingsLeft(
  links: readonly StockLink[],
  stock: StockLevels,
): number {
  return Math.min(
    ...links.map((link) => {
      const level = stock.get(link.stockItemId);
      const free = level ? Math.max(0, level.onHand - level.reserved) : 0;
      return Math.floor(free / toThousandths(link.qtyPerServing));
    }),
  );
}
