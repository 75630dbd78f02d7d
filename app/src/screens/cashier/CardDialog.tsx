import { zodResolver } from '@hookform/resolvers/zod';
import { TerminalResult, type Bill } from '@tableside/core/api';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { ChoiceRow } from '../../components/ChoiceRow';
import { TextField } from '../../components/form/fields';
import { FormDialog } from '../../components/form/FormDialog';
import { Text } from '../../components/Text';
import { useTexts } from '../../locales/texts';
import { usePayment } from '../../services/bills';
import { useServerInfo } from '../../services/reads';
import { NewTotalNotice } from '../guest/bill/notices';
import { TEST_CARD_CHOICES } from '../guest/bill/test-cards';
import { Figure } from './Figure';

/** `result` is the terminal's, or else a test card's token. */
const CardForm = TerminalResult.omit({ approved: true }).extend({
  result: z.string(),
});

const TERMINAL_RESULTS = [
  { value: 'approved', label: 'Approved on the terminal' },
  { value: 'declined', label: 'Declined on the terminal' },
];

function tenderOf({ result, reference, reason }: z.infer<typeof CardForm>) {
  if (result === 'approved') return { terminal: { approved: true, reference } };
  if (result === 'declined') return { terminal: { approved: false, reason } };
  return { cardToken: result };
}

export function CardDialog({
  bill,
  onClose,
}: {
  bill: Bill;
  onClose: () => void;
}) {
  const { t } = useTexts();
  const payment = usePayment(bill);
  const form = useForm({
    resolver: zodResolver(CardForm),
    defaultValues: { result: 'approved', reference: '', reason: '' },
  });
  const { control } = form;
  const result = useController({ control, name: 'result' }).field;
  const testCards = useServerInfo().data?.hasCardGateway
    ? TEST_CARD_CHOICES.map(({ token, text }) => ({
        value: token,
        label: t(text),
      }))
    : [];

  return (
    <FormDialog
      title="Card"
      form={form}
      saveLabel="Record payment"
      onSave={(values) => payment.pay({ method: 'card', ...tenderOf(values) })}
      onClose={onClose}
    >
      <NewTotalNotice payment={payment} />
      <Figure label="To pay" minor={payment.totalMinor} />
      <Text variant="secondary">
        Take this amount on your card terminal, then record its result.
      </Text>
      <View role="radiogroup" aria-label="Result">
        {[...TERMINAL_RESULTS, ...testCards].map(({ value, label }) => (
          <ChoiceRow
            key={value}
            kind="radio"
            label={label}
            checked={value === result.value}
            onPress={() => result.onChange(value)}
          />
        ))}
      </View>
      {result.value === 'approved' && (
        <TextField
          control={control}
          name="reference"
          label="Reference"
          hint="From the terminal's slip. Never a card number."
          autoCorrect={false}
        />
      )}
      {result.value === 'declined' && (
        <TextField control={control} name="reason" label="Reason" />
      )}
    </FormDialog>
  );
}
