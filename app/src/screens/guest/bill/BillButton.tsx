import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { useTexts } from '../../../locales/texts';
import { GuestBill } from './GuestBill';

/** Shows the bill in a dialog, for a visit that has ended and so has no screens. */
export function BillButton() {
  const { t } = useTexts();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        look="outlined"
        icon={ReceiptText}
        label={t('table.viewBill')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={t('bill.title')} onClose={() => setOpen(false)}>
          <GuestBill />
        </Dialog>
      )}
    </>
  );
}
