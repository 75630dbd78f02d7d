import { space } from '@tableside/design';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Place } from '../../components/SteadyButton';
import type { Ticket } from './tickets';

interface Props {
  tickets: Ticket[];
  draw: (ticket: Ticket) => ReactElement;
  empty?: ReactElement;
}

/** Draws only the tickets near the screen, and tells each when those above it have changed. */
export function TicketList({ tickets, draw, empty }: Props) {
  const linesAbove = (index: number) =>
    tickets.slice(0, index).reduce((sum, ticket) => sum + ticket.length, 0);
  return (
    <FlatList
      tabIndex={0}
      data={tickets}
      keyExtractor={([first]) => first.orderId}
      renderItem={({ item, index }) => (
        <Place at={`${index}.${linesAbove(index)}`}>{draw(item)}</Place>
      )}
      initialNumToRender={6}
      windowSize={3}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, paddingBottom: space.md },
});
