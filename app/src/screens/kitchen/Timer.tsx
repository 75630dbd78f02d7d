import type { OrderItem } from '@tableside/core/api';
import { colors, sizes, space } from '@tableside/design';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { useClock } from '../../live/use-clock';
import { isLate, timerText } from './timing';

interface Props {
  text: (now: number) => string;
  late?: (now: number) => boolean;
}

/** Each second redraws only the words. */
export function Timer({ text, late }: Props) {
  const overdue = useClock((now) => late?.(now) ?? false);
  const color = overdue ? colors.error : colors.secondaryOnPanel;
  const Icon = overdue ? Flame : Clock;
  return (
    <View style={styles.timer}>
      <Icon size={sizes.tinyIcon} color={color} />
      <Text
        variant="secondary"
        weight={overdue ? 'bold' : 'semibold'}
        color={color}
        style={styles.digits}
      >
        <Reading text={text} />
      </Text>
    </View>
  );
}

export function ItemTimer({ item }: { item: OrderItem }) {
  return (
    <Timer
      text={(now) => timerText(item, now)}
      late={(now) => isLate(item, now)}
    />
  );
}

function Reading({ text }: Pick<Props, 'text'>) {
  return useClock(text);
}

const styles = StyleSheet.create({
  timer: { ...layout.row, gap: space.xs },
  digits: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
