import type { LiveSession, Session } from '@tableside/core/api';
import { queryOptions, type QueryClient } from '@tanstack/react-query';
import type { Request } from '../services/client';
import { keys } from '../services/query-keys';
import { createLedger, newerOf } from './ledger';

function updated(
  list: LiveSession[],
  news: Map<string, Session>,
): LiveSession[] {
  return list
    .map((session) => ({
      ...session,
      ...newerOf<Session>(session, news.get(session.id)),
    }))
    .filter((session) => session.status !== 'closed');
}

/** The guest's own Session and the staff's list, in which no reply replaces a newer revision. */
export function createSessionCache(queryClient: QueryClient, request: Request) {
  const ledger = createLedger<Session>();

  const currentQuery = queryOptions({
    queryKey: keys.currentSession,
    queryFn: async () => {
      const { answer, meanwhile } = await ledger.during(() =>
        request('GET /sessions/current'),
      );
      return newerOf(answer, meanwhile.get(answer.id));
    },
  });

  const listQuery = queryOptions({
    queryKey: keys.sessions,
    queryFn: async () => {
      const { answer, meanwhile } = await ledger.during(() =>
        request('GET /sessions'),
      );
      return updated(answer, meanwhile);
    },
  });

  /** Takes in a Session from a frame or from a reply. */
  function accept(session: Session): void {
    if (!ledger.note(session)) return;
    queryClient.setQueryData(currentQuery.queryKey, (current) =>
      current?.id === session.id ? newerOf(current, session) : undefined,
    );
    queryClient.setQueryData(
      listQuery.queryKey,
      (list) => list && updated(list, new Map([[session.id, session]])),
    );
  }

  return { currentQuery, listQuery, accept };
}
