import { zodResolver } from '@hookform/resolvers/zod';
import { DiscountInput, type Bill } from '@tableside/core/api';
import { useForm } from 'react-hook-form';
import { MoneyField } from '../../components/form/fields';
import { FormDialog } from '../../components/form/FormDialog';
import { useSetDiscount } from '../../services/bills';
import { useMoney } from '../../services/formats';

export function DiscountDialog({
  bill,
  onClose,
}: {
  bill: Bill;
  onClose: () => void;
}) {
  const money = useMoney();
  const setDiscount = useSetDiscount();
  const form = useForm({
    resolver: zodResolver(DiscountInput),
    defaultValues: { discountMinor: bill.discountMinor },
  });
  return (
    <FormDialog
      title="Discount"
      form={form}
      onSave={(body) =>
        setDiscount.mutateAsync({ params: { id: bill.id }, body })
      }
      onClose={onClose}
    >
      <MoneyField
        control={form.control}
        name="discountMinor"
        label="Amount off"
        hint={`Up to the subtotal, ${money(bill.subtotalMinor)}. Enter 0 to remove it.`}
        selectTextOnFocus
      />
    </FormDialog>
  );
}
