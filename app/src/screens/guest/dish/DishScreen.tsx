import { Page } from '../../../components/Page';
import type { DishParams } from '../../../navigation/routes';

export function DishScreen({
  dishId,
  onClose,
}: DishParams & { onClose: () => void }) {
  return <Page title={dishId} onBack={onClose} />;
}
