import { useWatch } from 'react-hook-form';
import type { TextBoxProps } from '../../../../components/Field';
import { TextField } from '../../../../components/form/fields';
import { writingIn } from '../writing-direction';
import { useDishForm } from './dish-form-context';

interface Props extends TextBoxProps {
  name:
    | 'names'
    | 'descriptions'
    | 'ingredients'
    | `optionGroups.${number}.names`
    | `optionGroups.${number}.choices.${number}.names`;
}

/** A text in the language that the form is showing. While it is empty, it shows what guests fall back to. */
export function TranslatedField({ name, label, placeholder, ...box }: Props) {
  const { control, menu, lang } = useDishForm();
  const { defaultLang } = menu.restaurant;
  const source = useWatch({ control, name: `${name}.${defaultLang}` });
  const translating = lang !== defaultLang;
  const language = menu.languages.find(({ code }) => code === lang);
  return (
    <TextField
      {...box}
      key={lang}
      control={control}
      name={`${name}.${lang}`}
      label={translating ? `${label} in ${language?.name ?? lang}` : label}
      placeholder={translating ? source : placeholder}
      inputStyle={writingIn(lang)}
    />
  );
}
