import { useWrite } from './api-hooks';
import { keys } from './query-keys';

/** Safe to repeat: the server merges a request into one that is still open. */
export const useMakeRequest = () =>
  useWrite('POST /requests', [keys.requests, keys.currentSession]);
