import { space } from '@tableside/design';
import { StyleSheet, View } from 'react-native';
import { Section } from '../Section';
import { StockLinksFields } from '../StockLinksFields';
import { BasicsSection } from './BasicsSection';
import { DetailsSection } from './DetailsSection';
import { DietSection } from './DietSection';
import { OptionsSection } from './OptionsSection';
import { PhotoSection } from './PhotoSection';
import { ServingSection } from './ServingSection';
import type { PhotoPicker } from './use-photo-picker';

/** Two columns at a desk, one on a phone. */
export function DishFields({
  dishId,
  picker,
}: {
  dishId: string;
  picker: PhotoPicker;
}) {
  return (
    <View style={styles.columns}>
      <View style={[styles.column, styles.main]}>
        <BasicsSection />
        <OptionsSection />
        <DetailsSection />
      </View>
      <View style={[styles.column, styles.side]}>
        <PhotoSection dishId={dishId} picker={picker} />
        <ServingSection />
        <DietSection />
        <Section title="Stock">
          <StockLinksFields />
        </Section>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: space.md,
  },
  column: { gap: space.md, flexShrink: 1, maxWidth: '100%' },
  main: { flexGrow: 3, flexBasis: 480 },
  side: { flexGrow: 2, flexBasis: 320 },
});
