import { QueryState } from '../../../components/States';
import { useMenuName } from '../../../ordering/item-names';
import { useBill } from '../../../services/bills';
import { StaleNotice } from '../StaleNotice';
import { BillView } from './BillView';
import { PaymentNotice } from './notices';

export function GuestBill() {
  const nameOf = useMenuName();
  return (
    <QueryState query={useBill()}>
      {(bill) => (
        <>
          {bill.status !== 'paid' && <StaleNotice />}
          <PaymentNotice bill={bill} />
          <BillView bill={bill} nameOf={nameOf} />
        </>
      )}
    </QueryState>
  );
}
