import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { Chips, toggled, type Option } from '../../../components/Chip';
import { Field, type FieldProps } from '../../../components/Field';

interface Props<Values extends FieldValues, Output, T> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  options: readonly Option<T>[];
}

/** Any number of the options. */
export function ChipsField<Values extends FieldValues, Output, T>({
  control,
  name,
  options,
  ...field
}: Props<Values, Output, T>) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field {...field} error={fieldState.error?.message}>
      <Chips<T>
        label={field.label}
        options={options}
        selected={value}
        onPress={(option) => onChange(toggled<T>(value, option))}
      />
    </Field>
  );
}
