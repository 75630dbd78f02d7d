import { createContext, use, useEffect } from 'react';
import type { Connection } from './connection';
import type { LiveStatus } from './socket';
import { useObservable } from './use-observable';

export const ConnectionContext = createContext<Connection | null>(null);

export function useConnection(): Connection {
  const connection = use(ConnectionContext);
  if (!connection)
    throw new Error('There is no ConnectionProvider above this screen.');
  return connection;
}

/** Keeps the socket open while the caller is mounted. */
export function useStayLive(wanted = true): void {
  const { start } = useConnection();
  useEffect(() => (wanted ? start() : undefined), [start, wanted]);
}

export function useLiveStatus(): LiveStatus {
  return useObservable(useConnection().status);
}
