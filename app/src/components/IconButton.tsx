import { colors, radius, sizes } from '@tableside/design';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  color?: string;
  fill?: string;
  iconSize?: number;
}

export function IconButton({
  icon: Icon,
  label,
  color = colors.ink,
  fill,
  iconSize = sizes.smallIcon,
  style,
  ...rest
}: Props) {
  return (
    <Touchable
      aria-label={label}
      {...rest}
      style={[
        styles.round,
        { backgroundColor: fill },
        rest.disabled && styles.disabled,
        style,
      ]}
    >
      <Icon size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  round: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disabled: { opacity: 0.35 },
});
