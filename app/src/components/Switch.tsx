import { colors, radius, sizes, space } from '@tableside/design';
import { StyleSheet, View } from 'react-native';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** Writes the label beside the switch; otherwise only a screen reader gets it. */
  showLabel?: boolean;
  disabled?: boolean;
}

/** Paper's switch is a 20 px target on the web, so the track is drawn inside one that a thumb can hit. */
export function Switch({ label, value, onChange, showLabel, disabled }: Props) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.target, disabled && styles.disabled]}
    >
      {showLabel && <Text style={layout.shrink}>{label}</Text>}
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    ...layout.spread,
    minHeight: sizes.touch,
    borderRadius: radius.row,
  },
  disabled: { opacity: 0.45 },
  track: {
    width: sizes.touch,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.secondary,
    alignItems: 'flex-start',
  },
  trackOn: {
    backgroundColor: colors.green,
    borderColor: colors.green,
    alignItems: 'flex-end',
  },
  thumb: {
    width: space.lg,
    height: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.secondary,
  },
  thumbOn: { backgroundColor: colors.white },
});
