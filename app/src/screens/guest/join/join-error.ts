import { useErrorText } from '../../../locales/error-text';
import { useTexts } from '../../../locales/texts';
import { ApiError, hasCode } from '../../../services/api-error';

const CONFLICT = 409;

/** Why a table could not be joined, in the guest's language. */
export function useJoinErrorText(): (error: unknown) => string {
  const { t } = useTexts();
  const errorText = useErrorText();
  return (error) => {
    if (error instanceof ApiError && error.status === CONFLICT)
      return t('join.tableBusy');
    return hasCode(error, 'unknown_table_code')
      ? t('join.unknownCode')
      : errorText(error);
  };
}
