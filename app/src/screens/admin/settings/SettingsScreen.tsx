import { zodResolver } from '@hookform/resolvers/zod';
import { SettingsInput, type Restaurant } from '@tableside/core/api';
import { widths } from '@tableside/design';
import { FormProvider, useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { useSubmit } from '../../../components/form/use-submit';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/States';
import { showToast } from '../../../components/Toast';
import { useLeaveWarning } from '../../../platform/leave-warning';
import { useRestaurant } from '../../../services/reads';
import { useSaveSettings } from '../../../services/restaurant';
import { RestaurantFields } from '../RestaurantFields';

export function SettingsScreen() {
  return (
    <Page title="Settings" maxWidth={widths.dialog}>
      <QueryState query={useRestaurant()}>
        {(restaurant) => <SettingsForm restaurant={restaurant} />}
      </QueryState>
    </Page>
  );
}

function SettingsForm({ restaurant }: { restaurant: Restaurant }) {
  const save = useSaveSettings();
  const form = useForm({
    resolver: zodResolver(SettingsInput),
    // Another admin's change shows at once, in the fields that have not been touched here.
    values: restaurant,
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields, isDirty } = form.formState;
  useLeaveWarning(isDirty && Object.keys(dirtyFields).length > 0);
  const { submit, busy, failure } = useSubmit(form, async (body) => {
    form.reset(await save.mutateAsync({ body }), { keepDirtyValues: false });
    showToast('Settings saved');
  });

  return (
    <FormProvider {...form}>
      <RestaurantFields />
      {!!failure && <Notice kind="error" title={failure} />}
      <Button size="large" label="Save" busy={busy} onPress={submit} />
    </FormProvider>
  );
}
