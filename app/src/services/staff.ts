import { useRead, useWrite } from './api-hooks';
import { keys } from './query-keys';

export const useStaff = () => useRead(keys.staff, 'GET /staff');
export const useInvite = () => useWrite('POST /staff', [keys.staff]);
export const useSetPosition = () =>
  useWrite('PUT /staff/:userId', [keys.staff, keys.account]);
export const useCreateDeviceLink = () =>
  useWrite('POST /staff/:userId/device-link');
