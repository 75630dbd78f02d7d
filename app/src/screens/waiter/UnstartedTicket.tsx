import type { OrderItem } from '@tableside/core/api';
import { tones } from '@tableside/design';
import { Button } from '../../components/Button';
import type { Ticket } from '../../ordering/ticket';
import { useItemTitle } from '../../services/formats';
import { TicketFrame } from '../kitchen/TicketFrame';
import { TicketLine } from '../kitchen/TicketLine';
import { ItemTimer } from '../kitchen/Timer';

interface Props {
  ticket: Ticket;
  onCancel: (item: OrderItem) => void;
}

export function UnstartedTicket({ ticket, onCancel }: Props) {
  const titleOf = useItemTitle();
  return (
    <TicketFrame of={ticket[0]} stripe={tones.new.edge}>
      {ticket.map((item) => (
        <TicketLine
          key={item.id}
          item={item}
          footnote={<ItemTimer item={item} />}
          action={
            <Button
              look="outlined"
              label="Cancel"
              aria-label={`Cancel ${titleOf(item)}`}
              onPress={() => onCancel(item)}
            />
          }
        />
      ))}
    </TicketFrame>
  );
}
