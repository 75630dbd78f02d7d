import type { Bill } from '@tableside/core/api';
import { Notice } from '../../../components/Notice';
import { useTexts } from '../../../locales/texts';
import type { PaymentInHand } from '../../../services/bills';
import { useMoney } from '../../../services/formats';

/** What became of the latest attempt to pay. `paidDetail` adds to the news that it is paid. */
export function PaymentNotice({
  bill: { status, payment },
  paidDetail,
}: {
  bill: Bill;
  paidDetail?: string;
}) {
  const { t } = useTexts();
  if (status === 'paid')
    return (
      <Notice kind="success" title={t('table.paid')} message={paidDetail} />
    );
  if (!payment) return null;
  return payment.status === 'failed' ? (
    <Notice
      kind="error"
      title={t('bill.declined')}
      message={payment.reason ?? undefined}
    />
  ) : (
    <Notice kind="info" title={t('bill.charging')} />
  );
}

export function NewTotalNotice({ payment }: { payment: PaymentInHand }) {
  const { t } = useTexts();
  const money = useMoney();
  if (payment.newTotalMinor === null) return null;
  return (
    <Notice
      title={t('bill.changed', { total: money(payment.newTotalMinor) })}
      action={{ label: t('bill.useNewTotal'), onPress: payment.acceptNewTotal }}
    />
  );
}
