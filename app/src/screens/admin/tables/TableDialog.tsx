import { zodResolver } from '@hookform/resolvers/zod';
import { TableInput, type Table } from '@tableside/core/api';
import { tableName } from '@tableside/core/table-name';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { NumberField, TextField } from '../../../components/form/fields';
import { FormDialog } from '../../../components/form/FormDialog';
import {
  useAddTable,
  useDeleteTable,
  useEditTable,
} from '../../../services/tables';

export function TableDialog({
  table,
  onClose,
}: {
  table?: Table;
  onClose: () => void;
}) {
  const [add, edit, remove] = [useAddTable(), useEditTable(), useDeleteTable()];
  const [deleting, setDeleting] = useState(false);
  const form = useForm({
    resolver: zodResolver(TableInput),
    defaultValues: { label: table?.label ?? '', seats: table?.seats ?? 4 },
  });

  return (
    <FormDialog
      title={table ? `Edit ${tableName(table.label)}` : 'Add table'}
      form={form}
      onSave={(body) =>
        table
          ? edit.mutateAsync({ params: table, body })
          : add.mutateAsync({ body })
      }
      onClose={onClose}
      actions={
        table && (
          <Button
            look="danger"
            label="Delete"
            onPress={() => setDeleting(true)}
          />
        )
      }
    >
      <TextField
        control={form.control}
        name="label"
        label="Label"
        hint="A number, or a name such as Terrace 2."
      />
      <NumberField control={form.control} name="seats" label="Seats" />
      {table && deleting && (
        <ConfirmDialog
          destructive
          title={`Delete ${tableName(table.label)}?`}
          message="Its printed QR code stops working. Past orders and bills stay."
          confirmLabel="Delete table"
          onConfirm={() => remove.mutateAsync({ params: table })}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormDialog>
  );
}
