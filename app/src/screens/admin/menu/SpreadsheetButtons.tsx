import { useFocusEffect } from '@react-navigation/native';
import { widths } from '@tableside/design';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useCallback, useState } from 'react';
import { Dialog } from '../../../components/Dialog';
import { IconButton } from '../../../components/IconButton';
import { useIsWide } from '../../../components/layout';
import { ExportButton } from '../import/ExportButton';
import { ImportButton } from '../import/ImportButton';

/** Import and Export: side by side at a desk, behind one button on a phone. */
export function SpreadsheetButtons() {
  const wide = useIsWide();
  const [open, setOpen] = useState(false);
  useFocusEffect(useCallback(() => () => setOpen(false), []));
  const buttons = (
    <>
      <ImportButton />
      <ExportButton />
    </>
  );
  if (wide) return buttons;
  return (
    <>
      <IconButton
        icon={FileSpreadsheet}
        label="Import or export"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title="The menu as a spreadsheet"
          maxWidth={widths.form}
          onClose={() => setOpen(false)}
        >
          {buttons}
        </Dialog>
      )}
    </>
  );
}
