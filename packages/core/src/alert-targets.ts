import type { Alert } from './api';
import type { Role } from './roles';

export const ALERT_TARGETS: Record<Alert['kind'], Role[]> = {
  orderPlaced: ['chef'],
  foodReady: ['waiter'],
  billRequested: ['waiter', 'cashier'],
  waiterCalled: ['waiter'],
};
