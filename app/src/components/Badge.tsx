import {
  colors,
  radius,
  sizes,
  space,
  tones,
  type Tone,
} from '@tableside/design';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from './layout';
import { Text } from './Text';

interface Props {
  tone: Tone;
  icon: LucideIcon;
  label: string;
}

/** A state, always as an icon and a word. Put it in a row: in a column it stretches. */
export function Badge({ tone, icon: Icon, label }: Props) {
  const { text, fill, edge } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill, borderColor: edge }]}>
      <Icon size={sizes.tinyIcon} color={text} />
      <Text
        variant="secondary"
        weight="semibold"
        color={text}
        style={layout.shrink}
      >
        {label}
      </Text>
    </View>
  );
}

/** A small count at the corner of an icon. */
export function CountBadge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}) {
  if (count === 0) return null;
  return (
    <View style={[styles.count, style]}>
      <Text
        variant="caption"
        weight="bold"
        color={colors.white}
        centred
        numberOfLines={1}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...layout.row,
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm + 2,
    paddingVertical: 2,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  count: {
    position: 'absolute',
    minWidth: 18,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.callDeep,
    pointerEvents: 'none',
  },
});
