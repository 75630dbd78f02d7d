import { colors, radius, sizes, space } from '@tableside/design';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { layout } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { useSurface } from '../../../components/Theme';
import { Touchable } from '../../../components/Touchable';

interface Props {
  label: string;
  value: string;
  onPress: () => void;
}

/** Shows a setting, and opens the dialog that changes it. */
export function PickerPill({ label, value, onPress }: Props) {
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.pill, { backgroundColor: useSurface().chip }]}
    >
      <Text
        variant="secondary"
        weight="semibold"
        color={colors.ink}
        style={layout.shrink}
      >
        {value}
      </Text>
      <ChevronDown size={sizes.tinyIcon} color={colors.ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...layout.row,
    gap: space.xs,
    minHeight: sizes.touch,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
  },
});
