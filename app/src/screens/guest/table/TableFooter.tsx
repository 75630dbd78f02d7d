import type { OrderItem } from '@tableside/core/api';
import { subtotalOf } from '@tableside/core/money';
import { space } from '@tableside/design';
import Bell from 'lucide-react-native/icons/bell';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { layout } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { useTexts } from '../../../locales/texts';
import { useAppNavigation } from '../../../navigation/hooks';
import { useOrdering } from '../../../ordering/ordering-context';
import { useCart } from '../../../ordering/use-cart';
import { useRequests } from '../../../services/reads';
import { useMakeRequest } from '../../../services/requests';
import { CartTotal } from '../cart/CartTotal';
import { useCallWaiter } from './use-call-waiter';

export function TableFooter({ items }: { items: OrderItem[] }) {
  const { t } = useTexts();
  const navigation = useAppNavigation();
  const { status } = useOrdering();
  const hasUnsent = useCart((cart) => cart.lines.length > 0);
  const called = useRequests().data?.some(
    (request) => request.type === 'callWaiter',
  );
  const callWaiter = useCallWaiter();
  const requestBill = useMakeRequest();
  const [confirming, setConfirming] = useState(false);
  const hasBill = status !== 'open';

  return (
    <>
      {called && (
        <Notice kind="info" icon={Bell} title={t('table.waiterCalled')} />
      )}
      {status === 'billRequested' && (
        <Notice
          kind="info"
          icon={ReceiptText}
          title={t('table.billRequested')}
        />
      )}
      {status === 'paid' && <Notice kind="success" title={t('table.paid')} />}
      {items.length > 0 && !hasBill && (
        <CartTotal label={t('table.soFar')} totalMinor={subtotalOf(items)} />
      )}
      <View style={layout.wrap}>
        <Button
          look="call"
          size="large"
          icon={Bell}
          label={t('table.callWaiter')}
          onPress={callWaiter}
          style={styles.half}
        />
        <Button
          size="large"
          icon={ReceiptText}
          label={t(hasBill ? 'table.viewBill' : 'table.requestBill')}
          disabled={!hasBill && items.length === 0}
          onPress={() =>
            hasBill ? navigation.navigate('Bill') : setConfirming(true)
          }
          style={styles.half}
        />
      </View>
      {confirming && (
        <ConfirmDialog
          title={t('table.confirmBill')}
          message={t(
            hasUnsent ? 'table.confirmBillUnsent' : 'table.confirmBillHelp',
          )}
          confirmLabel={t('table.requestBill')}
          onConfirm={() => requestBill.mutateAsync({ body: { type: 'bill' } })}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  half: {
    flexGrow: 1,
    flexBasis: 136,
    alignSelf: 'stretch',
    paddingHorizontal: space.sm,
  },
});
