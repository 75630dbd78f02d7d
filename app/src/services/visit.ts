import type { Menu, Reply } from '@tableside/core/api';
import { normaliseTableCode } from '@tableside/core/table-code';
import { nanoid } from '@reduxjs/toolkit';
import { useMutation } from '@tanstack/react-query';
import type { Connection } from '../live/connection';
import { useConnection } from '../live/hooks';
import { useWantedLang } from '../locales/wanted-lang';
import { takeArrival } from '../platform/first-screen';
import { readKey } from './api-hooks';
import { storedVisit } from './credentials';
import { keys } from './query-keys';

type Joined = Reply<'POST /sessions'>;

/** A menu that is already at hand, with the `lang` query that it answers. */
interface KnownMenu {
  lang: string;
  menu: Menu;
}

let justJoined: (Joined & { known?: KnownMenu }) | undefined;

/** Makes a joined Session this device's visit. */
function startVisit(code: string, joined: Joined, known?: KnownMenu): void {
  justJoined = { ...joined, known };
  storedVisit.set({
    token: joined.token,
    cacheId: nanoid(),
    code: normaliseTableCode(code),
    sessionId: joined.session.id,
    expired: false,
  });
}

/** Spares a new visit the requests that joining has already answered. */
export function seedVisit({ queryClient, sessions }: Connection): void {
  if (justJoined && justJoined.token === storedVisit.get()?.token) {
    const { session, restaurant, known } = justJoined;
    queryClient.setQueryData(sessions.currentQuery.queryKey, session);
    queryClient.setQueryData(
      readKey(keys.restaurant, 'GET /restaurant'),
      restaurant,
    );
    if (known) {
      const key = readKey(keys.menu, 'GET /menu', {
        query: { lang: known.lang },
      });
      queryClient.setQueryData(key, known.menu);
    }
  }
  justJoined = undefined;
}

/** Makes the table that the server's page has joined this device's visit, before anything is drawn. */
export async function adoptArrival(): Promise<void> {
  const arrival = await takeArrival();
  if (!arrival) return;
  const { code, joined, lang, menu } = arrival;
  startVisit(code, joined, menu && { lang, menu });
}

export function useJoinTable() {
  const { request } = useConnection();
  const lang = useWantedLang();
  return useMutation({
    mutationFn: async (code: string) =>
      startVisit(
        code,
        await request('POST /sessions', { body: { code, lang } }),
      ),
  });
}
