import { widths } from '@tableside/design';
import { useEffect } from 'react';
import { Dialog } from '../../../components/Dialog';
import { Failure, Loading } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useCreateDeviceLink } from '../../../services/staff';
import { LinkQr } from '../LinkQr';
import type { Person } from './people';

export function DeviceLinkDialog({
  person,
  onClose,
}: {
  person: Person;
  onClose: () => void;
}) {
  const { mutate, data, error } = useCreateDeviceLink();
  useEffect(() => mutate({ params: person }), [mutate, person]);
  return (
    <Dialog title="Sign in a device" maxWidth={widths.form} onClose={onClose}>
      <Text>
        Open this on the device that {person.name} will use. It works once, for
        10 minutes.
      </Text>
      {data ? (
        <LinkQr path={`/app/link/${data.code}`} label="The sign-in QR code" />
      ) : error ? (
        <Failure error={error} onRetry={() => mutate({ params: person })} />
      ) : (
        <Loading />
      )}
    </Dialog>
  );
}
