import type { OrderItem } from '@tableside/core/api';
import { QUEUE_STATUSES, type QueueStatus } from '@tableside/core/item-status';
import { colors, radius, space } from '@tableside/design';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../../components/layout';
import { Place } from '../../components/SteadyButton';
import { SteadyList } from '../../components/SteadyList';
import { Text } from '../../components/Text';
import { ticketsOf, type Ticket } from '../../ordering/ticket';
import { inColumn } from './board-items';
import { COLUMNS } from './columns';
import { ColumnTabs } from './ColumnTabs';
import { ColumnTitle } from './ColumnTitle';
import { QueueTicket } from './QueueTicket';
import { TicketDialog } from './TicketDialog';

interface Props {
  items: OrderItem[];
  /** Whether an empty column can be believed. */
  current: boolean;
}

export function Board({ items, current }: Props) {
  const wide = useIsWide();
  const [opened, setOpened] = useState<Ticket>();
  const list = (column: QueueStatus) => (
    <SteadyList
      key={column}
      entries={ticketsOf(inColumn(items, column)).map((ticket) => ({
        key: ticket[0].orderId,
        lines: ticket.length,
        element: (
          <QueueTicket ticket={ticket} column={column} onOpen={setOpened} />
        ),
      }))}
      empty={
        <Text color={colors.secondaryOnPanel} centred style={styles.empty}>
          {current ? COLUMNS[column].empty : 'Waiting for the connection'}
        </Text>
      }
    />
  );

  // As the dialog closes, the second half of a double tap would land on the board.
  return (
    <Place at={String(!opened)}>
      {wide ? (
        <View style={styles.columns}>
          {QUEUE_STATUSES.map((column) => (
            <View
              key={column}
              role="region"
              aria-label={COLUMNS[column].title}
              style={styles.column}
            >
              <ColumnTitle
                column={column}
                count={inColumn(items, column).length}
              />
              {list(column)}
            </View>
          ))}
        </View>
      ) : (
        <ColumnTabs items={items}>{list}</ColumnTabs>
      )}
      {opened && (
        <TicketDialog ticket={opened} onClose={() => setOpened(undefined)} />
      )}
    </Place>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: space.sm },
  column: {
    flex: 1,
    paddingHorizontal: space.sm,
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
    backgroundColor: colors.panel,
  },
  empty: { padding: space.xl },
});
