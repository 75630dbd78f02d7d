import type { Allergen } from '@tableside/core/diet';
import { checkChoices, chosenOf, unitPrice } from '@tableside/core/options';
import { colors, space } from '@tableside/design';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { DishPhoto } from '../../../components/DishPhoto';
import { layout } from '../../../components/layout';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { useTexts } from '../../../locales/texts';
import { useOrdering } from '../../../ordering/ordering-context';
import { useCartActions } from '../../../ordering/use-cart';
import { useMoney } from '../../../services/formats';
import { ProblemBadge } from './ProblemBadge';
import type { CheckedLine } from './use-checked-lines';

interface Props extends CheckedLine {
  allergies: Allergen[];
  locked: boolean;
}

export function CartLineRow({ allergies, ...checked }: Props) {
  const { line, dish, name, problem } = checked;
  const { t } = useTexts();
  const money = useMoney();
  const choices = dish ? chosenOf(dish, line.choiceIds) : [];
  const choiceNames =
    choices.length === line.choiceIds.length
      ? choices.map((choice) => choice.name)
      : line.choiceNames;
  const clashes = allergies.filter((allergen) =>
    [dish, ...choices].some((part) => part?.allergens?.includes(allergen)),
  );

  return (
    <View role="listitem" aria-label={name} style={styles.row}>
      {line.photoUrl && (
        <DishPhoto
          dish={{ id: line.dishId, photoUrl: dish?.photoUrl ?? line.photoUrl }}
          style={styles.photo}
        />
      )}
      <View style={styles.body}>
        <View style={styles.heading}>
          <Text variant="name" style={layout.fill}>
            {name}
          </Text>
          <Text weight="bold" style={problem && styles.struck}>
            {money(line.qty * line.unitPriceMinor)}
          </Text>
        </View>
        {choiceNames.length > 0 && (
          <Text variant="secondary">{choiceNames.join(' · ')}</Text>
        )}
        {line.note !== '' && <Text variant="secondary">“{line.note}”</Text>}
        {clashes.length > 0 && (
          <View style={layout.wrap}>
            {clashes.map((allergen) => (
              <Badge
                key={allergen}
                tone="warning"
                icon={TriangleAlert}
                label={t('cart.contains', {
                  allergen: t(`allergen.${allergen}`),
                })}
              />
            ))}
          </View>
        )}
        <LineControls {...checked} />
      </View>
    </View>
  );
}

function LineControls({
  line,
  dish,
  name,
  problem,
  locked,
}: CheckedLine & { locked: boolean }) {
  const { t } = useTexts();
  const money = useMoney();
  const { openDish } = useOrdering();
  const { put, setQty } = useCartActions();
  const listed = dish?.spokenFor ? undefined : dish;
  const action = (label: string, onPress: () => void) => (
    <Button
      look="plain"
      label={label}
      aria-label={`${label}: ${name}`}
      disabled={locked}
      onPress={onPress}
    />
  );

  function wayBack() {
    if (!listed) return null;
    if (!problem || checkChoices(listed, line.choiceIds))
      return action(t('cart.edit'), () => openDish(line.dishId, line.id));
    const price = money(line.qty * unitPrice(listed, line.choiceIds));
    const label =
      problem === 'priceChanged'
        ? t('cart.acceptPrice', { price })
        : t('cart.putBack');
    return action(label, () => put(listed, line, line.id));
  }

  return (
    <View style={styles.controls}>
      {problem && <ProblemBadge dishId={line.dishId} problem={problem} />}
      {(!problem || (problem === 'outOfStock' && line.qty > 1)) && (
        <Stepper
          name={name}
          value={line.qty}
          disabled={locked}
          onChange={(qty) => setQty(line.id, qty)}
        />
      )}
      <View style={styles.actions}>
        {wayBack()}
        {problem && action(t('cart.remove'), () => setQty(line.id, 0))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  photo: { width: 72, height: 72 },
  body: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  struck: { color: colors.secondary, textDecorationLine: 'line-through' },
  controls: { ...layout.wrap, gap: space.xs, marginTop: 2 },
  // The margin lines the last word up with the price above it.
  actions: {
    ...layout.wrap,
    gap: 0,
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'flex-end',
    marginEnd: -space.sm,
  },
});
