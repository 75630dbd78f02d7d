import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useConnection } from '../live/hooks';
import { createTapQueue } from '../live/tap-queue';
import { storageKey } from '../store/storage-key';
import { TapQueueContext } from './board';
import { useAccount } from './reads';

/** Taps are stored per person and restaurant, so they are never sent in someone else's name. */
export function TapQueueProvider({ children }: { children: ReactNode }) {
  const connection = useConnection();
  const account = useAccount().data;
  const key =
    account && storageKey(`taps.${account.restaurantId}.${account.userId}`);
  const queue = useMemo(
    () =>
      key
        ? createTapQueue({ connection, storage: AsyncStorage, storageKey: key })
        : null,
    [connection, key],
  );
  useEffect(() => queue?.start(), [queue]);

  return queue && <TapQueueContext value={queue}>{children}</TapQueueContext>;
}
