import Utensils from 'lucide-react-native/icons/utensils';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Empty, QueryState } from '../../../components/States';
import { SurfaceContext } from '../../../components/Theme';
import { useTexts } from '../../../locales/texts';
import type { DishParams } from '../../../navigation/routes';
import {
  useOrdering,
  useOrderingMenu,
} from '../../../ordering/ordering-context';
import { DishForm } from './DishForm';

export function DishScreen({
  dishId,
  lineId,
  onClose,
}: DishParams & { onClose: () => void }) {
  const { t } = useTexts();
  const listed = useOrdering().dishes.get(dishId);
  // A dish that leaves the menu stays on screen, marked, rather than vanishing while it is read.
  const [lastSeen, setLastSeen] = useState(listed);
  if (listed && listed !== lastSeen) setLastSeen(listed);
  const dish = listed ?? lastSeen;

  return (
    <QueryState query={useOrderingMenu()}>
      {() =>
        dish ? (
          <SurfaceContext value="card">
            <DishForm
              key={lineId}
              {...{ dish, lineId, onClose }}
              gone={!listed || listed.spokenFor}
            />
          </SurfaceContext>
        ) : (
          <Empty icon={Utensils} title={t('dish.gone')}>
            <Button label={t('common.back')} onPress={onClose} />
          </Empty>
        )
      }
    </QueryState>
  );
}
