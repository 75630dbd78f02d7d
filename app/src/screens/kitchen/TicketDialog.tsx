import { Dialog } from '../../components/Dialog';
import { QueryState } from '../../components/States';
import { Text } from '../../components/Text';
import type { Ticket } from '../../ordering/ticket';
import { useDishes } from '../../services/reads';
import { DishSwitches } from './DishSwitches';

export function TicketDialog({
  ticket,
  onClose,
}: {
  ticket: Ticket;
  onClose: () => void;
}) {
  const choiceIds = ticket.flatMap((item) => item.choiceIds);
  return (
    <Dialog
      title={`Sell out from order #${ticket[0].orderNumber}`}
      onClose={onClose}
    >
      <Text variant="secondary">
        Switch off what has run out and it leaves the menu at once. Orders
        already sent stay on the board until a waiter cancels them.
      </Text>
      <QueryState query={useDishes()}>
        {(dishes) =>
          dishes
            .filter(({ id }) => ticket.some((item) => item.dishId === id))
            .map((dish) => (
              <DishSwitches key={dish.id} dish={dish} choiceIds={choiceIds} />
            ))
        }
      </QueryState>
    </Dialog>
  );
}
