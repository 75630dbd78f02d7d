import type { ItemStatus } from '@tableside/core/item-status';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTexts } from '../locales/texts';
import { Badge } from './Badge';

export const STATUS_ICONS: Record<ItemStatus, LucideIcon> = {
  new: Inbox,
  preparing: CookingPot,
  ready: ConciergeBell,
  served: Check,
  cancelled: CircleX,
};

export function StatusBadge({ status }: { status: ItemStatus }) {
  const { t } = useTexts();
  return (
    <Badge
      tone={status}
      icon={STATUS_ICONS[status]}
      label={t(`status.${status}`)}
    />
  );
}
