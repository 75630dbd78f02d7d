import type { Table } from '@tableside/core/api';
import { tablePath } from '@tableside/core/table-code';
import { tableName } from '@tableside/core/table-name';
import { widths } from '@tableside/design';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Dialog } from '../../../components/Dialog';
import { Text } from '../../../components/Text';
import { useReplaceTableCode } from '../../../services/tables';
import { LinkQr } from '../LinkQr';

interface Props {
  table: Table;
  onPrint?: () => void;
  onClose: () => void;
}

export function TableQrDialog({ table, onPrint, onClose }: Props) {
  const replace = useReplaceTableCode();
  const [replacing, setReplacing] = useState(false);
  return (
    <Dialog
      title={tableName(table.label)}
      maxWidth={widths.form}
      onClose={onClose}
      actions={
        <>
          <Button
            look="outlined"
            label="Replace code"
            onPress={() => setReplacing(true)}
          />
          {onPrint && (
            <Button icon={Printer} label="Print card" onPress={onPrint} />
          )}
        </>
      }
    >
      <LinkQr path={tablePath(table.code)} label="The table’s QR code" />
      <Text variant="title" centred selectable testID="table-code">
        {table.code}
      </Text>
      {replacing && (
        <ConfirmDialog
          title="Replace this table’s code?"
          message="The printed card stops working, so print a new one. Guests who are seated now can carry on."
          confirmLabel="Replace"
          onConfirm={() => replace.mutateAsync({ params: table })}
          onClose={() => setReplacing(false)}
        />
      )}
    </Dialog>
  );
}
