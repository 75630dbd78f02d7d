import { colors, radius, sizes, space } from '@tableside/design';
import type { LucideIcon } from 'lucide-react-native';
import { Platform, StyleSheet, View } from 'react-native';
import { layout } from './layout';
import { Text } from './Text';
import { useSurface } from './Theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  selected?: boolean;
  icon?: LucideIcon;
}

export function Chip({ label, selected, icon: Icon, style, ...rest }: Props) {
  const surface = useSurface();
  const state =
    Platform.OS === 'web'
      ? { 'aria-pressed': selected }
      : { 'aria-selected': selected };
  return (
    <Touchable
      {...state}
      {...rest}
      style={[
        styles.chip,
        { backgroundColor: selected ? colors.brand : surface.chip },
        style,
      ]}
    >
      {Icon && <Icon size={sizes.smallIcon} color={colors.ink} />}
      <Text
        variant="secondary"
        weight={selected ? 'bold' : 'medium'}
        color={colors.ink}
        style={layout.shrink}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export interface Option<T> {
  value: T;
  label: string;
}

interface ChipsProps<T> {
  label: string;
  options: readonly Option<T>[];
  /** A list, for chips of which several can be on. */
  selected: T | readonly T[];
  onPress: (value: T) => void;
}

export function Chips<T>({ label, options, selected, onPress }: ChipsProps<T>) {
  const chosen: unknown[] = [selected].flat();
  return (
    <View role="group" aria-label={label} style={layout.wrap}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          selected={chosen.includes(option.value)}
          onPress={() => onPress(option.value)}
        />
      ))}
    </View>
  );
}

export function toggled<T>(list: readonly T[], value: T): T[] {
  return list.includes(value)
    ? list.filter((entry) => entry !== value)
    : [...list, value];
}

const styles = StyleSheet.create({
  chip: {
    ...layout.row,
    justifyContent: 'center',
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
  },
});
