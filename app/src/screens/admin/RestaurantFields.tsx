import type { Sent } from '@tableside/core/api';
import { CURRENCIES } from '@tableside/core/currency';
import { useFormContext } from 'react-hook-form';
import {
  NumberField,
  SelectField,
  SwitchField,
  TextField,
} from '../../components/form/fields';

const CURRENCY_OPTIONS = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: `${code} · ${name}`,
}));

/** What Setup and Settings both ask. They provide the form. */
export function RestaurantFields() {
  const { control } = useFormContext<Sent<'POST /restaurants', 'body'>>();
  return (
    <>
      <TextField control={control} name="name" label="Restaurant name" />
      <SelectField
        control={control}
        name="currency"
        label="Currency"
        options={CURRENCY_OPTIONS}
        hint="It locks at the first order."
      />
      <NumberField control={control} name="taxPct" label="Tax %" digits={3} />
      <SwitchField
        control={control}
        name="pricesIncludeTax"
        label="Menu prices include tax"
        hint="When this is off, tax is added on the bill."
      />
      <TextField
        control={control}
        name="timeZone"
        label="Time zone"
        hint="Such as Europe/Paris. Time slots and “today” follow it."
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
