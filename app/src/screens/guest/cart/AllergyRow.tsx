import { ALLERGENS } from '@tableside/core/diet';
import { colors, radius, sizes, space } from '@tableside/design';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import WheatOff from 'lucide-react-native/icons/wheat-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { Chips } from '../../../components/Chip';
import { Dialog } from '../../../components/Dialog';
import { layout } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { useSurface } from '../../../components/Theme';
import { Touchable } from '../../../components/Touchable';
import { useTexts } from '../../../locales/texts';
import { useOrdering } from '../../../ordering/ordering-context';
import { carts } from '../../../store/carts';
import { useAllergies } from './use-allergies';

export function AllergyRow({ locked }: { locked: boolean }) {
  const { t } = useTexts();
  const { cartId } = useOrdering();
  const dispatch = useDispatch();
  const allergies = useAllergies();
  const [editing, setEditing] = useState(false);
  const Icon = allergies.length > 0 ? Pencil : Plus;
  const close = () => setEditing(false);

  return (
    <>
      <Touchable
        disabled={locked}
        onPress={() => setEditing(true)}
        style={[styles.row, { backgroundColor: useSurface().field }]}
      >
        <WheatOff size={sizes.icon} color={colors.deepGreen} />
        <View style={layout.fill}>
          <Text weight="semibold">{t('cart.allergies')}</Text>
          <Text variant="secondary" color={colors.secondaryOnPanel}>
            {allergies
              .map((allergen) => t(`allergen.${allergen}`))
              .join(' · ') || t('cart.noAllergies')}
          </Text>
        </View>
        <Icon size={sizes.smallIcon} color={colors.deepGreen} />
      </Touchable>
      {editing && (
        <Dialog
          title={t('cart.allergies')}
          onClose={close}
          actions={<Button label={t('common.done')} onPress={close} />}
        >
          <Text>{t('cart.allergiesHelp')}</Text>
          <Chips
            label={t('cart.allergies')}
            options={ALLERGENS.map((value) => ({
              value,
              label: t(`allergen.${value}`),
            }))}
            selected={allergies}
            onPress={(allergen) =>
              dispatch(
                carts.actions.allergySet({
                  cartId,
                  allergen,
                  on: !allergies.includes(allergen),
                }),
              )
            }
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    ...layout.row,
    gap: space.md,
    padding: space.md,
    borderRadius: radius.field,
  },
});
