import type { MenuDish } from '@tableside/core/api';
import { space } from '@tableside/design';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { layout } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { useTexts } from '../../../locales/texts';
import { usePreference } from '../../../store/hooks';
import { allergensWith } from './selection';

interface Props {
  dish: MenuDish;
  choiceIds: readonly string[];
}

/** The allergens of the dish as it is now chosen. "None" is said only when every part has declared. */
export function AllergenList({ dish, choiceIds }: Props) {
  const { t } = useTexts();
  const [avoided] = usePreference('avoidedAllergens');
  const { allergens, undeclaredChoices } = allergensWith(dish, choiceIds);
  const listed = (names: string[]) => ({
    names: names.join(t('menu.listSeparator')),
  });
  const unknown =
    dish.allergens === null
      ? t('dish.undeclared')
      : undeclaredChoices.length > 0 &&
        t(
          'dish.choiceUndeclared',
          listed(undeclaredChoices.map(({ name }) => name)),
        );
  const clashes = allergens
    .filter((name) => avoided.includes(name))
    .map((name) => t(`allergen.${name}`));

  return (
    <View style={styles.list}>
      <View
        role="group"
        aria-label={t('dish.allergens')}
        aria-live="polite"
        style={layout.wrap}
      >
        {allergens.map((name) => (
          <Badge
            key={name}
            tone="warning"
            icon={TriangleAlert}
            label={t(`allergen.${name}`)}
          />
        ))}
        {unknown && <Badge tone="neutral" icon={Info} label={unknown} />}
        {!unknown && allergens.length === 0 && (
          <Badge tone="new" icon={Check} label={t('dish.noAllergens')} />
        )}
      </View>
      {clashes.length > 0 && (
        <Notice kind="error" title={t('dish.avoided', listed(clashes))} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
