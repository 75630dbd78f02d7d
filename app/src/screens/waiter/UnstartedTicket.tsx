import type { OrderItem } from '@tableside/core/api';
import { tones } from '@tableside/design';
import { Button } from '../../components/Button';
import { useItemTitle } from '../../services/board';
import { TicketFrame } from '../kitchen/TicketFrame';
import { TicketLine } from '../kitchen/TicketLine';
import { isLate, timerText, type Ticket } from '../kitchen/tickets';
import { Timer } from '../kitchen/Timer';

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
          footnote={
            <Timer
              text={(now) => timerText(item, now)}
              late={(now) => isLate(item, now)}
            />
          }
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
