import type { MenuDish } from '@tableside/core/api';
import { listFacts } from '@tableside/core/menu-wording';
import type { MoneyFormat } from '@tableside/core/money';
import { colors, menuSizes, radius, space } from '@tableside/design';
import { memo } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { DishPhoto } from '../../../components/DishPhoto';
import { layout } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useTexts } from '../../../locales/texts';
import { useOrdering } from '../../../ordering/ordering-context';
import { Facts } from '../dish/Facts';
import { DishAction } from './DishAction';

interface Props {
  dish: MenuDish;
  money: MoneyFormat;
  narrow: boolean;
}

/** A dish in the list. Without a photo it is a row of text. */
export const DishRow = memo(function DishRow({ dish, money, narrow }: Props) {
  const { t } = useTexts();
  const { openDish } = useOrdering();
  return (
    <View testID="dish-row" style={styles.row}>
      {dish.photoUrl && (
        <Photo dish={dish} style={narrow ? styles.small : styles.square} />
      )}
      <View style={layout.fill}>
        <Touchable onPress={() => openDish(dish.id)} style={styles.words}>
          <Text variant="name" numberOfLines={3}>
            {dish.name}
          </Text>
          {!!dish.description && (
            <Text variant="secondary" numberOfLines={dish.photoUrl ? 1 : 2}>
              {dish.description}
            </Text>
          )}
          <Facts facts={listFacts(dish, t)} />
        </Touchable>
        <View style={styles.foot}>
          <Text weight="bold">{money(dish.priceMinor)}</Text>
          <DishAction dish={dish} />
        </View>
      </View>
    </View>
  );
});

export const DishTile = memo(function DishTile({ dish, money }: Props) {
  const { t } = useTexts();
  const { openDish } = useOrdering();
  return (
    <View testID="dish-tile" style={styles.tile}>
      <Touchable onPress={() => openDish(dish.id)} style={styles.words}>
        <DishPhoto dish={dish} style={styles.wide} />
        <Text weight="semibold" numberOfLines={3}>
          {dish.name}
        </Text>
        <Facts facts={listFacts(dish, t)} />
      </Touchable>
      <View style={styles.foot}>
        <Text weight="bold">{money(dish.priceMinor)}</Text>
        <DishAction dish={dish} compact />
      </View>
    </View>
  );
});

/** Opens the dish for a finger; a keyboard and a screen reader use the name beside it. */
function Photo({
  dish,
  style,
}: {
  dish: MenuDish;
  style: StyleProp<ViewStyle>;
}) {
  const { openDish } = useOrdering();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => openDish(dish.id)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <DishPhoto dish={dish} style={style} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    gap: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  tile: { flex: 1, paddingVertical: space.sm },
  square: { width: menuSizes.rowPhoto, aspectRatio: 1 },
  small: { width: menuSizes.narrowRowPhoto, aspectRatio: 1 },
  wide: { aspectRatio: menuSizes.tilePhotoRatio, marginBottom: space.sm },
  pressed: { opacity: 0.7 },
  words: { flexGrow: 1, borderRadius: radius.row / 2 },
  foot: { ...layout.spread, flexWrap: 'wrap', gap: space.xs },
});
