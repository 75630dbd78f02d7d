import type { Alert, OrderItem, ServiceRequest, Session } from './api';

/** The server sends a heartbeat this often, so silence means that the connection is dead. */
export const HEARTBEAT_MS = 4000;

/** The socket's close code when its token no longer stands. */
export const CLOSE_SIGNED_OUT = 4401;

/** Records that screens fetch again rather than patch. */
export type Topic =
  'alerts' | 'bills' | 'ratings' | 'staff' | 'stock' | 'tables';

export type LiveFrame =
  | { type: 'heartbeat'; now: number }
  | { type: 'alert'; alert: Alert }
  | { type: 'item.updated'; item: OrderItem }
  | { type: 'menu.changed' }
  | { type: 'session.updated'; session: Session }
  | { type: 'request.updated'; request: ServiceRequest }
  | { type: 'topic.changed'; topic: Topic }
  /** The server may have missed events, so everything is to be fetched again. */
  | { type: 'resync' };
