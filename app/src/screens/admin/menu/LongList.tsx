import { colors, radius, space } from '@tableside/design';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SurfaceContext } from '../../../components/Theme';

interface Props<T> {
  rows: readonly T[];
  keyOf: (row: T) => string;
  renderRow: (row: T) => ReactElement;
  /** Scrolls away with the rows, which leaves a small phone room for them. */
  header: ReactElement;
  empty: ReactElement;
}

/** Thousands of rows on one card. FlatList keeps them in reading order for the keyboard; a recycling list does not. */
export function LongList<T>({
  rows,
  keyOf,
  renderRow,
  header,
  empty,
}: Props<T>) {
  return (
    <FlatList
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.first,
            index === rows.length - 1 && styles.last,
          ]}
        >
          <SurfaceContext value="card">{renderRow(item)}</SurfaceContext>
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={empty}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      // Android would take the keyboard from a field whose row is clipped.
      removeClippedSubviews={false}
      contentContainerStyle={styles.content}
      testID="long-list"
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: space.lg },
  header: { paddingBottom: space.md },
  row: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderBottomColor: colors.hairline,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomColor: colors.line,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
