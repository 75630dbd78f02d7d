import { plainAmount } from '@tableside/core/money';
import { parseAmount } from '@tableside/core/typed-amount';
import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useRestaurant } from '../../services/reads';
import { Field, TextBox, type TextBoxProps } from '../Field';
import { Select, type SelectProps } from '../Select';
import { Switch } from '../Switch';

interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...box
}: Bound<Values, Output> & TextBoxProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextBox
      {...box}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

interface Amount {
  /** How many decimals may be typed. */
  digits?: number;
  /** The form holds minor units: "12,50" is 1250. */
  money?: boolean;
  /** Offers a keypad with a minus sign. */
  signed?: boolean;
}

/** A number as people type it. The form holds null while it is empty, and NaN while it is unreadable. */
export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  digits = 0,
  money,
  signed,
  ...box
}: Bound<Values, Output> & Amount & TextBoxProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [draft, setDraft] = useState<{
    text: string;
    value: number | null;
    problem?: string;
  }>();

  function type(text: string) {
    const read = parseAmount(text, digits);
    const unreadable = !read.ok && read.problem === 'empty' ? null : NaN;
    const next = read.ok ? read.minor / (money ? 1 : 10 ** digits) : unreadable;
    setDraft({
      text,
      value: next,
      problem: read.ok ? undefined : read.message,
    });
    onChange(next);
  }

  const typed = draft && Object.is(draft.value, value) ? draft : undefined;
  const stored = Number.isFinite(value)
    ? money
      ? plainAmount(value, digits)
      : String(value)
    : '';
  const problem = typed
    ? typed.problem
    : stored
      ? undefined
      : 'Enter an amount.';
  return (
    <TextBox
      inputMode={signed ? 'text' : digits > 0 ? 'decimal' : 'numeric'}
      {...box}
      ref={ref}
      value={typed?.text ?? stored}
      onChangeText={type}
      onBlur={onBlur}
      error={fieldState.error && (problem ?? fieldState.error.message)}
    />
  );
}

export function MoneyField<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & Pick<Amount, 'signed'> & TextBoxProps,
) {
  return (
    <NumberField
      {...props}
      money
      digits={useRestaurant().data?.currencyDigits}
    />
  );
}

export function SelectField<Values extends FieldValues, Output, T>({
  control,
  name,
  ...select
}: Bound<Values, Output> & Omit<SelectProps<T>, 'value' | 'onChange'>) {
  const { field, fieldState } = useController({ control, name });
  const error =
    fieldState.error &&
    (field.value ? fieldState.error.message : 'Choose one.');
  return (
    <Select
      {...select}
      value={field.value}
      onChange={field.onChange}
      error={error}
    />
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: Bound<Values, Output> & { label: string; hint?: string }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      label={label}
      hideLabel
      hint={hint}
      error={fieldState.error?.message}
    >
      <Switch
        label={label}
        showLabel
        value={!!field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
