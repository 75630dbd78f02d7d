import { subtotalOf } from '@tableside/core/money';
import { colors, radius, sizes, space, tones, widths } from '@tableside/design';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useTexts } from '../../../locales/texts';
import { countOf } from '../../../ordering/cart-lines';
import { useOrdering } from '../../../ordering/ordering-context';
import { useMoney } from '../../../services/formats';
import { orderableOf, useCheckedLines } from '../cart/use-checked-lines';

export function CartBar() {
  const { t, lang } = useTexts();
  const { openCart } = useOrdering();
  const money = useMoney();
  const checked = useCheckedLines();
  if (checked.length === 0) return null;

  const orderable = orderableOf(checked);
  const changed = orderable.length < checked.length;
  return (
    <Touchable onPress={openCart} style={styles.bar}>
      {changed && (
        <TriangleAlert size={sizes.smallIcon} color={tones.warning.edge} />
      )}
      <View style={layout.fill}>
        <Text weight="semibold" color={colors.white}>
          {t('menu.viewCart')} ·{' '}
          {countOf(checked.map(({ line }) => line)).toLocaleString(lang)}
        </Text>
        {changed && (
          <Text variant="caption" role="alert" color={tones.warning.edge}>
            {t('menu.cartChanged')}
          </Text>
        )}
      </View>
      <Text weight="semibold" color={colors.white}>
        {money(subtotalOf(orderable))}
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
