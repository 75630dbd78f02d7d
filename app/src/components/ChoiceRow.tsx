import { colors, radius, sizes, space } from '@tableside/design';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  radio: [Circle, CircleDot],
  checkbox: [Square, SquareCheck],
} as const;

interface Props {
  kind: keyof typeof ICONS;
  label: string;
  detail?: string;
  checked: boolean;
  onPress: () => void;
  disabled?: boolean;
  trailing?: ReactNode;
}

export function ChoiceRow({
  kind,
  label,
  detail,
  checked,
  onPress,
  disabled,
  trailing,
}: Props) {
  const Icon = ICONS[kind][checked ? 1 : 0];
  return (
    <Touchable
      role={kind}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        size={sizes.icon}
        color={disabled ? colors.line : colors.green}
        fill={checked ? colors.brandTint : 'none'}
      />
      <View style={layout.fill}>
        <Text
          weight={checked ? 'semibold' : 'regular'}
          color={disabled ? colors.secondary : colors.ink}
        >
          {label}
        </Text>
        {!!detail && <Text variant="secondary">{detail}</Text>}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...layout.row,
    gap: space.md,
    minHeight: sizes.touch,
    paddingVertical: space.xs,
    borderRadius: radius.row,
  },
});
