import { View } from 'react-native';
import { layout } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { useTexts } from '../../../locales/texts';
import { useMoney, usePercent } from '../../../services/formats';
import { useRestaurant } from '../../../services/reads';

/** The price of some lines, and whether tax is still to come. */
export function CartTotal({
  label,
  totalMinor,
}: {
  label?: string;
  totalMinor: number;
}) {
  const { t } = useTexts();
  const money = useMoney();
  const { taxPct = 0, pricesIncludeTax } = useRestaurant().data ?? {};
  const rate = usePercent()(taxPct);
  return (
    <View>
      <View style={layout.spread}>
        <Text variant="name">{label ?? t('common.total')}</Text>
        <Text variant="name" weight="bold" testID="total">
          {money(totalMinor)}
        </Text>
      </View>
      {taxPct > 0 && (
        <Text variant="secondary">
          {t(pricesIncludeTax ? 'cart.taxIncluded' : 'cart.taxAdded', { rate })}
        </Text>
      )}
    </View>
  );
}
