import type { Dashboard } from '@tableside/core/api';
import { colors, space } from '@tableside/design';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useMoney } from '../../services/formats';

const HEIGHT = 150;
const FEWEST_BARS = 8;
const MOST_LABELS = 12;

type Hours = Dashboard['salesByHour'];

/** From the first sale to the last, widened so that one sale is not one huge bar. */
function tradingHours(hours: Hours): Hours {
  const sold = hours.map(({ salesMinor }) => salesMinor > 0);
  const start = Math.min(sold.indexOf(true), hours.length - FEWEST_BARS);
  return hours.slice(
    start,
    Math.max(sold.lastIndexOf(true) + 1, start + FEWEST_BARS),
  );
}

const twoDigits = (hour: number) => String(hour).padStart(2, '0');

export function SalesChart({ hours }: { hours: Hours }) {
  const money = useMoney();
  const shown = tradingHours(hours);
  const best = hours.reduce((a, b) => (b.salesMinor > a.salesMinor ? b : a));
  const hoursPerLabel = Math.ceil(shown.length / MOST_LABELS);

  return (
    <View style={styles.chart}>
      <Text variant="secondary">
        Best hour: {twoDigits(best.hour)}:00, {money(best.salesMinor)}
      </Text>
      <View style={styles.bars}>
        {shown.map(({ hour, salesMinor }, index) => (
          <View
            key={hour}
            accessible
            role="img"
            aria-label={`${twoDigits(hour)}:00, ${money(salesMinor)}`}
            style={styles.column}
          >
            <View
              style={[
                styles.bar,
                {
                  height: 2 + (HEIGHT * salesMinor) / best.salesMinor,
                  backgroundColor:
                    hour === best.hour ? colors.deepGreen : colors.controlEdge,
                },
              ]}
            />
            <Text variant="caption" centred style={styles.label}>
              {index % hoursPerLabel === 0 ? twoDigits(hour) : '\u00a0'}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.md },
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: space.xs },
  bar: {
    width: '70%',
    borderTopLeftRadius: space.xs,
    borderTopRightRadius: space.xs,
  },
  label: { width: space.xl },
});
