import type { OrderItem } from '@tableside/core/api';
import { tableName } from '@tableside/core/table-name';
import { useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { QueryState } from '../../components/States';
import { Place } from '../../components/SteadyButton';
import { useLiveStatus } from '../../live/hooks';
import {
  useBoardItems,
  useOpenRequests,
  useTapItems,
} from '../../services/board';
import { useItemTitle } from '../../services/formats';
import { useRequests } from '../../services/reads';
import { useArrivals } from '../alerts/use-arrivals';
import { useChime } from '../alerts/use-chime';
import { BoardPage } from '../kitchen/BoardPage';
import { ReadingLanguage } from '../kitchen/ReadingLanguage';
import { ServiceBoard } from './ServiceBoard';

export function ServiceScreen() {
  const board = useBoardItems();
  const open = useOpenRequests();
  const live = useLiveStatus() === 'live';
  const [cancelling, setCancelling] = useState<OrderItem>();
  const tap = useTapItems();
  const titleOf = useItemTitle();
  const chime = useChime();
  // A manager working the floor gets no alerts, and still has to hear a call.
  useArrivals(
    useRequests().data,
    ({ id }) => id,
    () => chime('call'),
  );

  return (
    <BoardPage title="Service" actions={<ReadingLanguage />}>
      <QueryState query={open}>
        {(requests) => (
          <QueryState query={board}>
            {(items) => (
              // As the dialog closes, the second half of a double tap would land on the board.
              <Place at={String(!cancelling)}>
                <ServiceBoard
                  requests={requests}
                  items={items}
                  current={live && !board.error && !open.error}
                  onCancel={setCancelling}
                />
              </Place>
            )}
          </QueryState>
        )}
      </QueryState>
      {cancelling && (
        <ConfirmDialog
          destructive
          title={`Cancel ${titleOf(cancelling)}?`}
          message={`The kitchen is told, and it comes off the bill for ${tableName(cancelling.tableLabel)}.`}
          confirmLabel="Cancel item"
          cancelLabel="Keep it"
          onConfirm={() => tap([cancelling], 'cancelled')}
          onClose={() => setCancelling(undefined)}
        />
      )}
    </BoardPage>
  );
}
