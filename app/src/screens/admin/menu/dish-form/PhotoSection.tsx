import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button';
import { DishPhoto } from '../../../../components/DishPhoto';
import { Field } from '../../../../components/Field';
import { layout } from '../../../../components/layout';
import { Section } from '../Section';
import { useDishForm } from './dish-form-context';
import type { PhotoPicker } from './use-photo-picker';

export function PhotoSection({
  dishId,
  picker,
}: {
  dishId: string;
  picker: PhotoPicker;
}) {
  const { control } = useDishForm();
  const { field, fieldState } = useController({ control, name: 'photoUrl' });
  const photoUrl = field.value;
  const action = photoUrl ? 'Replace photo' : 'Add photo';
  return (
    <Section title="Photo">
      {!!photoUrl && (
        <DishPhoto
          dish={{ id: dishId, photoUrl }}
          size="detail"
          style={styles.photo}
        />
      )}
      <Field
        label="Photo"
        hideLabel
        hint={
          photoUrl
            ? undefined
            : 'JPEG, PNG or WebP. The menu’s list shows its middle as a square.'
        }
        error={picker.problem ?? fieldState.error?.message}
      >
        <View style={layout.wrap}>
          <Button
            look="outlined"
            icon={ImagePlus}
            label={
              picker.uploading
                ? `Uploading ${Math.round(picker.progress * 100)}%`
                : action
            }
            busy={picker.uploading}
            onPress={picker.pick}
          />
          {!!photoUrl && (
            <Button
              look="plain"
              label="Remove photo"
              onPress={() => field.onChange(null)}
            />
          )}
        </View>
      </Field>
    </Section>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 2 },
});
