import { LIMITS } from '@tableside/core/limits';
import { colors, radius, space } from '@tableside/design';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../locales/texts';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  /** What is counted, for the buttons' labels. */
  name: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  disabled?: boolean;
  moreRef?: Ref<View>;
}

export function Stepper({
  name,
  value,
  onChange,
  min = 0,
  disabled,
  moreRef,
}: Props) {
  const { t, lang } = useTexts();
  return (
    <View style={styles.pill}>
      <IconButton
        icon={Minus}
        label={t('common.fewer', { name })}
        disabled={disabled || value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text weight="semibold" centred aria-live="polite" style={styles.value}>
        {value.toLocaleString(lang)}
      </Text>
      <IconButton
        ref={moreRef}
        icon={Plus}
        label={t('common.more', { name })}
        disabled={disabled || value >= LIMITS.lineQty}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    // Drawn inside the buttons, so that the pill is as tall as the Add button that it replaces.
    boxShadow: `inset 0 0 0 1px ${colors.controlEdge}`,
  },
  value: { minWidth: space.lg },
});
