import type { Alert } from '@tableside/core/api';
import { tableName } from '@tableside/core/table-name';
import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { STATUS_ICONS } from '../../components/StatusBadge';
import type { Chime } from '../../platform/chimes';

interface Kind {
  title: string;
  icon: LucideIcon;
  chime?: Chime;
}

export const ALERT_KINDS: Record<Alert['kind'], Kind> = {
  // The board chimes for orders itself, since it knows this device's station.
  orderPlaced: { title: 'New order', icon: STATUS_ICONS.new },
  foodReady: { title: 'Food ready', icon: STATUS_ICONS.ready, chime: 'ready' },
  billRequested: { title: 'Bill requested', icon: ReceiptText, chime: 'call' },
  waiterCalled: { title: 'Waiter called', icon: BellRing, chime: 'call' },
};

export function subjectOf({ tableLabel, orderNumber }: Alert): string {
  const table = tableName(tableLabel);
  return orderNumber === null ? table : `${table} · #${orderNumber}`;
}
