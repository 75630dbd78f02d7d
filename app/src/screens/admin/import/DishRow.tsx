import type { ImportedDish } from '@tableside/core/api';
import { colors, space, tones } from '@tableside/design';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { layout } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { useTexts } from '../../../locales/texts';
import { useMoney } from '../../../services/formats';
import { STATUSES } from './Outcome';

interface Props {
  dish: ImportedDish;
  /** False when every dish has the same one. */
  showStatus: boolean;
}

export function DishRow({ dish, showStatus }: Props) {
  const money = useMoney();
  const { t } = useTexts();
  const allergens = dish.allergens
    ?.map((allergen) => t(`allergen.${allergen}`))
    .join(', ');
  const facts = [
    allergens === undefined ? '' : `Allergens: ${allergens || 'none'}`,
    dish.dietTags.map((tag) => t(`diet.${tag}`)).join(' · '),
  ].filter(Boolean);

  return (
    <View testID="imported-dish" style={styles.row}>
      <View style={styles.top}>
        <View style={[layout.wrap, layout.fill]}>
          <Text weight="semibold" style={layout.shrink}>
            {dish.name}
          </Text>
          {showStatus && dish.status !== 'same' && (
            <Badge {...STATUSES[dish.status]} />
          )}
          {!dish.available && (
            <Badge tone="neutral" icon={EyeOff} label="Unavailable" />
          )}
        </View>
        <Text weight="semibold">{money(dish.priceMinor)}</Text>
      </View>
      {[dish.translations.join(' · '), dish.description]
        .filter(Boolean)
        .map((text, index) => (
          <Text key={index} variant="secondary" numberOfLines={2}>
            {text}
          </Text>
        ))}
      {facts.map((fact, index) => (
        <Text key={index} variant="secondary" color={colors.ink}>
          {fact}
        </Text>
      ))}
      {dish.optionGroups.map((group, index) => (
        <Choices
          key={index}
          group={group}
          baseMinor={
            group.pickOne && dish.optionGroups.length === 1
              ? dish.priceMinor
              : undefined
          }
        />
      ))}
      {dish.changes.map((change) => (
        <Text
          key={change}
          variant="secondary"
          weight="semibold"
          color={tones.preparing.text}
        >
          {change}
        </Text>
      ))}
    </View>
  );
}

interface ChoicesProps {
  group: ImportedDish['optionGroups'][number];
  /** Given for sizes, which show their whole price as the file does. */
  baseMinor: number | undefined;
}

function Choices({ group, baseMinor }: ChoicesProps) {
  const money = useMoney();
  const priceOf = (delta: number) =>
    baseMinor === undefined
      ? `${delta < 0 ? '' : '+'}${money(delta)}`
      : money(baseMinor + delta);
  return (
    <View style={styles.choices}>
      <Text variant="caption" weight="semibold">
        {group.name}
      </Text>
      {group.choices.map(({ name, priceDeltaMinor }, index) => (
        <View key={index} style={layout.spread}>
          <Text variant="secondary" color={colors.ink} style={layout.shrink}>
            {name}
          </Text>
          <Text variant="secondary" color={colors.ink}>
            {priceOf(priceDeltaMinor)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  choices: {
    marginTop: space.xs,
    paddingStart: space.md,
    borderStartWidth: 2,
    borderStartColor: colors.panel,
  },
  top: { ...layout.spread, alignItems: 'flex-start' },
});
