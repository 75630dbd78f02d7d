import { MENU_FILE_TYPES, type MenuFileFormat } from '@tableside/core/api';
import { useMutation } from '@tanstack/react-query';
import { useConnection } from '../live/hooks';
import { saveFile } from '../platform/files';

export function useExportMenu() {
  const { request } = useConnection();
  return useMutation({
    async mutationFn(format: MenuFileFormat) {
      const bytes = await request('GET /menu/export', {
        query: { format },
        download: true,
      });
      await saveFile(`menu.${format}`, bytes, MENU_FILE_TYPES[format]);
    },
  });
}
