import {
  get,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useErrorText } from '../../locales/error-text';
import { ApiError } from '../../services/api-error';

/**
 * Checks the form and saves it. The server's complaints about single fields go beneath those
 * fields; any other failure comes back as `failure`, with everything typed left in place.
 */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => unknown,
) {
  const errorText = useErrorText();
  const { errors, isSubmitting } = form.formState;
  const isField = (path: string): path is FieldPath<Values> =>
    typeof get(form.getValues(), path, {}) !== 'object';

  const submit = form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      const complaints = Object.entries(
        (error instanceof ApiError && error.body.fields) || {},
      );
      for (const [path, message] of complaints)
        if (isField(path))
          form.setError(path, { message }, { shouldFocus: true });
      if (
        complaints.length === 0 ||
        !complaints.every(([path]) => isField(path))
      )
        form.setError('root.server', { message: errorText(error) });
    }
  });

  return {
    submit: () => void (isSubmitting || submit()),
    busy: isSubmitting,
    failure: errors.root?.server?.message,
  };
}
