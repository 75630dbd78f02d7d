import { zodResolver } from '@hookform/resolvers/zod';
import { LanguageInput, type Language } from '@tableside/core/api';
import { useForm, useWatch } from 'react-hook-form';
import { TextField } from '../../../components/form/fields';
import { FormDialog } from '../../../components/form/FormDialog';
import { Select } from '../../../components/Select';
import { useAddLanguage } from '../../../services/menu-editor';
import { COMMON_LANGUAGES } from './common-languages';

interface Props {
  languages: Language[];
  onClose: () => void;
}

export function AddLanguageDialog({ languages, onClose }: Props) {
  const add = useAddLanguage();
  const form = useForm({
    resolver: zodResolver(LanguageInput),
    defaultValues: { code: '', name: '' },
  });
  const { control } = form;
  const suggested = COMMON_LANGUAGES.filter(
    ({ value }) => !languages.some(({ code }) => code === value),
  );

  function suggest(code: string) {
    const name = suggested.find(({ value }) => value === code)?.name;
    form.reset({ code, name }, { keepDefaultValues: true });
  }

  return (
    <FormDialog
      title="Add a language"
      form={form}
      saveLabel="Add"
      onSave={(body) => add.mutateAsync({ body })}
      onClose={onClose}
    >
      <Select<string>
        label="Common languages"
        placeholder="Pick one, or type below"
        options={suggested}
        value={useWatch({ control, name: 'code' })}
        onChange={suggest}
      />
      <TextField
        control={control}
        name="code"
        label="Code"
        hint="Such as it or pt-BR."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="name"
        label="Name"
        hint="As its speakers write it: guests pick it by this name."
      />
    </FormDialog>
  );
}
