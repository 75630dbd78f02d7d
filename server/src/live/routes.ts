import { HEARTBEAT_MS } from '@tableside/core/live';
import { ROLES } from '@tableside/core/roles';
import { nextSlotChange } from '@tableside/core/slot-schedule';
import type { RestaurantCaller } from '../accounts/callers';
import { tokenOf } from '../http/access';
import type { Routes } from '../http/router';
import { everyMinute } from '../every-minute';
import { createHub } from './hub';

export const liveRoutes: Routes = (_route, services, app) => {
  const hub = createHub(services);

  app.get(
    '/live',
    { websocket: true, config: { allow: ['guest', 'pastGuest', ...ROLES] } },
    (socket, request) =>
      hub.join({
        socket,
        wire: request.socket,
        token: tokenOf(request) ?? '',
        caller: request.caller as RestaurantCaller,
      }),
  );

  const heartbeat = setInterval(hub.heartbeat, HEARTBEAT_MS).unref();
  app.addHook('onClose', () => clearInterval(heartbeat));

  // A slot starts or ends with no write to announce it, so each process tells its own sockets.
  everyMinute(app, services, async (now, lastRunAt) => {
    for (const restaurantId of hub.restaurantIds()) {
      const { timeSlots, restaurant } =
        await services.catalogs.get(restaurantId);
      const change = nextSlotChange(
        timeSlots,
        Math.min(now, lastRunAt),
        restaurant.timeZone,
      );
      if (change !== null && change <= Math.max(now, lastRunAt)) {
        hub.deliver(
          restaurantId,
          { roles: ROLES, allGuests: true },
          { type: 'menu.changed' },
        );
      }
    }
  });
};
