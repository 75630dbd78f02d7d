import { foldText, searchFor } from '@tableside/core/search-text';
import { tableName } from '@tableside/core/table-name';
import { space, tones } from '@tableside/design';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useIsWide } from '../../components/layout';
import { Page } from '../../components/Page';
import { SearchField } from '../../components/SearchField';
import { Empty, QueryState } from '../../components/States';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { ticketsOf, type Ticket } from '../../ordering/ticket';
import { useTimeOfDay } from '../../services/formats';
import { useOrderItems } from '../../services/reads';
import { TicketFrame } from './TicketFrame';
import { TicketLine } from './TicketLine';
import { elapsed } from './timing';

function searchTextOf(ticket: Ticket): string {
  const [{ tableLabel, orderNumber }] = ticket;
  const names = ticket.flatMap((item) => Object.values(item.names));
  return foldText(
    `${tableName(tableLabel)} #${orderNumber} ${names.join(' ')}`,
  );
}

export function HistoryScreen() {
  const [search, setSearch] = useState('');
  const columns = useIsWide() ? 2 : 1;
  const matches = searchFor(search);
  return (
    <Page title="Finished today" scroll={false}>
      <SearchField
        label="Search by table, number or dish"
        value={search}
        onChange={setSearch}
      />
      <QueryState query={useOrderItems('finished')}>
        {(items) => (
          <FlatList
            key={columns}
            tabIndex={0}
            numColumns={columns}
            data={ticketsOf(items).filter(
              (ticket) => search === '' || matches(searchTextOf(ticket)),
            )}
            keyExtractor={([first]) => first.orderId}
            renderItem={({ item }) => (
              <View style={[styles.cell, { width: `${100 / columns}%` }]}>
                <FinishedTicket ticket={item} />
              </View>
            )}
            windowSize={3}
            ListEmptyComponent={
              <Empty
                icon={History}
                title={search ? 'No ticket matches' : 'Nothing finished yet'}
                message="Today’s served and cancelled items are kept here."
              />
            }
            style={styles.grid}
            contentContainerStyle={styles.content}
          />
        )}
      </QueryState>
    </Page>
  );
}

function FinishedTicket({ ticket }: { ticket: Ticket }) {
  const timeOfDay = useTimeOfDay();
  const [first] = ticket;
  const served = ticket.some(({ status }) => status === 'served');
  return (
    <TicketFrame
      of={first}
      stripe={tones[served ? 'served' : 'cancelled'].edge}
      actions={<Text variant="secondary">Sent {timeOfDay(first.sentAt)}</Text>}
    >
      {[...ticket]
        .sort((a, b) => a.position - b.position)
        .map((item) => (
          <TicketLine
            key={item.id}
            item={item}
            action={<StatusBadge status={item.status} />}
            footnote={
              <Text variant="secondary">
                {elapsed(item.sentAt, item.statusAt)} after sending
              </Text>
            }
          />
        ))}
    </TicketFrame>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -space.md / 2 },
  content: { flexGrow: 1 },
  cell: { paddingHorizontal: space.md / 2, paddingBottom: space.md },
});
