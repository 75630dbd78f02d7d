import { zodResolver } from '@hookform/resolvers/zod';
import { expect, jest, test } from '@jest/globals';
import { TableInput } from '@tableside/core/api';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { ApiError } from '../../services/api-error';
import { renderScreen } from '../../testing/render';
import { NumberField, TextField } from './fields';
import { FormDialog } from './FormDialog';

function TableDialog(props: {
  onSave: (table: unknown) => unknown;
  onClose: () => void;
}) {
  const form = useForm({
    resolver: zodResolver(TableInput),
    defaultValues: { label: '', seats: 4 },
  });
  return (
    <FormDialog title="Add table" form={form} {...props}>
      <TextField control={form.control} name="label" label="Label" />
      <NumberField control={form.control} name="seats" label="Seats" />
    </FormDialog>
  );
}

function open(onSave: (table: unknown) => unknown = () => {}) {
  const onClose = jest.fn();
  renderScreen(<TableDialog onSave={onSave} onClose={onClose} />);
  fireEvent.changeText(screen.getByLabelText('Label'), 'Terrace');
  return onClose;
}

const press = (name: string) =>
  fireEvent.press(screen.getByRole('button', { name }));

test('an unreadable number is explained beneath its field, and a mended one is saved', async () => {
  const onSave = jest.fn();
  const onClose = open(onSave);
  fireEvent.changeText(screen.getByLabelText('Seats'), '4/6');
  press('Save');
  await screen.findByText(/more than one number/);
  expect(onSave).not.toHaveBeenCalled();

  fireEvent.changeText(screen.getByLabelText('Seats'), ' 6 ');
  press('Save');
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(onSave).toHaveBeenCalledWith({ label: 'Terrace', seats: 6 });
});

test("the server's complaint appears by its field and the text stays", async () => {
  const body = {
    code: 'invalid',
    message: 'No.',
    fields: { label: 'This label is taken.' },
  };
  const onClose = open(() =>
    Promise.reject(new ApiError('refused', body, 409)),
  );
  press('Save');
  await screen.findByText('This label is taken.');
  expect(screen.getByDisplayValue('Terrace')).toBeTruthy();
  expect(onClose).not.toHaveBeenCalled();
});

test('typed text is dropped only after a question', async () => {
  const onClose = open();
  await waitFor(() => screen.getByDisplayValue('Terrace'));
  press('Cancel');
  expect(onClose).not.toHaveBeenCalled();
  press('Discard');
  await waitFor(() => expect(onClose).toHaveBeenCalled());
});
