import type { LiveSession, Table } from '@tableside/core/api';
import { tableName } from '@tableside/core/table-name';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { Row, Rows } from '../../components/Row';
import { PickDialog } from '../../components/Select';
import { QueryState } from '../../components/States';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { useErrorText } from '../../locales/error-text';
import { useMoveSession, useReopenSession } from '../../services/floor';
import { useItemTitle, useStaffName } from '../../services/formats';
import { useOrderItems } from '../../services/reads';
import { Phones } from './Phones';

interface Props {
  session: LiveSession;
  freeTables: Table[];
  onClose: () => void;
}

export function SessionDialog({ session, freeTables, onClose }: Props) {
  const [moving, setMoving] = useState(false);
  const move = useMoveSession();
  const reopen = useReopenSession();
  const errorText = useErrorText();
  const params = { id: session.id };
  const error = move.error ?? reopen.error;

  return (
    <Dialog
      title={tableName(session.tableLabel)}
      onClose={onClose}
      actions={
        <>
          {error && (
            <Notice
              kind="error"
              title={errorText(error)}
              style={{ width: '100%' }}
            />
          )}
          <Button
            look="outlined"
            label="Move table"
            busy={move.isPending}
            onPress={() => setMoving(true)}
          />
          {session.status === 'billRequested' && (
            <Button
              label="Reopen for orders"
              busy={reopen.isPending}
              onPress={() => reopen.mutate({ params })}
            />
          )}
        </>
      }
    >
      <Ordered sessionId={session.id} />
      <Phones session={session} />
      {moving && (
        <PickDialog
          title="Move to a free table"
          options={freeTables.map(({ id, label }) => ({
            value: id,
            label: tableName(label),
          }))}
          value={session.tableId}
          onChange={(tableId) => move.mutate({ params, body: { tableId } })}
          onClose={() => setMoving(false)}
        />
      )}
    </Dialog>
  );
}

function Ordered({ sessionId }: { sessionId: string }) {
  const titleOf = useItemTitle();
  const nameOf = useStaffName();
  return (
    <QueryState query={useOrderItems({ sessionId })}>
      {(items) =>
        items.length === 0 ? (
          <Text variant="secondary">Nothing has been ordered yet.</Text>
        ) : (
          <Rows>
            {items.map((item) => (
              <Row
                key={item.id}
                title={titleOf(item)}
                detail={[
                  ...item.choices.map(({ names }) => nameOf(names)),
                  item.note,
                ]
                  .filter(Boolean)
                  .join(' · ')}
              >
                <StatusBadge status={item.status} />
              </Row>
            ))}
          </Rows>
        )
      }
    </QueryState>
  );
}
