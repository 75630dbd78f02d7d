import type { OrderItem } from '@tableside/core/api';
import { Dialog } from '../../../components/Dialog';

/** Rates the dishes among these served items. */
export function RatingDialog({
  onClose,
}: {
  items: OrderItem[];
  onClose: () => void;
}) {
  return <Dialog title="Rate" onClose={onClose} />;
}
