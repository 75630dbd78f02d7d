import type { ExclusionReason } from '@tableside/core/order-line';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Badge } from '../../../components/Badge';
import { useTexts } from '../../../locales/texts';
import { useOrdering } from '../../../ordering/ordering-context';
import { useRead } from '../../../services/api-hooks';
import { keys } from '../../../services/query-keys';

export function ProblemBadge({
  dishId,
  problem,
}: {
  dishId: string;
  problem: ExclusionReason;
}) {
  const { t } = useTexts();
  const gone = !useOrdering().dishes.has(dishId);
  // The menu shows only that a dish has gone, so the server is asked whether its time is over.
  const absence = useRead(
    keys.dishes,
    'GET /menu/dishes/:id/absence',
    { params: { id: dishId } },
    { enabled: gone, staleTime: 0 },
  );
  const reason =
    gone && absence.data?.reason === 'outOfSlot' ? 'outOfSlot' : problem;
  return (
    <Badge
      tone="cancelled"
      icon={CircleAlert}
      label={t(`excluded.${reason}`)}
    />
  );
}
