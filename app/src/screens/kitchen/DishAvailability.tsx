import type { Dish } from '@tableside/core/api';
import { tones } from '@tableside/design';
import { useMutation } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { Switch } from '../../components/Switch';
import { showToast } from '../../components/Toast';
import { useConnection } from '../../live/hooks';
import { useErrorText } from '../../locales/error-text';
import { keys } from '../../services/query-keys';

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
  const { request, queryClient } = useConnection();
  const errorText = useErrorText();
  const save = useMutation({
    mutationFn: (available: boolean) =>
      choiceId
        ? request('PATCH /dishes/:id/choices/:choiceId', {
            params: { id: dish.id, choiceId },
            body: { available },
          })
        : request('PATCH /dishes/:id', {
            params: { id: dish.id },
            body: { available },
          }),
    // Two quick flips must reach the server in the order they were made.
    scope: { id: choiceId ?? dish.id },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: keys.dishes }),
    onError: (error) =>
      showToast(`${name} was not changed. ${errorText(error)}`, 'error'),
  });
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
