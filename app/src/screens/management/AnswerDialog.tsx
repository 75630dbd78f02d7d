import { zodResolver } from '@hookform/resolvers/zod';
import { ComplaintInput, type Complaint } from '@tableside/core/api';
import { useForm } from 'react-hook-form';
import { SwitchField, TextField } from '../../components/form/fields';
import { FormDialog } from '../../components/form/FormDialog';
import { useAnswerComplaint } from '../../services/ratings';
import { ComplaintWords } from './ComplaintWords';

export function AnswerDialog({
  complaint,
  onClose,
}: {
  complaint: Complaint;
  onClose: () => void;
}) {
  const { id, answer, resolved } = complaint;
  const save = useAnswerComplaint();
  const form = useForm({
    resolver: zodResolver(ComplaintInput),
    defaultValues: { answer, resolved },
  });
  return (
    <FormDialog
      title="Answer a complaint"
      form={form}
      onSave={(body) => save.mutateAsync({ params: { id }, body })}
      onClose={onClose}
    >
      <ComplaintWords complaint={complaint} />
      <TextField
        control={form.control}
        name="answer"
        label="Your answer"
        hint="The table sees it on their phones, until two hours after it is closed."
        multiline
      />
      <SwitchField control={form.control} name="resolved" label="Resolved" />
    </FormDialog>
  );
}
