import { colors, radius, sizes, space } from '@tableside/design';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  filled: { fill: colors.brand, edge: colors.brand, text: colors.ink },
  outlined: { fill: 'transparent', edge: colors.controlEdge, text: colors.ink },
  plain: { fill: 'transparent', edge: 'transparent', text: colors.green },
  dark: { fill: colors.ink, edge: colors.ink, text: colors.white },
  call: { fill: colors.callDeep, edge: colors.callDeep, text: colors.white },
  danger: { fill: 'transparent', edge: colors.error, text: colors.error },
};

const HEIGHTS = {
  normal: sizes.touch,
  kitchen: sizes.kitchenTouch,
  large: sizes.mainAction,
};

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  look?: keyof typeof LOOKS;
  size?: keyof typeof HEIGHTS;
  icon?: LucideIcon;
  /** Shows progress and ignores presses, without losing the keyboard's focus. */
  busy?: boolean;
}

export function Button({
  label,
  look = 'filled',
  size = 'normal',
  icon: Icon,
  busy = false,
  onPress,
  style,
  ...rest
}: Props) {
  const { fill, edge, text } = LOOKS[look];
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      onPress={() => busy || onPress()}
      style={[
        styles.pill,
        { backgroundColor: fill, borderColor: edge, minHeight: HEIGHTS[size] },
        look === 'plain' && styles.plain,
        rest.disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <View aria-hidden>
          <ActivityIndicator size={sizes.smallIcon} color={text} />
        </View>
      ) : (
        Icon && <Icon size={sizes.smallIcon} color={text} />
      )}
      <Text weight="semibold" color={text} centred style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...layout.row,
    justifyContent: 'center',
    minWidth: sizes.touch,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  plain: { paddingHorizontal: space.sm },
  disabled: { opacity: 0.45 },
});
