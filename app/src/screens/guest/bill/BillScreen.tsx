import type { Bill } from '@tableside/core/api';
import { widths } from '@tableside/design';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Page } from '../../../components/Page';
import { Text } from '../../../components/Text';
import { useTexts } from '../../../locales/texts';
import { useAppNavigation } from '../../../navigation/hooks';
import { useBill } from '../../../services/bills';
import { useMoney } from '../../../services/formats';
import { useServerInfo } from '../../../services/reads';
import { GuestBill } from './GuestBill';
import { PayDialog } from './PayDialog';

export function BillScreen() {
  const { t } = useTexts();
  const navigation = useAppNavigation();
  const bill = useBill().data;
  const owing = bill?.status === 'draft' && bill.totalMinor > 0;
  return (
    <Page
      title={t('bill.title')}
      maxWidth={widths.cart}
      onBack={navigation.goBack}
      footer={owing && <WayToPay bill={bill} />}
    >
      <GuestBill />
    </Page>
  );
}

function WayToPay({ bill }: { bill: Bill }) {
  const { t } = useTexts();
  const money = useMoney();
  const [paying, setPaying] = useState(false);
  if (!useServerInfo().data?.hasCardGateway)
    return <Text centred>{t('bill.payStaff')}</Text>;
  return (
    <>
      <Button
        size="large"
        icon={CreditCard}
        label={t('bill.pay', { total: money(bill.totalMinor) })}
        onPress={() => setPaying(true)}
      />
      {paying && (
        <PayDialog key={bill.id} bill={bill} onClose={() => setPaying(false)} />
      )}
    </>
  );
}
