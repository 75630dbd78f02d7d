import { useMemo } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button';
import { Chips } from '../../../../components/Chip';
import { layout } from '../../../../components/layout';
import { Notice } from '../../../../components/Notice';
import { Page } from '../../../../components/Page';
import { useAppNavigation } from '../../../../navigation/hooks';
import type { EditableMenu } from '../../../../services/menu-editor';
import { ConflictDialog } from './ConflictDialog';
import { DishFormContext } from './dish-form-context';
import { DishActions } from './DishActions';
import { DishFields } from './DishFields';
import { UnsavedGuard } from './UnsavedGuard';
import { useDishEditing, type DishTarget } from './use-dish-editing';
import { usePhotoPicker } from './use-photo-picker';

const PAGE_WIDTH = 1040;

export function DishForm({
  menu,
  target,
}: {
  menu: EditableMenu;
  target: DishTarget;
}) {
  const navigation = useAppNavigation();
  const editing = useDishEditing(menu, target);
  const { form, dish, langs, lang, conflict } = editing;
  const setting = useMemo(() => ({ menu, langs, lang }), [menu, langs, lang]);
  const picker = usePhotoPicker((photoUrl) =>
    form.setValue('photoUrl', photoUrl),
  );
  const busy = editing.busy || picker.uploading;
  const invalid = Object.keys(form.formState.errors).length > 0;
  const failure = editing.failure ?? (invalid && 'Check the marked fields.');

  const footer = (
    <>
      {!!failure && <Notice kind="error" title={failure} />}
      <View style={styles.buttons}>
        {!dish && (
          <Button
            look="outlined"
            label="Save and add another"
            disabled={busy}
            onPress={() => editing.save(true)}
          />
        )}
        <Button
          label="Save"
          busy={busy}
          onPress={editing.save}
          style={styles.save}
        />
      </View>
    </>
  );

  return (
    <FormProvider {...form}>
      <DishFormContext value={setting}>
        <Page
          title={dish ? 'Edit dish' : 'New dish'}
          onBack={navigation.goBack}
          actions={
            dish && (
              <DishActions dish={dish} onDeleted={() => editing.leave()} />
            )
          }
          footer={footer}
          maxWidth={PAGE_WIDTH}
        >
          {editing.gone && (
            <Notice
              title="This dish has been deleted"
              message="Saving adds it as a new dish."
            />
          )}
          {langs.length > 1 && (
            <Chips
              label="Language of the texts"
              options={menu.languages
                .filter(({ code }) => langs.includes(code))
                .map(({ code, name }) => ({ value: code, label: name }))}
              selected={lang}
              onPress={editing.setLang}
            />
          )}
          <DishFields dishId={dish?.id ?? ''} picker={picker} />
        </Page>
        {conflict && <ConflictDialog {...conflict} />}
        <UnsavedGuard opened={editing.opened} settled={editing.settled} />
      </DishFormContext>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  buttons: { ...layout.wrap, justifyContent: 'flex-end' },
  save: { flexGrow: 1, maxWidth: 160 },
});
