import { nanoid } from '@reduxjs/toolkit';
import type { SignedIn } from '@tableside/core/api';
import { observable } from '../live/observable';
import { useObservable } from '../live/use-observable';
import { onStorageChange } from '../platform/device';
import { secretStore } from '../platform/secret-store';
import { storageKey } from '../store/storage-key';
import { forgetQueries } from './query-persistence';

export interface Identity {
  token: string;
  /** Names the cache that belongs to this token. */
  cacheId: string;
}

export interface Visit extends Identity {
  code: string;
  sessionId: string;
  /** The token no longer stands. The visit is remembered so that a reload never joins the next party. */
  expired: boolean;
}

function storedSecret<T>(key: string) {
  let stored = secretStore.getItem(key);
  const parse = (): T | null => JSON.parse(stored ?? 'null');
  const value = observable(parse());
  onStorageChange(() => {
    const latest = secretStore.getItem(key);
    if (latest === stored) return;
    stored = latest;
    value.set(parse());
  });
  return {
    ...value,
    set(next: T | null) {
      stored = JSON.stringify(next);
      secretStore.setItem(key, stored);
      value.set(next);
    },
  };
}

// Kept apart, because one browser can be a guest in one tab and staff in another.
export const storedAccount = storedSecret<Identity>(storageKey('account'));
export const storedVisit = storedSecret<Visit>(storageKey('visit'));

export const useSignedIn = () => useObservable(storedAccount);
export const useVisit = () => useObservable(storedVisit);

/** Starts afresh with an empty cache, so it also serves a change of restaurant. */
export function signIn({ token }: Pick<SignedIn, 'token'>): void {
  storedAccount.set({ token, cacheId: nanoid() });
}

/** Forgets the account on this device. */
export function signOut(): void {
  storedAccount.set(null);
  void forgetQueries('staff');
}

/** Acts on a 401. One that comes late, for a token since replaced, changes nothing. */
export function dropToken(token: string): void {
  if (storedAccount.get()?.token === token) signOut();
  const visit = storedVisit.get();
  if (visit?.token === token && !visit.expired)
    storedVisit.set({ ...visit, expired: true });
}
