import type { Dish } from '@tableside/core/api';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { Button } from '../../../../components/Button';
import { PickDialog } from '../../../../components/Select';
import { useNameIn } from '../../../../services/formats';
import { formLayout } from '../form-layout';
import { useDishForm } from './dish-form-context';

interface Props {
  /** What is copied, such as "options". */
  what: string;
  has: (dish: Dish) => boolean;
  onPick: (dish: Dish) => void;
}

export function CopyFromDish({ what, has, onPick }: Props) {
  const { dishes } = useDishForm().menu;
  const nameOf = useNameIn(null);
  const [picking, setPicking] = useState(false);
  if (!dishes.some(has)) return null;
  return (
    <>
      <Button
        look="plain"
        icon={Copy}
        label={`Copy ${what} from a dish`}
        onPress={() => setPicking(true)}
        style={formLayout.hug}
      />
      {picking && (
        <PickDialog
          title={`Copy ${what} from`}
          options={dishes
            .filter(has)
            .map(({ id, names }) => ({ value: id, label: nameOf(names) }))}
          value={undefined}
          onChange={(id) =>
            dishes.filter((dish) => dish.id === id).forEach(onPick)
          }
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
