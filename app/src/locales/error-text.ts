import { ApiError } from '../services/api-error';
import { useTexts } from './texts';

/** Words a failure for the screen. The server's own messages are English, so other languages get a general one. */
export function useErrorText(): (error: unknown) => string {
  const { t, lang } = useTexts();
  return (error) => {
    if (!(error instanceof ApiError)) return t('common.failed');
    if (error.code === 'timeout') return t('common.tooSlow');
    if (error.kind !== 'refused') return t('common.noConnection');
    if (lang.split('-')[0] === 'en') return error.message;
    return t(error.status === 429 ? 'common.tooOften' : 'common.failed');
  };
}
