import {
  IsRestoringProvider,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { createConnection, type Connection } from '../live/connection';
import { ConnectionContext } from '../live/hooks';
import { device } from '../platform/device';
import { serverUrl } from '../platform/server-url';
import { dropToken, type Identity } from './credentials';
import { persistQueries, type Side } from './query-persistence';

interface Caller extends Identity {
  side: Side;
  /** Fills the new cache with what is already known. */
  seed?: (connection: Connection) => void;
}

interface Props {
  /** Read once: give the provider the token's `cacheId` as its key. Without it, requests are anonymous. */
  caller?: Caller;
  children: ReactNode;
}

/** Gives the screens below it one token's requests, cache and socket. */
export function ConnectionProvider({ caller, children }: Props) {
  const [connection] = useState(() => {
    const created = createConnection({
      serverUrl,
      device,
      WebSocket,
      token: caller?.token,
      onSignedOut: () => caller && dropToken(caller.token),
    });
    caller?.seed?.(created);
    return created;
  });
  const [restoring, setRestoring] = useState(caller !== undefined);
  const { side, cacheId } = caller ?? {};

  useEffect(() => {
    if (!side || !cacheId) return;
    const { stop, restored } = persistQueries(
      connection.queryClient,
      side,
      cacheId,
    );
    const finish = () => setRestoring(false);
    restored.then(finish, finish);
    return stop;
  }, [connection, side, cacheId]);

  return (
    <ConnectionContext value={connection}>
      <QueryClientProvider client={connection.queryClient}>
        <IsRestoringProvider value={restoring}>{children}</IsRestoringProvider>
      </QueryClientProvider>
    </ConnectionContext>
  );
}
