import { colors, sizes, space } from '@tableside/design';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../../locales/texts';
import { Touchable } from '../../../components/Touchable';

const SCALE = [1, 2, 3, 4, 5];

function useStarsLabel(): (stars: number) => string {
  const { t } = useTexts();
  return (stars) => t('rating.stars', { stars, most: SCALE.length });
}

function OneStar({ lit, size }: { lit: boolean; size: number }) {
  return (
    <Star
      size={size}
      strokeWidth={1.5}
      color={lit ? colors.star : colors.controlEdge}
      fill={lit ? colors.star : 'none'}
    />
  );
}

export function Stars({ stars }: { stars: number }) {
  return (
    <View
      accessible
      role="img"
      aria-label={useStarsLabel()(stars)}
      style={styles.row}
    >
      {SCALE.map((step) => (
        <OneStar key={step} lit={step <= stars} size={sizes.smallIcon} />
      ))}
    </View>
  );
}

interface PickerProps {
  label: string;
  stars: number;
  onChange: (stars: number) => void;
}

export function StarPicker({ label, stars, onChange }: PickerProps) {
  const labelOf = useStarsLabel();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {SCALE.map((step) => (
        <Touchable
          key={step}
          role="radio"
          aria-label={labelOf(step)}
          aria-checked={step === stars}
          onPress={() => onChange(step)}
          style={styles.target}
        >
          <OneStar lit={step <= stars} size={space.xxl} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  target: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.touch,
  },
});
