import { colors, sizes, space } from '@tableside/design';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { useClock } from '../../live/use-clock';

interface Props {
  text: (now: number) => string;
  late?: (now: number) => boolean;
}

/** Each second redraws only the words. */
export function Timer({ text, late }: Props) {
  const isLate = useClock((now) => late?.(now) ?? false);
  const color = isLate ? colors.error : colors.secondaryOnPanel;
  const Icon = isLate ? Flame : Clock;
  return (
    <View style={styles.timer}>
      <Icon size={sizes.tinyIcon} color={color} />
      <Text
        variant="secondary"
        weight={isLate ? 'bold' : 'semibold'}
        color={color}
        style={styles.digits}
      >
        <Reading text={text} />
      </Text>
    </View>
  );
}

function Reading({ text }: Pick<Props, 'text'>) {
  return useClock(text);
}

const styles = StyleSheet.create({
  timer: { ...layout.row, gap: space.xs },
  digits: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
