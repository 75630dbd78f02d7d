import type { OrderItem } from '@tableside/core/api';
import type { QueueStatus } from '@tableside/core/item-status';
import { tableName } from '@tableside/core/table-name';
import { colors, tones } from '@tableside/design';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo } from 'react';
import { IconButton } from '../../components/IconButton';
import { Place, SteadyButton } from '../../components/SteadyButton';
import { Text } from '../../components/Text';
import { useClock } from '../../live/use-clock';
import type { Ticket } from '../../ordering/ticket';
import { useTapItems } from '../../services/board';
import { useItemTitle } from '../../services/formats';
import { COLUMNS } from './columns';
import { Highlight } from './Highlight';
import { TicketFrame } from './TicketFrame';
import { TicketLine } from './TicketLine';
import { ItemTimer } from './Timer';
import { isLate } from './timing';

interface Props {
  ticket: Ticket;
  column: QueueStatus;
  /** Offers the ticket's further options. */
  onOpen?: (ticket: Ticket) => void;
}

const sameProps = (a: Props, b: Props) =>
  a.column === b.column &&
  a.onOpen === b.onOpen &&
  a.ticket.length === b.ticket.length &&
  a.ticket.every((item, index) => item === b.ticket[index]);

export const QueueTicket = memo(function QueueTicket(props: Props) {
  const { ticket, column, onOpen } = props;
  const [first] = ticket;
  const tap = useTapItems();
  const late = useClock((now) => ticket.some((item) => isLate(item, now)));
  const movable = ticket.filter((item) => item.status === column);
  const alarming = late || movable.length < ticket.length;
  const table = tableName(first.tableLabel);
  const { next, all } = COLUMNS[column];

  return (
    <TicketFrame
      of={first}
      stripe={alarming ? colors.error : tones[column].edge}
      backdrop={<Highlight since={first.statusAt} />}
      actions={
        <>
          {onOpen && (
            <IconButton
              icon={EllipsisVertical}
              label={`Options for order ${first.orderNumber}`}
              color={colors.secondary}
              onPress={() => onOpen(ticket)}
            />
          )}
          {movable.length > 1 && (
            <SteadyButton
              look="outlined"
              label={all}
              aria-label={`${all}, ${table}`}
              onPress={() => tap(movable, next)}
            />
          )}
        </>
      }
    >
      {ticket.map((item, index) => (
        <Place key={item.id} at={index}>
          {item.status === 'cancelled' ? (
            <CancelledLine item={item} />
          ) : (
            <OpenLine item={item} column={column} />
          )}
        </Place>
      ))}
    </TicketFrame>
  );
}, sameProps);

const OpenLine = memo(function OpenLine({
  item,
  column,
}: {
  item: OrderItem;
  column: QueueStatus;
}) {
  const tap = useTapItems();
  const title = useItemTitle()(item);
  const { next, one } = COLUMNS[column];
  return (
    <TicketLine
      item={item}
      footnote={<ItemTimer item={item} />}
      action={
        <SteadyButton
          label={one}
          aria-label={`${one} ${title}`}
          onPress={() => tap([item], next)}
        />
      }
    />
  );
});

function CancelledLine({ item }: { item: OrderItem }) {
  const tap = useTapItems();
  const title = useItemTitle()(item);
  return (
    <TicketLine
      item={item}
      footnote={
        <Text role="alert" weight="bold" color={tones.cancelled.text}>
          Cancelled · Do not make
        </Text>
      }
      action={
        <SteadyButton
          look="dark"
          label="Dismiss"
          aria-label={`Dismiss ${title}`}
          onPress={() => tap([item], 'dismissed')}
        />
      }
    />
  );
}
