import { subtotalOf } from '@tableside/core/money';
import { colors, radius, sizes, space, tones, widths } from '@tableside/design';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useTexts } from '../../../locales/texts';
import { countOf } from '../../../ordering/cart-lines';
import { lineProblem } from '../../../ordering/line-problem';
import { useOrdering } from '../../../ordering/ordering-context';
import { useCart } from '../../../ordering/use-cart';
import { useMoney } from '../../../services/formats';

export function CartBar() {
  const { t, lang } = useTexts();
  const { dishes, openCart } = useOrdering();
  const money = useMoney();
  const lines = useCart((cart) => cart.lines);
  if (lines.length === 0) return null;

  const changed = lines.some((line) =>
    lineProblem(line, dishes.get(line.dishId)),
  );
  return (
    <Touchable onPress={openCart} style={styles.bar}>
      {changed && (
        <TriangleAlert size={sizes.smallIcon} color={tones.warning.edge} />
      )}
      <View style={layout.fill}>
        <Text weight="semibold" color={colors.white}>
          {t('menu.viewCart')} · {countOf(lines).toLocaleString(lang)}
        </Text>
        {changed && (
          <Text variant="caption" role="alert" color={tones.warning.edge}>
            {t('menu.cartChanged')}
          </Text>
        )}
      </View>
      <Text weight="semibold" color={colors.white}>
        {money(subtotalOf(lines))}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...layout.row,
    width: '100%',
    maxWidth: widths.dialog,
    minHeight: sizes.mainAction,
    marginTop: space.xs,
    marginBottom: space.sm,
    paddingHorizontal: space.lg + space.xs,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.ink,
  },
});
