import type { ExclusionReason } from '@tableside/core/order-line';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Badge } from '../../../components/Badge';
import { useTexts } from '../../../locales/texts';
import { useOrdering } from '../../../ordering/ordering-context';
import { useDishAbsence } from '../../../services/reads';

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
  const absence = useDishAbsence(dishId, gone);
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
