import { zodResolver } from '@hookform/resolvers/zod';
import { StockItem, StockItemInput } from '@tableside/core/api';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { NumberField, TextField } from '../../components/form/fields';
import { FormDialog } from '../../components/form/FormDialog';
import { hasCode } from '../../services/api-error';
import {
  useAddStockItem,
  useDeleteStockItem,
  useEditStockItem,
} from '../../services/inventory';

interface Props {
  /** The item as it was when the dialog opened; none adds one. */
  item?: StockItem;
  onClose: () => void;
}

export function StockItemDialog({ item, onClose }: Props) {
  const add = useAddStockItem();
  const edit = useEditStockItem();
  const remove = useDeleteStockItem();
  const [seenQty, setSeenQty] = useState(item?.qty);
  const [deleting, setDeleting] = useState(false);
  const form = useForm({
    resolver: zodResolver(StockItemInput),
    defaultValues: item ?? { name: '', unit: '', qty: 0, reorderLevel: 0 },
  });
  const { control } = form;

  async function save({ qty, ...details }: z.infer<typeof StockItemInput>) {
    if (!item) return add.mutateAsync({ body: { ...details, qty } });
    // An untouched quantity is no count, and must not undo what was served since.
    const untouched = qty === item.qty && seenQty === item.qty;
    const count = untouched ? {} : { qty, seenQty };
    try {
      return await edit.mutateAsync({
        params: { id: item.id },
        body: { ...details, ...count },
      });
    } catch (error) {
      if (hasCode(error, 'stock_changed'))
        setSeenQty(StockItem.parse(error.body.item).qty);
      throw error;
    }
  }

  return (
    <FormDialog
      title={item ? `Edit ${item.name}` : 'Add stock item'}
      form={form}
      onSave={save}
      onClose={onClose}
      actions={
        item && (
          <Button
            look="danger"
            label="Delete"
            onPress={() => setDeleting(true)}
          />
        )
      }
    >
      <TextField control={control} name="name" label="Name" />
      <TextField
        control={control}
        name="unit"
        label="Unit"
        hint="Such as kg, l or pieces."
        autoCapitalize="none"
      />
      <NumberField
        control={control}
        name="qty"
        label="In stock"
        hint={
          item && 'Change this to correct the count. A delivery is a purchase.'
        }
        digits={3}
        selectTextOnFocus
      />
      <NumberField
        control={control}
        name="reorderLevel"
        label="Reorder level"
        hint="At or below this, the item is marked low."
        digits={3}
        selectTextOnFocus
      />
      {item && deleting && (
        <ConfirmDialog
          title={`Delete ${item.name}?`}
          message="Its past purchases stay in the history."
          confirmLabel="Delete"
          destructive
          onConfirm={() =>
            remove.mutateAsync({ params: { id: item.id } }).then(onClose)
          }
          onClose={() => setDeleting(false)}
        />
      )}
    </FormDialog>
  );
}
