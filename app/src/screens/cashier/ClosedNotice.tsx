import type { Bill } from '@tableside/core/api';
import { tableName } from '@tableside/core/table-name';
import { Notice } from '../../components/Notice';
import { useBill } from '../../services/bills';
import { usePrintReceipt } from './receipt';

/** A closed table has left the list, and its guests may still ask for their receipt. */
export function ClosedNotice({ sessionId }: { sessionId: string }) {
  const bill = useBill(sessionId).data;
  return bill && <ReceiptOffer bill={bill} />;
}

function ReceiptOffer({ bill }: { bill: Bill }) {
  const printReceipt = usePrintReceipt(bill);
  return (
    <Notice
      kind="success"
      title={`${tableName(bill.tableLabel)} is closed`}
      action={{ label: 'Print its receipt', onPress: printReceipt }}
    />
  );
}
