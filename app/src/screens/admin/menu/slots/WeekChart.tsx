import { DAY_MINUTES, spansOf, type WeeklyHours } from '@tableside/core/slots';
import { colors, radius, space } from '@tableside/design';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { layout } from '../../../../components/layout';
import { Text } from '../../../../components/Text';
import { dayName, hoursText, WEEK } from '../clock-texts';

const HOUR_MARKS = ['00', '06', '12', '18'];

const share = (minutes: number): DimensionValue =>
  `${(100 * minutes) / DAY_MINUTES}%`;

/** A slot's hours across the week. An overnight slot runs on into the next day's row. */
export function WeekChart({ hours }: { hours: WeeklyHours | undefined }) {
  const spans = hours ? spansOf(hours) : [];
  return (
    <View
      role="img"
      aria-label={hours ? hoursText(hours) : 'An empty week'}
      style={styles.chart}
    >
      <View>
        {WEEK.map((day) => (
          <Text key={day} variant="caption">
            {dayName(day)}
          </Text>
        ))}
        <Text variant="caption"> </Text>
      </View>
      <View style={layout.fill}>
        {WEEK.map((day) => (
          <View key={day} style={styles.day}>
            {HOUR_MARKS.map((hour) => (
              <View key={hour} style={styles.quarter} />
            ))}
            {spans
              .filter((span) => span.day === day)
              .map(({ fromMinute, toMinute }) => (
                <View
                  key={fromMinute}
                  style={[
                    styles.span,
                    {
                      start: share(fromMinute),
                      width: share(toMinute - fromMinute),
                    },
                  ]}
                />
              ))}
          </View>
        ))}
        <View style={styles.marks}>
          {HOUR_MARKS.map((hour) => (
            <Text
              key={hour}
              variant="caption"
              numberOfLines={1}
              style={layout.fill}
            >
              {hour}:00
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.sm },
  day: { flex: 1, flexDirection: 'row', gap: 1, marginVertical: 2 },
  quarter: { flex: 1, backgroundColor: colors.hairline },
  span: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radius.row / 2,
    backgroundColor: colors.green,
  },
  marks: { flexDirection: 'row' },
});
