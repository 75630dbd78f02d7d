import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { MoneyField, TextField } from '../../../../components/form/fields';
import { Select } from '../../../../components/Select';
import { useNameIn } from '../../../../services/formats';
import { formLayout } from '../form-layout';
import { Section } from '../Section';
import { NEW_CATEGORY } from './dish-draft';
import { useDishForm } from './dish-form-context';
import { TranslatedField } from './TranslatedField';

export function BasicsSection() {
  const { control, menu } = useDishForm();
  const nameOf = useNameIn(null);
  const { field, fieldState } = useController({ control, name: 'categoryId' });
  const isNew = field.value === NEW_CATEGORY;
  const firstCategory = isNew && menu.categories.length === 0;

  const newCategory = (
    <TextField
      control={control}
      name="newCategory"
      label={firstCategory ? 'Category' : 'Name of the new category'}
      placeholder="Such as Mains or Drinks"
      style={firstCategory && formLayout.wideField}
    />
  );
  return (
    <Section title="Basics">
      <TranslatedField name="names" label="Name" />
      <View style={formLayout.line}>
        <MoneyField
          control={control}
          name="priceMinor"
          label={`Price (${menu.restaurant.currency})`}
          style={formLayout.narrowField}
        />
        {firstCategory ? (
          newCategory
        ) : (
          <Select
            label="Category"
            options={[
              { value: NEW_CATEGORY, label: 'New category…' },
              ...menu.categories.map(({ id, names }) => ({
                value: id,
                label: nameOf(names),
              })),
            ]}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            style={formLayout.wideField}
          />
        )}
      </View>
      {isNew && !firstCategory && newCategory}
      <TranslatedField name="descriptions" label="Description" multiline />
    </Section>
  );
}
