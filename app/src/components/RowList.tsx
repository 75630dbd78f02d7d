import { colors, radius, space } from '@tableside/design';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

interface Props<T> {
  records: readonly T[];
  draw: (record: T) => ReactElement;
  empty: ReactElement;
}

/** `Rows` for a list that may be long: it scrolls by itself, and draws only what is near the screen. */
export function RowList<T extends { id: string }>({
  records,
  draw,
  empty,
}: Props<T>) {
  if (records.length === 0) return empty;
  return (
    <FlatList
      data={records}
      renderItem={({ item }) => draw(item)}
      ItemSeparatorComponent={Divider}
      initialNumToRender={16}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 0,
    marginBottom: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
});
