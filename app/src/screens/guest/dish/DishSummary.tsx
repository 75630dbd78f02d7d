import type { MenuDish } from '@tableside/core/api';
import { detailFacts, dietFacts } from '@tableside/core/menu-wording';
import { colors, radius, space, surfaces } from '@tableside/design';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { useTexts } from '../../../locales/texts';
import { Facts } from './Facts';

export function DishSummary({
  dish,
  price,
}: {
  dish: MenuDish;
  price: string;
}) {
  const { t } = useTexts();
  const figures = detailFacts(dish, t);
  return (
    <View style={layout.stack}>
      <View style={styles.words}>
        <View style={styles.title}>
          <Text variant="title" heading={1} style={layout.shrink}>
            {dish.name}
          </Text>
          <Text variant="name" weight="bold">
            {price}
          </Text>
        </View>
        {!!dish.description && (
          <Text variant="secondary">{dish.description}</Text>
        )}
        <Facts prominent facts={dietFacts(dish, t)} />
      </View>
      <Facts
        prominent
        facts={figures}
        style={[styles.figures, figures.length > 2 && styles.spread]}
      />
      {dish.ingredients.length > 0 && (
        <View>
          <Text variant="secondary" weight="bold" color={colors.ink}>
            {t('dish.ingredients')}
          </Text>
          <Text variant="secondary">
            {dish.ingredients.join(t('menu.listSeparator'))}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.xs },
  // A long name takes the whole width, with the price beneath it.
  title: {
    ...layout.spread,
    flexWrap: 'wrap',
    alignItems: 'baseline',
    rowGap: 0,
  },
  figures: {
    rowGap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + 2,
    borderRadius: radius.field,
    backgroundColor: surfaces.card.field,
  },
  spread: { justifyContent: 'space-between' },
});
