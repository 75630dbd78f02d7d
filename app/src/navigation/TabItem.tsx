import { colors, radius, sizes, space } from '@tableside/design';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../components/Badge';
import { layout } from '../components/layout';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';

interface Props {
  label: string;
  icon: LucideIcon;
  selected: boolean;
  onPress: () => void;
  count?: number;
  /** The icon beside the label, as in the sidebar, instead of above it. */
  sideways?: boolean;
  /** How many tabs share the bottom bar. */
  among?: number;
}

export function TabItem({
  label,
  icon: Icon,
  selected,
  onPress,
  count = 0,
  sideways,
  among = 5,
}: Props) {
  const color = selected ? colors.deepGreen : colors.secondaryOnPanel;
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={count > 0 ? `${label}, ${count}` : label}
      onPress={onPress}
      style={
        sideways
          ? [styles.sideways, selected && styles.selected]
          : [styles.upright, { minWidth: `${99.9 / among}%` }]
      }
    >
      <Icon
        size={sizes.icon}
        color={color}
        strokeWidth={selected ? 2.25 : 1.75}
      />
      <Text
        variant={sideways ? 'body' : 'caption'}
        weight={selected ? 'bold' : 'regular'}
        color={color}
        centred={!sideways}
        style={layout.shrink}
      >
        {label}
      </Text>
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

export function BottomTabs({ children }: { children: ReactNode }) {
  return (
    <View style={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1, borderTopColor: colors.line },
  // With large text a tab grows to fit its label, and the bar takes a second row.
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    width: '100%',
    maxWidth: 600,
  },
  upright: {
    flexGrow: 1,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.topBar,
    gap: 2,
  },
  sideways: {
    ...layout.row,
    gap: space.md,
    minHeight: sizes.kitchenTouch,
    paddingHorizontal: space.md,
    borderRadius: radius.row,
  },
  selected: { backgroundColor: colors.brandTint },
  count: { top: space.xs, start: '50%', marginStart: space.sm },
});
