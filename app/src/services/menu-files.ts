import { MENU_FILE_TYPES, type MenuFileFormat } from '@tableside/core/api';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useConnection } from '../live/hooks';
import { saveFile, type PickedFile } from '../platform/files';
import { WHOLE_MENU } from './menu-editor';
import { uploadForm } from './upload-form';

/** What the admin has overruled in how a file is read. */
export interface ReadingChoices {
  columns: Record<string, string>;
  sheet?: string;
  encoding?: string;
  decimalMark?: string;
}

export interface MenuUpload {
  file: PickedFile;
  choices: ReadingChoices;
}

/** Sends a menu file, to preview it or to import it. `sent` is how much of it has left, from 0 to 1. */
export function useImportMenu(dryRun: boolean) {
  const { request, queryClient } = useConnection();
  const [sent, setSent] = useState(0);
  const mutation = useMutation({
    async mutationFn({ file, choices: { columns, ...rest } }: MenuUpload) {
      setSent(0);
      const fields = Object.entries(rest).filter(([, value]) => value);
      return request('POST /menu/import', {
        query: { dryRun: String(dryRun) },
        form: await uploadForm(file, {
          ...Object.fromEntries(fields),
          columns: JSON.stringify(columns),
        }),
        onProgress: setSent,
      });
    },
    onSuccess() {
      if (dryRun) return;
      for (const queryKey of WHOLE_MENU)
        void queryClient.invalidateQueries({ queryKey });
    },
  });
  return { ...mutation, sent };
}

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
