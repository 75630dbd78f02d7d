import type { ImportReport } from '@tableside/core/api';
import { LIMITS } from '@tableside/core/limits';
import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { showToast } from '../../../components/Toast';
import {
  useImportMenu,
  type MenuUpload,
  type ReadingChoices,
} from '../../../services/menu-files';

/** A file's way from being picked, through previews, to being imported. */
export function useMenuImport() {
  const [upload, setUpload] = useState<MenuUpload>();
  /** The latest preview, which stays on screen while the next is fetched. */
  const [report, setReport] = useState<ImportReport>();
  const preview = useImportMenu(true);
  const confirmation = useImportMenu(false);

  function read(next: MenuUpload) {
    setUpload(next);
    confirmation.reset();
    preview.mutate(next, { onSuccess: setReport });
  }

  async function pick() {
    // No filter by type: phones disagree on what a CSV file is, and would grey it out.
    const file = (await getDocumentAsync()).assets?.[0];
    if (!file) return;
    if ((file.size ?? 0) > LIMITS.menuFileBytes)
      return showToast(
        `That file is over ${LIMITS.menuFileBytes / 1024 / 1024} MB. Save it without its pictures, or as CSV.`,
        'error',
      );
    setReport(undefined);
    read({ file, choices: { columns: {} } });
  }

  return {
    upload,
    report,
    preview,
    confirmation,
    pick: () =>
      void pick().catch(() =>
        showToast('That file cannot be opened.', 'error'),
      ),
    choose: (choices: Partial<ReadingChoices>) =>
      upload && read({ ...upload, choices: { ...upload.choices, ...choices } }),
    confirm: () => upload && confirmation.mutate(upload),
  };
}

export type MenuImport = ReturnType<typeof useMenuImport>;
