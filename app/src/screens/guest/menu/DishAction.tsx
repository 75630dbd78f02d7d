import type { MenuDish } from '@tableside/core/api';
import { needsChoice } from '@tableside/core/menu-wording';
import { colors, sizes, space } from '@tableside/design';
import Ban from 'lucide-react-native/icons/ban';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, CountBadge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Stepper } from '../../../components/Stepper';
import { useTexts } from '../../../locales/texts';
import { countOf } from '../../../ordering/cart-lines';
import { useOrdering } from '../../../ordering/ordering-context';
import { useCart, useCartActions } from '../../../ordering/use-cart';

interface Props {
  dish: MenuDish;
  /** A round plus instead of a pill. */
  compact?: boolean;
}

/** Adds a dish that needs no choice and then counts it in place; opens any other. */
export function DishAction({ dish, compact }: Props) {
  const { t } = useTexts();
  const { openDish } = useOrdering();
  const { put, setQty } = useCartActions();
  const inCart = useCart(({ lines }) =>
    countOf(lines.filter((line) => line.dishId === dish.id)),
  );
  const plainLine = useCart(({ lines }) =>
    lines.find(
      (line) =>
        line.dishId === dish.id && line.choiceIds.length === 0 && !line.note,
    ),
  );
  const { name } = dish;
  const choosing = needsChoice(dish);

  // Add and the stepper replace each other, which would drop a keyboard's place in the list.
  const adder = useRef<View>(null);
  const pressedHere = useRef(false);
  const counting = plainLine !== undefined;
  useEffect(() => {
    if (pressedHere.current) adder.current?.focus();
    pressedHere.current = false;
  }, [counting]);

  if (dish.spokenFor)
    return (
      <View style={styles.soldOut}>
        <Badge tone="neutral" icon={Ban} label={t('menu.soldOut')} />
      </View>
    );
  if (plainLine && !choosing)
    return (
      <View>
        <Stepper
          name={name}
          value={plainLine.qty}
          moreRef={adder}
          onChange={(qty) => {
            pressedHere.current = qty === 0;
            void setQty(plainLine.id, qty);
          }}
        />
      </View>
    );

  const label = t(choosing ? 'menu.chooseDish' : 'menu.addDish', { name });
  function press() {
    if (choosing) return openDish(dish.id);
    pressedHere.current = true;
    void put(dish);
  }
  return (
    <View>
      {compact ? (
        <IconButton
          ref={adder}
          icon={Plus}
          label={label}
          fill={colors.brand}
          onPress={press}
        />
      ) : (
        <Button
          ref={adder}
          label={t(choosing ? 'menu.choose' : 'menu.add')}
          aria-label={label}
          onPress={press}
        />
      )}
      <CountBadge count={inCart} style={styles.count} />
    </View>
  );
}

const styles = StyleSheet.create({
  soldOut: { minHeight: sizes.touch, justifyContent: 'center' },
  count: { top: -space.xs, end: -space.xs },
});
