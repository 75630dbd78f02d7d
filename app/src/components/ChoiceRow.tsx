import { colors, radius, sizes, space } from '@tableside/design';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  kind: 'radio' | 'checkbox';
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
  const color = disabled ? colors.line : colors.green;
  const ticked = checked && kind === 'checkbox';
  return (
    <Touchable
      role={kind}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      <View
        style={[
          styles.mark,
          styles[kind],
          { borderColor: color },
          ticked && { backgroundColor: color },
        ]}
      >
        {ticked && (
          <Check size={sizes.tinyIcon} color={colors.white} strokeWidth={3.5} />
        )}
        {checked && kind === 'radio' && (
          <View style={[styles.dot, { backgroundColor: color }]} />
        )}
      </View>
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
  mark: {
    width: sizes.smallIcon,
    height: sizes.smallIcon,
    margin: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
  },
  radio: { borderRadius: radius.pill },
  checkbox: { borderRadius: space.xs },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
});
