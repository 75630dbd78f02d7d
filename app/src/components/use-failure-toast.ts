import { useErrorText } from '../locales/error-text';
import { showToast } from './Toast';

/** For a tap that has no place of its own to show a failure. */
export function useFailureToast(): (error: unknown) => void {
  const errorText = useErrorText();
  return (error) => showToast(errorText(error), 'error');
}
