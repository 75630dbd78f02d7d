import type { OrderItem, Session } from '@tableside/core/api';
import type { LiveFrame, Topic } from '@tableside/core/live';
import { keys, type KeyRoot } from '../services/query-keys';
import type { Refresher } from './refresher';

export interface FrameTargets extends Refresher {
  acceptItem: (item: OrderItem) => void;
  acceptSession: (session: Session) => void;
  setServerTime: (now: number) => void;
}

const TOPIC_ROOTS: Record<Topic, KeyRoot[]> = {
  alerts: [keys.alerts],
  bills: [keys.bills, keys.sessions, keys.reports],
  ratings: [keys.ratings, keys.reports],
  staff: [keys.staff, keys.account],
  stock: [keys.stock, keys.menuEditor],
  tables: [keys.tables, keys.sessions],
};

const MENU_ROOTS = [
  keys.menu,
  keys.menuEditor,
  keys.dishes,
  keys.categories,
  keys.timeSlots,
  keys.languages,
  keys.restaurant,
];

type FrameOf = { [F in LiveFrame as F['type']]: F };

/** What each frame does to the cache. Refreshing a root that no screen shows costs nothing. */
const EFFECTS: {
  [T in keyof FrameOf]: (frame: FrameOf[T], to: FrameTargets) => void;
} = {
  heartbeat: ({ now }, to) => to.setServerTime(now),
  alert: (_, to) => to.refresh(keys.alerts),
  'item.updated': ({ item }, to) => {
    to.acceptItem(item);
    const changesTotals = item.status === 'new' || item.status === 'cancelled';
    if (changesTotals) to.refresh(keys.bills, keys.sessions);
    to.refresh(keys.reports);
  },
  'menu.changed': (_, to) => to.refresh(...MENU_ROOTS),
  'session.updated': ({ session }, to) => {
    to.acceptSession(session);
    to.refresh(keys.sessions, keys.requests, keys.bills, keys.reports);
  },
  'request.updated': (_, to) => to.refresh(keys.requests),
  'topic.changed': ({ topic }, to) => to.refresh(...TOPIC_ROOTS[topic]),
  resync: (_, to) => void to.refreshAll(),
};

export function applyFrame<T extends keyof FrameOf>(
  frame: FrameOf[T] & { type: T },
  targets: FrameTargets,
): void {
  // A newer server may send frames that this app does not know.
  EFFECTS[frame.type]?.(frame, targets);
}
