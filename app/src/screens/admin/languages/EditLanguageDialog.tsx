import { zodResolver } from '@hookform/resolvers/zod';
import { LanguageInput, type Language } from '@tableside/core/api';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { TextField } from '../../../components/form/fields';
import { FormDialog } from '../../../components/form/FormDialog';
import { layout } from '../../../components/layout';
import {
  useDeleteLanguage,
  useEditLanguage,
  useMakeDefaultLanguage,
} from '../../../services/menu-editor';

const resolver = zodResolver(LanguageInput.pick({ name: true }));

interface Props {
  language: Language;
  isDefault: boolean;
  onClose: () => void;
}

export function EditLanguageDialog({
  language: { code, name },
  isDefault,
  onClose,
}: Props) {
  const form = useForm({ resolver, defaultValues: { name } });
  const edit = useEditLanguage();
  const makeDefault = useMakeDefaultLanguage();
  const remove = useDeleteLanguage();
  const [asking, setAsking] = useState<'default' | 'delete'>();
  const params = { code };
  const { isDirty } = form.formState;

  return (
    <FormDialog
      title={`Edit ${name}`}
      form={form}
      onSave={(body) => edit.mutateAsync({ params, body })}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        hint={`Its code is ${code}.`}
      />
      {!isDefault && (
        <View style={layout.wrap}>
          <Button
            look="outlined"
            icon={Star}
            label="Make default"
            onPress={() => setAsking('default')}
          />
          <Button
            look="danger"
            icon={Trash}
            label="Delete"
            onPress={() => setAsking('delete')}
          />
        </View>
      )}
      {asking === 'default' && (
        <ConfirmDialog
          title={`Make ${name} the default?`}
          message={`Staff will read dishes in ${name}, and other languages will fall back to it. Any menu text that it lacks is copied from the present default and no longer counts as missing, so translate first.`}
          confirmLabel="Make it the default"
          onConfirm={() =>
            makeDefault.mutateAsync({ params }).then(() => isDirty || onClose())
          }
          onClose={() => setAsking(undefined)}
        />
      )}
      {asking === 'delete' && (
        <ConfirmDialog
          title={`Delete ${name}?`}
          message="All its translations are deleted for good. To keep them and hide the language from guests, switch it off."
          confirmLabel="Delete language"
          destructive
          onConfirm={() => remove.mutateAsync({ params }).then(onClose)}
          onClose={() => setAsking(undefined)}
        />
      )}
    </FormDialog>
  );
}
