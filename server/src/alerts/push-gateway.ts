import type { Alert } from '@tableside/core/api';
import type { Role } from '@tableside/core/roles';

/** Where a push vendor would plug in. Sockets carry the alerts either way. */
export interface PushGateway {
  register: (
    token: string,
    owner: { restaurantId: string; userId: string; roles: Role[] },
  ) => void;
  notify: (role: Role, alert: Alert) => void;
}

type PushCall =
  | { call: 'register'; token: string }
  | { call: 'notify'; role: Role; alert: Alert };

const CALLS_KEPT = 200;

/** Sends nothing, and remembers its latest calls. */
export function createRecordingGateway(): PushGateway & { calls: PushCall[] } {
  const calls: PushCall[] = [];
  function record(call: PushCall): void {
    if (calls.push(call) > CALLS_KEPT) calls.shift();
  }
  return {
    calls,
    register: (token) => record({ call: 'register', token }),
    notify: (role, alert) => record({ call: 'notify', role, alert }),
  };
}
