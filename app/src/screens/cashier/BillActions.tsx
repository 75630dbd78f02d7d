import type { Bill } from '@tableside/core/api';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FailureNotice } from '../../components/FailureNotice';
import { layout } from '../../components/layout';
import { useCloseSession, usePayment } from '../../services/bills';
import { CardDialog } from './CardDialog';
import { CashDialog } from './CashDialog';

const DIALOGS = { cash: CashDialog, card: CardDialog, nothing: SettleDialog };

export function BillActions({
  bill,
  onClosed,
}: {
  bill: Bill;
  onClosed: () => void;
}) {
  const [paying, setPaying] = useState<keyof typeof DIALOGS>();
  // It stays open when someone else pays, so that this cashier is told and takes nothing.
  const PayDialog = paying && DIALOGS[paying];
  return (
    <>
      {bill.status === 'paid' ? (
        <CloseTable bill={bill} onClosed={onClosed} />
      ) : bill.totalMinor === 0 ? (
        <Button
          size="large"
          label="Settle at zero"
          onPress={() => setPaying('nothing')}
        />
      ) : (
        <View style={layout.row}>
          <Button
            size="large"
            look="outlined"
            icon={CreditCard}
            label="Card"
            onPress={() => setPaying('card')}
            style={layout.fill}
          />
          <Button
            size="large"
            icon={Banknote}
            label="Cash"
            onPress={() => setPaying('cash')}
            style={layout.fill}
          />
        </View>
      )}
      {PayDialog && (
        <PayDialog bill={bill} onClose={() => setPaying(undefined)} />
      )}
    </>
  );
}

function SettleDialog({ bill, onClose }: { bill: Bill; onClose: () => void }) {
  const { pay } = usePayment(bill);
  return (
    <ConfirmDialog
      title="Settle with no payment?"
      message="The table cannot order after this."
      confirmLabel="Settle"
      onConfirm={() => pay({ method: 'cash' })}
      onClose={onClose}
    />
  );
}

function CloseTable({ bill, onClosed }: { bill: Bill; onClosed: () => void }) {
  const close = useCloseSession();
  return (
    <>
      <FailureNotice error={close.error} />
      <Button
        size="large"
        label="Close table"
        busy={close.isPending}
        onPress={() =>
          close.mutate(
            { params: { id: bill.sessionId } },
            { onSuccess: onClosed },
          )
        }
      />
    </>
  );
}
