import { useWrite } from './api-hooks';
import { keys } from './query-keys';

export const useAddTable = () => useWrite('POST /tables', [keys.tables]);
export const useEditTable = () => useWrite('PATCH /tables/:id', [keys.tables]);
export const useDeleteTable = () =>
  useWrite('DELETE /tables/:id', [keys.tables]);
export const useReplaceTableCode = () =>
  useWrite('POST /tables/:id/replace-code', [keys.tables]);
