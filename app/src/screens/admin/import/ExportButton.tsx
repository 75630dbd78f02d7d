import type { MenuFileFormat } from '@tableside/core/api';
import { widths } from '@tableside/design';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { FailureNotice } from '../../../components/FailureNotice';
import { Text } from '../../../components/Text';
import { useExportMenu } from '../../../services/menu-files';

export function ExportButton() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        look="outlined"
        icon={Download}
        label="Export"
        onPress={() => setOpen(true)}
      />
      {open && <ExportDialog onClose={() => setOpen(false)} />}
    </>
  );
}

function ExportDialog({ onClose }: { onClose: () => void }) {
  const download = useExportMenu();
  const saving = (format: MenuFileFormat) => ({
    busy: download.isPending && download.variables === format,
    onPress: () => download.mutate(format, { onSuccess: onClose }),
  });
  return (
    <Dialog title="Export the menu" onClose={onClose} maxWidth={widths.form}>
      <Text>
        One sheet with every dish, translation, option, time slot and allergen.
        Change prices in it or hand it to a translator, then import it again.
      </Text>
      <FailureNotice error={download.error} />
      <Button label="Excel workbook (.xlsx)" {...saving('xlsx')} />
      <Button look="outlined" label="CSV file" {...saving('csv')} />
    </Dialog>
  );
}
