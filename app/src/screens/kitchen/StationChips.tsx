import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { layout } from '../../components/layout';
import type { useStation } from './use-station';

export function StationChips({
  station,
  stations,
  setStation,
}: ReturnType<typeof useStation>) {
  if (stations.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Station"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={layout.row}
    >
      {[null, ...stations].map((choice) => (
        <Chip
          key={choice ?? ''}
          label={choice ?? 'All stations'}
          selected={choice === station}
          onPress={() => setStation(choice)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ strip: { flexGrow: 0 } });
