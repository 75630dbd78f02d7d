import type { Routes } from '../http/router';
import { inboxOf, markRead } from './alerts';

export const alertRoutes: Routes = (route, { db, write, events, push }) => {
  route('GET /alerts', ({ caller }) => inboxOf(db, caller));

  route('POST /alerts/read', ({ caller, body }) =>
    write(caller.restaurantId, (tx) => markRead(tx, caller, body.ids)),
  );

  route(
    'POST /push-tokens',
    ({ caller: { restaurantId, userId, roles }, body }) =>
      Promise.resolve(
        push.register(body.token, { restaurantId, userId, roles }),
      ),
  );

  events.subscribe((event) => {
    // Only the process that stored an alert pushes it.
    if (
      event.kind === 'frame' &&
      event.frame.type === 'alert' &&
      !event.relayed
    )
      push.notify(event.frame.alert.targetRole, event.frame.alert);
  });
};
