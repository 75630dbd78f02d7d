import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { layout } from '../../../components/layout';
import { SearchField } from '../../../components/SearchField';
import { Empty } from '../../../components/States';

interface Props {
  label: string;
  search: string;
  onSearch: (text: string) => void;
  /** A button that shares the search's line. */
  beside?: ReactNode;
  /** Chips. */
  children: ReactNode;
}

export function FilterBar({
  label,
  search,
  onSearch,
  beside,
  children,
}: Props) {
  return (
    <View style={layout.wrap}>
      <SearchField
        label={label}
        value={search}
        onChange={onSearch}
        style={styles.search}
      />
      {beside}
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

export function NothingMatches({
  title,
  onClear,
}: {
  title: string;
  onClear: () => void;
}) {
  return (
    <Empty icon={SearchX} title={title}>
      <Button look="outlined" label="Show all" onPress={onClear} />
    </Empty>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 1, flexShrink: 1, flexBasis: 190 },
  chips: { ...layout.wrap, maxWidth: '100%' },
});
