import type { TextKey } from '@tableside/core/guest-texts/catalogue';
import { ApiError } from '../services/api-error';
import { STAFF_TEXTS, useTexts } from './texts';

/** The refusals that a guest can meet, by the server's code. */
const GUEST_REFUSALS: Record<string, TextKey> = {
  unknown_table_code: 'join.unknownCode',
  session_full: 'join.tableBusy',
  session_paid: 'refused.paid',
  session_closed: 'ended.title',
  ordering_paused: 'cart.paused',
  bill_requested: 'cart.askToReopen',
  bill_paid: 'table.paid',
  bill_void: 'refused.billVoid',
  bill_changed: 'refused.billChanged',
  payment_pending: 'refused.charging',
  already_rated: 'rating.taken',
  mail_failed: 'refused.mail',
  too_often: 'common.tooOften',
  disk_full: 'refused.server',
  database_unavailable: 'refused.server',
  server_error: 'refused.server',
};

/** Words a failure for the screen. Staff read the server's own message, which is English and more exact. */
export function useErrorText(): (error: unknown) => string {
  const texts = useTexts();
  const { t } = texts;
  return (error) => {
    if (!(error instanceof ApiError)) return t('common.failed');
    if (error.code === 'timeout') return t('common.tooSlow');
    if (error.kind !== 'refused') return t('common.noConnection');
    if (texts === STAFF_TEXTS) return error.message;
    const minutes = Math.ceil(Number(error.body.retryAfterSeconds) / 60);
    return t(GUEST_REFUSALS[error.code] ?? 'common.failed', { minutes });
  };
}
