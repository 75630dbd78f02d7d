import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Notice } from '../../../components/Notice';
import { QueryState } from '../../../components/States';
import { useLiveStatus } from '../../../live/hooks';
import { useTexts } from '../../../locales/texts';
import { useBill } from '../../../services/bills';
import { useMenuName } from '../table/use-qty-name';
import { BillView } from './BillView';
import { PaymentNotice } from './notices';

export function GuestBill() {
  const { t } = useTexts();
  const nameOf = useMenuName();
  const offline = useLiveStatus() === 'offline';
  return (
    <QueryState query={useBill()}>
      {(bill) => (
        <>
          {offline && bill.status !== 'paid' && (
            <Notice
              icon={WifiOff}
              title={t('common.noConnection')}
              message={t('table.stale')}
            />
          )}
          <PaymentNotice bill={bill} />
          <BillView bill={bill} nameOf={nameOf} />
        </>
      )}
    </QueryState>
  );
}
