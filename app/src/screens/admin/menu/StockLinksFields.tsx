import type { Dish } from '@tableside/core/api';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { NumberField } from '../../../components/form/fields';
import { IconButton } from '../../../components/IconButton';
import { layout } from '../../../components/layout';
import { PickDialog } from '../../../components/Select';
import { QueryState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useStockItems } from '../../../services/reads';
import { formLayout } from './form-layout';

/** Edits the `stockLinks` of the form that a `FormProvider` above it holds. */
export function StockLinksFields() {
  const { control } = useFormContext<Pick<Dish, 'stockLinks'>>();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'stockLinks',
  });
  const [picking, setPicking] = useState(false);

  return (
    <QueryState query={useStockItems()}>
      {(items) => (
        <>
          <Text variant="secondary">
            {items.length > 0
              ? 'Serving the dish uses these up, and it leaves the menu when one runs out.'
              : 'Add stock items in Inventory, then link them here to take the dish off the menu when one runs out.'}
          </Text>
          {fields.map((link, index) => {
            const { name = 'Deleted item', unit = '' } =
              items.find(({ id }) => id === link.stockItemId) ?? {};
            return (
              <View key={link.id} style={formLayout.line}>
                <NumberField
                  control={control}
                  name={`stockLinks.${index}.qtyPerServing`}
                  label={`${name}, ${unit} per serving`}
                  digits={3}
                  style={layout.fill}
                />
                <IconButton
                  icon={Trash}
                  label={`Unlink ${name}`}
                  onPress={() => remove(index)}
                  style={formLayout.besideField}
                />
              </View>
            );
          })}
          {items.length > 0 && (
            <Button
              look="outlined"
              icon={Plus}
              label="Link a stock item"
              onPress={() => setPicking(true)}
              style={formLayout.hug}
            />
          )}
          {picking && (
            <PickDialog
              title="Stock item"
              options={items
                .filter(
                  ({ id }) => !fields.some((link) => link.stockItemId === id),
                )
                .map(({ id, name }) => ({ value: id, label: name }))}
              value={undefined}
              onChange={(stockItemId) =>
                append(
                  { stockItemId, qtyPerServing: 1 },
                  { shouldFocus: false },
                )
              }
              onClose={() => setPicking(false)}
            />
          )}
        </>
      )}
    </QueryState>
  );
}
