import type { Dish, HiddenDish, Visibility } from '@tableside/core/api';
import { instantOf, wallClock } from '@tableside/core/local-time';
import { nextSlotChange } from '@tableside/core/slot-schedule';
import { pickText } from '@tableside/core/translation';
import { whyHidden, type HiddenReason } from '@tableside/core/visibility';
import { toIso } from '../db/columns';
import type { Scope } from '../db/owned';
import { momentAt, type Catalog } from './catalog';

async function stockItemNames({ db, restaurantId }: Scope) {
  const rows = await db
    .selectFrom('stock_items')
    .select(['id', 'name'])
    .where('restaurantId', '=', restaurantId)
    .execute();
  return new Map(rows.map(({ id, name }) => [id, name]));
}

/** Words `whyHidden` for the owner, at a time on the restaurant's clock or else now. */
export async function describeVisibility(
  scope: Scope,
  catalog: Catalog,
  now: number,
  local?: string,
): Promise<Visibility> {
  const { timeZone, defaultLang } = catalog.restaurant;
  const onClock = (instant: number) =>
    wallClock(instant, timeZone).format('YYYY-MM-DDTHH:mm');
  const at = local ? instantOf(local, timeZone) : now;
  const moment = momentAt(catalog, at);
  const stockNames = await stockItemNames(scope);
  const openings = catalog.timeSlots
    .flatMap((slot) => {
      const opensAt = nextSlotChange([slot], at, timeZone);
      return opensAt ? [{ id: slot.id, opensAt, local: onClock(opensAt) }] : [];
    })
    .sort((a, b) => a.opensAt - b.opensAt);

  function describe(dish: Dish, reason: HiddenReason): HiddenDish {
    switch (reason.kind) {
      case 'unavailable':
        return reason;
      case 'outOfStock':
        return {
          kind: reason.kind,
          stockItemName: stockNames.get(reason.stockItemId) ?? '',
        };
      case 'choiceUnavailable': {
        const group = dish.optionGroups.find(({ id }) => id === reason.groupId);
        return {
          kind: reason.kind,
          groupName: pickText(group?.names ?? {}, [defaultLang]),
        };
      }
      case 'outOfSlot': {
        const next = openings.find(({ id }) => dish.timeSlotIds.includes(id));
        return { kind: reason.kind, until: next?.local ?? null };
      }
    }
  }

  const hidden: Visibility['hidden'] = {};
  for (const dish of catalog.dishes.values()) {
    const reason = whyHidden(dish, moment);
    if (reason) hidden[dish.id] = describe(dish, reason);
  }
  return {
    at: toIso(at),
    local: onClock(at),
    today: onClock(now).slice(0, 10),
    hidden,
  };
}
