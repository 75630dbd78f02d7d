import { zodResolver } from '@hookform/resolvers/zod';
import { PaymentInput, type Bill } from '@tableside/core/api';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { MoneyField } from '../../components/form/fields';
import { FormDialog } from '../../components/form/FormDialog';
import { usePayment } from '../../services/bills';
import { NewTotalNotice } from '../guest/bill/notices';
import { Figure } from './Figure';

const Cash = z.object({ amountMinor: PaymentInput.shape.amountMinor });

export function CashDialog({
  bill,
  onClose,
}: {
  bill: Bill;
  onClose: () => void;
}) {
  const payment = usePayment(bill);
  const form = useForm({
    resolver: zodResolver(Cash),
    defaultValues: { amountMinor: payment.totalMinor },
  });
  const changeMinor =
    useWatch({ control: form.control, name: 'amountMinor' }) -
    payment.totalMinor;

  return (
    <FormDialog
      title="Cash"
      form={form}
      saveLabel="Take cash"
      onSave={({ amountMinor }) => payment.pay({ method: 'cash', amountMinor })}
      onClose={onClose}
    >
      <NewTotalNotice payment={payment} />
      <Figure label="To pay" minor={payment.totalMinor} />
      <MoneyField
        control={form.control}
        name="amountMinor"
        label="Cash received"
        selectTextOnFocus
      />
      <Figure
        label={changeMinor < 0 ? 'Short by' : 'Change'}
        minor={Math.abs(changeMinor) || 0}
      />
    </FormDialog>
  );
}
