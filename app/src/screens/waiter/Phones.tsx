import type { LiveSession } from '@tableside/core/api';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Row, Rows } from '../../components/Row';
import { Text } from '../../components/Text';
import { useRemovePhone } from '../../services/floor';
import { useTimeOfDay } from '../../services/formats';

export function Phones({ session }: { session: LiveSession }) {
  const [removing, setRemoving] = useState<{ id: string; name: string }>();
  const remove = useRemovePhone();
  const timeOfDay = useTimeOfDay();
  return (
    <>
      <Text variant="name" heading={3}>
        Phones
      </Text>
      {session.phones.length === 0 ? (
        <Text variant="secondary">No phone is at this table.</Text>
      ) : (
        <Rows>
          {session.phones.map(({ id, joinedAt }, index) => {
            const name = `Phone ${index + 1}`;
            return (
              <Row
                key={id}
                title={name}
                detail={`Joined ${timeOfDay(joinedAt)}`}
              >
                <Button
                  look="plain"
                  label="Remove"
                  aria-label={`Remove ${name}`}
                  onPress={() => setRemoving({ id, name })}
                />
              </Row>
            );
          })}
        </Rows>
      )}
      {removing && (
        <ConfirmDialog
          destructive
          title={`Remove ${removing.name}?`}
          message="It leaves this table, and what it ordered stays. To keep it from joining again, have an admin replace the table’s code."
          confirmLabel="Remove phone"
          onConfirm={() =>
            remove.mutateAsync({
              params: { id: session.id, phoneId: removing.id },
            })
          }
          onClose={() => setRemoving(undefined)}
        />
      )}
    </>
  );
}
