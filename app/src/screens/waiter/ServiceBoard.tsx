import type { OrderItem, ServiceRequest } from '@tableside/core/api';
import type { QueueStatus } from '@tableside/core/item-status';
import { space } from '@tableside/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, useIsWide } from '../../components/layout';
import { SteadyList, type Entry } from '../../components/SteadyList';
import { Text } from '../../components/Text';
import { ticketsOf, type Ticket } from '../../ordering/ticket';
import { QueueTicket } from '../kitchen/QueueTicket';
import { RequestCard } from './RequestCard';
import { UnstartedTicket } from './UnstartedTicket';

interface Props {
  requests: ServiceRequest[];
  items: OrderItem[];
  /** Whether an empty section can be believed. */
  current: boolean;
  onCancel: (item: OrderItem) => void;
}

/** Three sections: side by side on a tablet, and most urgent first on a phone. */
export function ServiceBoard({ requests, items, current, onCancel }: Props) {
  const wide = useIsWide();

  function section(title: string, none: string, entries: Entry[]): Entry[] {
    const count = entries.reduce((sum, { lines }) => sum + lines, 0);
    const element = (
      <View>
        <Text variant="section" heading={2}>
          {count > 0 ? `${title} (${count})` : title}
        </Text>
        {count === 0 && (
          <Text variant="secondary">
            {current ? none : 'Waiting for the connection'}
          </Text>
        )}
      </View>
    );
    return [{ key: title, lines: 0, element }, ...entries];
  }

  const tickets = (
    status: QueueStatus,
    draw: (ticket: Ticket) => ReactElement,
  ) =>
    ticketsOf(items.filter((item) => item.status === status)).map((ticket) => ({
      key: `${status} ${ticket[0].orderId}`,
      lines: ticket.length,
      element: draw(ticket),
    }));

  const sections = [
    section(
      'Requests',
      'Nobody is waiting.',
      requests.map((request) => ({
        key: request.id,
        lines: 1,
        element: <RequestCard request={request} />,
      })),
    ),
    section(
      'To serve',
      'Nothing is waiting to be carried.',
      tickets('ready', (ticket) => (
        <QueueTicket ticket={ticket} column="ready" />
      )),
    ),
    section(
      'Not started',
      'Items can be cancelled until the kitchen starts them.',
      tickets('new', (ticket) => (
        <UnstartedTicket ticket={ticket} onCancel={onCancel} />
      )),
    ),
  ];

  if (!wide) return <SteadyList entries={sections.flat()} />;
  return (
    <View style={styles.columns}>
      {sections.map((entries, index) => (
        <View key={index} style={layout.fill}>
          <SteadyList entries={entries} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: space.lg },
});
