import type { Dish } from '@tableside/core/api';
import { tones } from '@tableside/design';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { Switch } from '../../components/Switch';
import { showToast } from '../../components/Toast';
import { useErrorText } from '../../locales/error-text';
import { useSetAvailable } from '../../services/availability';

interface Props {
  dish: Dish;
  /** Set for one of the dish's choices. */
  choiceId?: string;
  name: string;
  detail?: string;
  available: boolean;
  /** Controls before the switch. */
  children?: ReactNode;
}

/** A dish or a choice with its switch, which flips at once and flips back if the save fails. */
export function DishAvailability(props: Props) {
  const { dish, choiceId, name, detail, children } = props;
  const errorText = useErrorText();
  const save = useSetAvailable(dish.id, choiceId, (error) =>
    showToast(`${name} was not changed. ${errorText(error)}`, 'error'),
  );
  const available = save.isPending ? save.variables : props.available;
  return (
    <Row
      title={name}
      detail={detail}
      fill={available ? undefined : tones.cancelled.fill}
    >
      {!available && <Badge tone="cancelled" icon={Ban} label="Sold out" />}
      {children}
      <Switch
        label={`${name} available`}
        value={available}
        onChange={save.mutate}
      />
    </Row>
  );
}
