import { colors, radius, sizes, space, typeScale } from '@tableside/design';
import type { ReactNode, Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { useTexts } from '../locales/texts';
import { font } from '../platform/fonts';
import { layout } from './layout';
import { Text } from './Text';
import { useSurface } from './Theme';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** For a field whose label is already written nearby. */
  hideLabel?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A control with its label above and its error or hint beneath. */
export function Field({
  label,
  hint,
  error,
  hideLabel,
  style,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text variant="secondary" weight="semibold" color={colors.ink}>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text variant="secondary" role="alert" color={colors.error}>
          {error}
        </Text>
      ) : (
        !!hint && <Text variant="secondary">{hint}</Text>
      )}
    </View>
  );
}

export interface TextBoxProps
  extends FieldProps, Omit<TextInputProps, 'style'> {
  inputStyle?: TextInputProps['style'];
  ref?: Ref<TextInput>;
}

export function TextBox({
  label,
  hint,
  error,
  hideLabel,
  style,
  inputStyle,
  ...input
}: TextBoxProps) {
  const surface = useSurface();
  const { rtl } = useTexts();
  return (
    <Field {...{ label, hint, error, hideLabel, style }}>
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        placeholderTextColor={colors.placeholder}
        {...input}
        style={[
          fieldStyles.box,
          styles.input,
          { backgroundColor: surface.field },
          input.multiline && styles.multiline,
          !!error && fieldStyles.invalid,
          rtl && layout.rightToLeftInput,
          inputStyle,
        ]}
      />
    </Field>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.kitchenTouch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.line,
  },
  invalid: { borderColor: colors.error },
});

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    ...font('regular'),
    fontSize: typeScale.body.fontSize,
    color: colors.ink,
  },
  multiline: {
    minHeight: 2 * sizes.touch,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
});
