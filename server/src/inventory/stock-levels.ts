import type { Dish } from '@tableside/core/api';
import { toThousandths } from '@tableside/core/thousandths';
import type {
  StockLevel,
  StockLevels,
  StockLink,
} from '@tableside/core/visibility';
import type { Scope } from '../db/owned';
import { preparedWrite } from '../db/prepared';
import type { Tx } from '../db/writer';
import { menuChanged, topicChanged } from '../live/announce';

/** The levels of the named stock items, or of all. */
export async function stockLevels(
  { db, restaurantId }: Scope,
  ids?: readonly string[],
): Promise<Map<string, StockLevel>> {
  if (ids?.length === 0) return new Map();
  const query = db
    .selectFrom('stock_items')
    .select(['id', 'onHand', 'reserved'])
    .where('restaurantId', '=', restaurantId);
  const rows = await (ids ? query.where('id', 'in', ids) : query).execute();
  return new Map(rows.map(({ id, ...level }) => [id, level]));
}

/** What a serving does to each level as it is ordered, cancelled or served. */
const EFFECTS = {
  reserve: { onHand: 0, reserved: 1 },
  release: { onHand: 0, reserved: -1 },
  consume: { onHand: -1, reserved: -1 },
};

export function afterServings(
  stock: StockLevels,
  effect: keyof typeof EFFECTS,
  links: readonly StockLink[],
  servings: number,
): StockLevels {
  const next = new Map(stock);
  for (const link of links) {
    const level = stock.get(link.stockItemId);
    if (!level) continue;
    const amount = toThousandths(link.qtyPerServing) * servings;
    // A count corrected downwards can leave less than was promised.
    const moved = (part: keyof StockLevel) =>
      Math.max(0, level[part] + EFFECTS[effect][part] * amount);
    next.set(link.stockItemId, {
      onHand: moved('onHand'),
      reserved: moved('reserved'),
    });
  }
  return next;
}

/** Whether a dish appears, disappears, or becomes or stops being spoken for. */
function crossesAServing(
  link: StockLink,
  before: StockLevel,
  after: StockLevel,
): boolean {
  const serving = toThousandths(link.qtyPerServing);
  const state = ({ onHand, reserved }: StockLevel) =>
    Number(onHand >= serving) + Number(onHand - reserved >= serving);
  return state(before) !== state(after);
}

const storeLevel = preparedWrite(
  (db, { id, ...level }: StockLevel & { id: string }) =>
    db.updateTable('stock_items').set(level).where('id', '=', id),
);

/** For stock that orders move. Menus refresh only if a guest would see a difference. */
export async function storeStockLevels(
  tx: Tx,
  dishes: Iterable<Dish>,
  before: StockLevels,
  after: StockLevels,
): Promise<void> {
  const changed = [...after].filter(([id, level]) => level !== before.get(id));
  if (changed.length === 0) return;
  for (const [id, level] of changed) await storeLevel(tx.db, { id, ...level });
  topicChanged(tx, 'stock');

  for (const { stockLinks } of dishes) {
    for (const link of stockLinks) {
      const [was, is] = [
        before.get(link.stockItemId),
        after.get(link.stockItemId),
      ];
      if (was && is && crossesAServing(link, was, is)) return menuChanged(tx);
    }
  }
}
