import type { Bill } from '@tableside/core/api';
import { widths } from '@tableside/design';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { Dialog } from '../../../components/Dialog';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useErrorText } from '../../../locales/error-text';
import { useTexts } from '../../../locales/texts';
import { isFinalRefusal } from '../../../services/api-error';
import { usePayment } from '../../../services/bills';
import { useMoney } from '../../../services/formats';
import { NewTotalNotice } from './notices';
import { TEST_CARD_CHOICES } from './test-cards';

export function PayDialog({
  bill,
  onClose,
}: {
  bill: Bill;
  onClose: () => void;
}) {
  const { t } = useTexts();
  const money = useMoney();
  const errorText = useErrorText();
  const payment = usePayment(bill);
  const [cardToken, setCardToken] = useState<string>(
    TEST_CARD_CHOICES[0].token,
  );
  const paying = useMutation({
    mutationFn: () => payment.pay({ method: 'card', cardToken }),
    onSuccess: onClose,
  });

  return (
    <Dialog
      title={t('bill.payByCard')}
      onClose={onClose}
      maxWidth={widths.form}
      actions={
        <>
          <Button
            look="outlined"
            label={t('common.cancel')}
            onPress={onClose}
          />
          <Button
            label={t('bill.pay', { total: money(payment.totalMinor) })}
            disabled={payment.newTotalMinor !== null}
            busy={paying.isPending}
            onPress={paying.mutate}
          />
        </>
      }
    >
      <Text variant="secondary">{t('bill.testOnly')}</Text>
      <View role="radiogroup" aria-label={t('bill.payByCard')}>
        {TEST_CARD_CHOICES.map(({ token, text }) => (
          <ChoiceRow
            key={token}
            kind="radio"
            label={t(text)}
            checked={token === cardToken}
            onPress={() => setCardToken(token)}
          />
        ))}
      </View>
      <NewTotalNotice payment={payment} />
      {paying.error && (
        <Notice
          kind="error"
          title={errorText(paying.error)}
          message={
            isFinalRefusal(paying.error) ? undefined : t('bill.retrySafe')
          }
        />
      )}
    </Dialog>
  );
}
