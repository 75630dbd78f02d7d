import { zodResolver } from '@hookform/resolvers/zod';
import {
  CategoryInput,
  distinct,
  requiredText,
  type Category,
} from '@tableside/core/api';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Chips } from '../../../../components/Chip';
import { TextField } from '../../../../components/form/fields';
import { FormDialog } from '../../../../components/form/FormDialog';
import { Text } from '../../../../components/Text';
import {
  useAddCategory,
  useCopyCategory,
  useEditCategory,
  type EditableMenu,
} from '../../../../services/menu-editor';
import { useGuardedEdit } from '../edit-conflicts';

const TypedCategory = z.object({
  name: requiredText(),
  station: CategoryInput.shape.station,
});

interface Props {
  menu: EditableMenu;
  /** The category to edit, as it was when it was picked. */
  category?: Category;
  copyOf?: Category;
  onClose: () => void;
}

export function CategoryDialog({ menu, category, copyOf, onClose }: Props) {
  const lang = menu.restaurant.defaultLang;
  const openedName = category?.names[lang] ?? '';
  const form = useForm({
    resolver: zodResolver(TypedCategory),
    defaultValues: {
      name: copyOf ? `${copyOf.names[lang]} (copy)` : openedName,
      station: (category ?? copyOf)?.station ?? '',
    },
  });
  const { control } = form;
  const station = useWatch({ control, name: 'station' });
  const stations = distinct(
    menu.categories.flatMap((one) => one.station ?? []),
  );
  const add = useAddCategory();
  const copy = useCopyCategory();
  const edit = useEditCategory();
  const guarded = useGuardedEdit('this category');

  function save({ name, station }: z.output<typeof TypedCategory>) {
    // Translations are not edited here, so the latest ones are kept.
    const latest = menu.categories.find(({ id }) => id === category?.id)?.names;
    const body = { names: { ...latest, [lang]: name }, station };
    if (copyOf) return copy.mutateAsync({ params: { id: copyOf.id }, body });
    if (!category) return add.mutateAsync({ body });
    return guarded(
      { names: { ...latest, [lang]: openedName }, station: category.station },
      (was) =>
        edit.mutateAsync({
          params: { id: category.id },
          body: { ...body, was },
        }),
    );
  }

  return (
    <FormDialog
      title={category ? 'Edit category' : 'New category'}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      {copyOf && (
        <Text>Every dish in {copyOf.names[lang]} is copied into it.</Text>
      )}
      <TextField
        control={control}
        name="name"
        label="Category name"
        autoFocus
      />
      <TextField
        control={control}
        name="station"
        label="Kitchen station"
        placeholder="Such as Grill or Bar"
        hint="Optional. A kitchen screen can show one station’s orders alone."
      />
      {stations.length > 0 && (
        <Chips
          label="Stations in use"
          options={stations.map((name) => ({ value: name, label: name }))}
          selected={station ?? ''}
          onPress={(name) =>
            form.setValue('station', name === station ? '' : name, {
              shouldDirty: true,
            })
          }
        />
      )}
    </FormDialog>
  );
}
