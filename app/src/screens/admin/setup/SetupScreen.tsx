import { zodResolver } from '@hookform/resolvers/zod';
import { RestaurantInput } from '@tableside/core/api';
import { matchLang } from '@tableside/core/translation';
import { widths } from '@tableside/design';
import { getCalendars, getLocales } from 'expo-localization';
import { FormProvider, useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { SelectField } from '../../../components/form/fields';
import { useSubmit } from '../../../components/form/use-submit';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Text } from '../../../components/Text';
import { useCreateRestaurant } from '../../../services/restaurant';
import { AccountMenu } from '../../sign-in/AccountMenu';
import { COMMON_LANGUAGES } from '../languages/common-languages';
import { RestaurantFields } from '../RestaurantFields';

export function SetupScreen() {
  const [locale] = getLocales();
  const create = useCreateRestaurant();
  const form = useForm({
    resolver: zodResolver(RestaurantInput),
    defaultValues: {
      name: '',
      currency: locale.currencyCode ?? undefined,
      defaultLang:
        matchLang(
          [locale.languageTag],
          COMMON_LANGUAGES.map(({ value }) => value),
        ) ?? 'en',
      taxPct: 0,
      pricesIncludeTax: false,
      timeZone: getCalendars()[0].timeZone ?? '',
    },
  });
  const { submit, busy, failure } = useSubmit(form, (body) =>
    create.mutateAsync({ body }),
  );

  return (
    <Page
      title="Set up your restaurant"
      maxWidth={widths.dialog}
      actions={<AccountMenu />}
    >
      <Text variant="secondary">Next come your tables, then the menu.</Text>
      <FormProvider {...form}>
        <RestaurantFields />
      </FormProvider>
      <SelectField
        control={form.control}
        name="defaultLang"
        label="Default language"
        options={COMMON_LANGUAGES}
        hint="The one that you write the menu in. You can add any other later, and make it the default."
      />
      {!!failure && <Notice kind="error" title={failure} />}
      <Button
        size="large"
        label="Create restaurant"
        busy={busy}
        onPress={submit}
      />
    </Page>
  );
}
