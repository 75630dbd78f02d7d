import type { HiddenDish } from '@tableside/core/api';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import { Badge } from '../../../../components/Badge';
import { untilText } from '../clock-texts';

interface Props {
  hidden: HiddenDish | undefined;
  /** The local time that it holds for. */
  local: string;
}

export function VisibilityBadge({ hidden, local }: Props) {
  const stopped = (label: string) => (
    <Badge tone="cancelled" icon={CircleAlert} label={label} />
  );
  switch (hidden?.kind) {
    case undefined:
      return <Badge tone="served" icon={Eye} label="Shown" />;
    case 'unavailable':
      return stopped('Sold out');
    case 'outOfStock':
      return stopped(`Out of stock: ${hidden.stockItemName}`);
    case 'choiceUnavailable':
      return stopped(`Choices sold out: ${hidden.groupName}`);
    case 'outOfSlot':
      return (
        <Badge
          tone="warning"
          icon={Clock}
          label={
            hidden.until
              ? `Hidden until ${untilText(hidden.until, local)}`
              : 'Outside its time slots'
          }
        />
      );
  }
}
