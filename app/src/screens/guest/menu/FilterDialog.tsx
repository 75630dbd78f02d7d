import type { MenuCategory } from '@tableside/core/api';
import { ALLERGENS, DIET_TAGS } from '@tableside/core/diet';
import { Button } from '../../../components/Button';
import { Chips, toggled } from '../../../components/Chip';
import { Dialog } from '../../../components/Dialog';
import { Text } from '../../../components/Text';
import { useTexts } from '../../../locales/texts';
import { usePreference } from '../../../store/hooks';

interface Props {
  matching: readonly MenuCategory[];
  onClose: () => void;
}

export function FilterDialog({ matching, onClose }: Props) {
  const { t } = useTexts();
  const [diets, setDiets] = usePreference('diets');
  const [avoided, setAvoided] = usePreference('avoidedAllergens');
  const count = matching.reduce((sum, { dishes }) => sum + dishes.length, 0);
  return (
    <Dialog
      title={t('filter.title')}
      onClose={onClose}
      actions={
        <>
          <Button
            look="plain"
            label={t('filter.clear')}
            onPress={() => {
              setDiets([]);
              setAvoided([]);
            }}
          />
          <Button label={t('filter.show', { count })} onPress={onClose} />
        </>
      }
    >
      <Text weight="semibold" heading={3}>
        {t('filter.diet')}
      </Text>
      <Chips
        label={t('filter.diet')}
        options={DIET_TAGS.map((value) => ({
          value,
          label: t(`diet.${value}`),
        }))}
        selected={diets}
        onPress={(diet) => setDiets(toggled(diets, diet))}
      />
      <Text weight="semibold" heading={3}>
        {t('filter.leaveOut')}
      </Text>
      <Chips
        label={t('filter.leaveOut')}
        options={ALLERGENS.map((value) => ({
          value,
          label: t(`allergen.${value}`),
        }))}
        selected={avoided}
        onPress={(allergen) => setAvoided(toggled(avoided, allergen))}
      />
      <Text variant="secondary">{t('filter.undeclared')}</Text>
    </Dialog>
  );
}
