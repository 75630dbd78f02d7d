import { useSyncExternalStore } from 'react';
import type { Observable } from './observable';

export function useObservable<T>(
  value: Pick<Observable<T>, 'get' | 'subscribe'>,
): T {
  return useSyncExternalStore(value.subscribe, value.get);
}
