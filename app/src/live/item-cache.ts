import type { OrderItem } from '@tableside/core/api';
import { queryOptions, type QueryClient } from '@tanstack/react-query';
import type { Request } from '../services/client';
import { keys } from '../services/query-keys';
import { createLedger, newerOf } from './ledger';

/** `board` and `finished` are for staff, as is one Session by its id; `mine` is a guest's own Session. */
export type ItemView = 'board' | 'finished' | 'mine' | { sessionId: string };
type ItemKey = readonly [...typeof keys.orderItems, ItemView];

const compare = (a: string, b: string) => Number(a > b) - Number(a < b);

const oldestFirst = (a: OrderItem, b: OrderItem) =>
  compare(a.sentAt, b.sentAt) ||
  a.orderNumber - b.orderNumber ||
  a.position - b.position;

const lastFinishedFirst = (a: OrderItem, b: OrderItem) =>
  compare(b.statusAt, a.statusAt);

function queryOf(view: ItemView) {
  if (view === 'mine') return {};
  return typeof view === 'string' ? { view } : view;
}

/** Lists of order items in which no reply, however late, replaces a newer revision. */
export function createItemCache(queryClient: QueryClient, request: Request) {
  const ledger = createLedger<OrderItem>();
  /** Items that a fetch found gone from the board: their last revision never reached us. */
  const leftUnseen = new Set<string>();

  function belongs(view: ItemView, item: OrderItem): boolean {
    if (view === 'board') return item.onBoard && !leftUnseen.has(item.id);
    if (view === 'finished')
      return item.status === 'served' || item.status === 'cancelled';
    return view === 'mine' || view.sessionId === item.sessionId;
  }

  function merged(
    view: ItemView,
    list: OrderItem[],
    updates: Iterable<OrderItem>,
  ) {
    const byId = new Map(list.map((item) => [item.id, item]));
    for (const item of updates)
      byId.set(item.id, newerOf(item, byId.get(item.id)));
    return [...byId.values()]
      .filter((item) => belongs(view, item))
      .sort(view === 'finished' ? lastFinishedFirst : oldestFirst);
  }

  function query(view: ItemView) {
    const queryKey: ItemKey = [...keys.orderItems, view];
    return queryOptions({
      queryKey,
      // `accept` makes a list look fresh, even one that missed changes while no screen showed it.
      staleTime: 0,
      queryFn: async ({ signal }): Promise<OrderItem[]> => {
        const before = queryClient.getQueryData<OrderItem[]>(queryKey) ?? [];
        const { answer, meanwhile } = await ledger.during(() =>
          request('GET /order-items', { query: queryOf(view), signal }),
        );
        if (view === 'board') {
          before.forEach((item) => leftUnseen.add(item.id));
          answer.forEach((item) => leftUnseen.delete(item.id));
        }
        // Other lists may hold older revisions of what this one has just learnt.
        accept(...answer);
        return merged(view, answer, meanwhile.values());
      },
    });
  }

  /** Takes in items from a frame or from a reply. */
  function accept(...items: OrderItem[]): void {
    const news = items.filter(ledger.note);
    if (news.length === 0) return;
    for (const [key, list] of queryClient.getQueriesData<OrderItem[]>({
      queryKey: keys.orderItems,
    })) {
      const [, view] = key as ItemKey;
      if (list) queryClient.setQueryData(key, merged(view, list, news));
    }
  }

  return { query, accept };
}
