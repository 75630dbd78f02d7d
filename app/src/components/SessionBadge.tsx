import type { Session } from '@tableside/core/api';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { Badge } from './Badge';

/** Tells staff what a table is waiting for, if anything. */
export function SessionBadge({ status }: Pick<Session, 'status'>) {
  if (status === 'billRequested')
    return <Badge tone="warning" icon={ReceiptText} label="Wants the bill" />;
  if (status === 'paid')
    return <Badge tone="served" icon={CircleCheck} label="Paid" />;
  return null;
}
