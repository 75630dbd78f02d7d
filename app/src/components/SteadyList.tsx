import { space } from '@tableside/design';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Place } from './SteadyButton';

export interface Entry {
  key: string;
  /** How many lines it holds: when that changes, everything below it moves. */
  lines: number;
  element: ReactElement;
}

interface Props {
  entries: Entry[];
  empty?: ReactElement;
}

/** Draws only the entries near the screen, and tells the steady buttons in each when those above have changed. */
export function SteadyList({ entries, empty }: Props) {
  const linesAbove = (index: number) =>
    entries.slice(0, index).reduce((sum, { lines }) => sum + lines, 0);
  return (
    <FlatList
      tabIndex={0}
      data={entries}
      renderItem={({ item, index }) => (
        <Place at={`${index}.${linesAbove(index)}`}>{item.element}</Place>
      )}
      initialNumToRender={6}
      windowSize={2}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, paddingBottom: space.md },
});
