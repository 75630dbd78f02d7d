import { zodResolver } from '@hookform/resolvers/zod';
import { nanoid } from '@reduxjs/toolkit';
import {
  MOST_PURCHASE_LINES,
  PurchaseInput,
  type StockItem,
} from '@tableside/core/api';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import {
  MoneyField,
  NumberField,
  SelectField,
  TextField,
} from '../../components/form/fields';
import { FormDialog } from '../../components/form/FormDialog';
import { layout } from '../../components/layout';
import { showToast } from '../../components/Toast';
import { hasCode } from '../../services/api-error';
import { useRecordPurchase } from '../../services/inventory';

const PurchaseForm = PurchaseInput.extend({
  date: z
    .string()
    .transform((typed) => typed.trim() || undefined)
    .pipe(PurchaseInput.shape.date),
});

const BLANK_LINE = { stockItemId: '', qty: NaN, costMinor: NaN };

export function PurchaseDialog({
  items,
  onClose,
}: {
  items: StockItem[];
  onClose: () => void;
}) {
  const record = useRecordPurchase();
  // One key for the dialog: however often Save is tried, stock is added once.
  const [key] = useState(() => nanoid());
  const form = useForm({
    resolver: zodResolver(PurchaseForm),
    defaultValues: { supplier: '', date: '', lines: [BLANK_LINE] },
  });
  const { control } = form;
  const lines = useFieldArray({ control, name: 'lines' });
  const options = items.map(({ id, name, unit }) => ({
    value: id,
    label: `${name} (${unit})`,
  }));

  async function save(body: PurchaseInput) {
    try {
      await record.mutateAsync({ body, key });
      showToast('Added to stock');
    } catch (error) {
      if (!hasCode(error, 'key_reused')) throw error;
      showToast(
        'Your first try was saved, without your later changes.',
        'error',
      );
    }
  }

  return (
    <FormDialog
      title="Record purchase"
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <TextField control={control} name="supplier" label="Supplier" />
      <TextField
        control={control}
        name="date"
        label="Date"
        placeholder="Today"
        hint="For another day, write it as 2027-01-31."
      />
      {lines.fields.map(({ id }, index) => (
        <Card key={id} role="group" aria-label={`Line ${index + 1}`}>
          <SelectField
            control={control}
            name={`lines.${index}.stockItemId`}
            label="Item"
            options={options}
          />
          <View style={[layout.row, { alignItems: 'flex-start' }]}>
            <NumberField
              control={control}
              name={`lines.${index}.qty`}
              label="Quantity"
              digits={3}
              style={layout.fill}
            />
            <MoneyField
              control={control}
              name={`lines.${index}.costMinor`}
              label="Total cost"
              style={layout.fill}
            />
          </View>
          {lines.fields.length > 1 && (
            <Button
              look="plain"
              label="Remove line"
              onPress={() => lines.remove(index)}
            />
          )}
        </Card>
      ))}
      <Button
        look="outlined"
        icon={Plus}
        label="Add line"
        disabled={lines.fields.length >= MOST_PURCHASE_LINES}
        onPress={() => lines.append(BLANK_LINE, { shouldFocus: false })}
      />
    </FormDialog>
  );
}
