import type { Bill } from '@tableside/core/api';
import { tableName } from '@tableside/core/table-name';
import { widths } from '@tableside/design';
import Percent from 'lucide-react-native/icons/percent';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/States';
import type { StaffScreenProps } from '../../navigation/routes';
import { useBill } from '../../services/bills';
import { useMoney, useStaffName } from '../../services/formats';
import { BillView } from '../guest/bill/BillView';
import { PaymentNotice } from '../guest/bill/notices';
import { BillActions } from './BillActions';
import { DiscountDialog } from './DiscountDialog';
import { paymentRows, usePrintReceipt } from './receipt';

export function CashierBillScreen({
  route,
  navigation,
}: StaffScreenProps<'CashierBill'>) {
  const { sessionId } = route.params;
  const query = useBill(sessionId);
  const nameOf = useStaffName();
  const money = useMoney();
  const bill = query.data;
  const toTables = (closed?: string) =>
    navigation.popTo('StaffTabs', { screen: 'Cashier', params: { closed } });

  return (
    <Page
      title={bill ? tableName(bill.tableLabel) : 'Bill'}
      maxWidth={widths.cart}
      onBack={() => toTables()}
      actions={bill && <HeaderActions bill={bill} />}
      footer={
        bill && (
          <BillActions
            key={bill.id}
            bill={bill}
            onClosed={() => toTables(sessionId)}
          />
        )
      }
    >
      <QueryState query={query}>
        {(loaded) => (
          <>
            <PaymentNotice
              bill={loaded}
              paidDetail={paymentRows(loaded, money)
                .map(({ label, amount }) => `${label} ${amount}`)
                .join(' · ')}
            />
            <BillView bill={loaded} nameOf={nameOf} />
          </>
        )}
      </QueryState>
    </Page>
  );
}

function HeaderActions({ bill }: { bill: Bill }) {
  const [discounting, setDiscounting] = useState(false);
  const printReceipt = usePrintReceipt(bill);
  const paid = bill.status === 'paid';
  return (
    <>
      {!paid && bill.subtotalMinor > 0 && (
        <Button
          look="outlined"
          icon={Percent}
          label="Discount"
          onPress={() => setDiscounting(true)}
        />
      )}
      <Button
        look="outlined"
        icon={Printer}
        label={paid ? 'Print receipt' : 'Print bill'}
        onPress={printReceipt}
      />
      {discounting && (
        <DiscountDialog bill={bill} onClose={() => setDiscounting(false)} />
      )}
    </>
  );
}
