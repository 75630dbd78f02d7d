import { Notice } from './Notice';
import { useErrorText } from '../locales/error-text';

export function FailureNotice({ error }: { error: unknown }) {
  const errorText = useErrorText();
  return error ? <Notice kind="error" title={errorText(error)} /> : null;
}
