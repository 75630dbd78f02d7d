import { useWrite } from './api-hooks';
import { keys } from './query-keys';

export const useOpenTable = () =>
  useWrite('POST /tables/:id/session', [keys.sessions]);

export const useMoveSession = () =>
  useWrite('POST /sessions/:id/move', [keys.sessions]);

export const useReopenSession = () =>
  useWrite('POST /sessions/:id/reopen', [keys.sessions, keys.requests]);

export const useRemovePhone = () =>
  useWrite('DELETE /sessions/:id/phones/:phoneId', [keys.sessions]);
