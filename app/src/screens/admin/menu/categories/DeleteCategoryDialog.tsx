import type { Category } from '@tableside/core/api';
import { useForm } from 'react-hook-form';
import { ConfirmDialog } from '../../../../components/ConfirmDialog';
import { SelectField } from '../../../../components/form/fields';
import { FormDialog } from '../../../../components/form/FormDialog';
import { Text } from '../../../../components/Text';
import { useNameIn } from '../../../../services/formats';
import {
  useDeleteCategory,
  type EditableMenu,
} from '../../../../services/menu-editor';
import { dishCount } from '../../../counted';

const DELETE_DISHES = 'delete';

interface Props {
  menu: EditableMenu;
  category: Category;
  onClose: () => void;
}

export function DeleteCategoryDialog({ menu, category, onClose }: Props) {
  const nameOf = useNameIn(null);
  const remove = useDeleteCategory();
  const params = { id: category.id };
  const count = menu.dishes.filter(
    ({ categoryId }) => categoryId === category.id,
  ).length;
  const others = menu.categories.filter(({ id }) => id !== category.id);
  const form = useForm({
    defaultValues: { fate: others[0]?.id ?? DELETE_DISHES },
  });
  const title = `Delete ${nameOf(category.names)}?`;

  if (count === 0)
    return (
      <ConfirmDialog
        title={title}
        message="It holds no dishes."
        confirmLabel="Delete category"
        destructive
        onConfirm={() => remove.mutateAsync({ params })}
        onClose={onClose}
      />
    );
  return (
    <FormDialog
      title={title}
      form={form}
      saveLabel="Delete category"
      onSave={({ fate }) =>
        remove.mutateAsync({
          params,
          query:
            fate === DELETE_DISHES
              ? { deleteDishes: 'true' }
              : { moveTo: fate },
        })
      }
      onClose={onClose}
    >
      <Text>It holds {dishCount(count)}. This cannot be undone.</Text>
      <SelectField
        control={form.control}
        name="fate"
        label="Its dishes"
        options={[
          { value: DELETE_DISHES, label: 'Delete them too' },
          ...others.map(({ id, names }) => ({
            value: id,
            label: `Move to ${nameOf(names)}`,
          })),
        ]}
      />
    </FormDialog>
  );
}
