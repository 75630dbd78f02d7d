import type { Table } from '@tableside/core/api';
import { tableName } from '@tableside/core/table-name';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Page } from '../../../components/Page';
import { Row } from '../../../components/Row';
import { SearchedRows } from '../../../components/SearchedRows';
import { Empty, QueryState } from '../../../components/States';
import { printTableCards } from '../../../printing/table-cards';
import { usePublicAddress } from '../../../services/public-address';
import { useRestaurant, useTables } from '../../../services/reads';
import { counted } from '../../counted';
import { NoAddressNotice } from '../LinkQr';
import { TableDialog } from './TableDialog';
import { TableQrDialog } from './TableQrDialog';

export function TablesScreen() {
  const query = useTables();
  const tables = query.data ?? [];
  const address = usePublicAddress();
  const restaurantName = useRestaurant().data?.name ?? '';
  const [open, setOpen] = useState<{ dialog: 'form' | 'qr'; id?: string }>();
  const chosen = tables.find(({ id }) => id === open?.id);
  const close = () => setOpen(undefined);
  const print = address
    ? (some: Table[]) => printTableCards(restaurantName, address, some)
    : undefined;

  const drawTable = ({ id, label, seats, code }: Table) => (
    <Row
      key={id}
      title={tableName(label)}
      detail={`${counted(seats, 'seat')} · code ${code}`}
    >
      <IconButton
        icon={QrCode}
        label={`QR code of ${tableName(label)}`}
        onPress={() => setOpen({ dialog: 'qr', id })}
      />
      <IconButton
        icon={Pencil}
        label={`Edit ${tableName(label)}`}
        onPress={() => setOpen({ dialog: 'form', id })}
      />
    </Row>
  );

  return (
    <Page
      title="Tables"
      actions={
        <>
          {print && tables.length > 0 && (
            <Button
              look="outlined"
              icon={Printer}
              label="Print all"
              onPress={() => print(tables)}
            />
          )}
          <Button
            icon={Plus}
            label="Add table"
            onPress={() => setOpen({ dialog: 'form' })}
          />
        </>
      }
    >
      {address === null && <NoAddressNotice />}
      <QueryState query={query}>
        {() =>
          tables.length === 0 ? (
            <Empty
              icon={QrCode}
              title="No tables yet"
              message="Each table that you add gets a QR code for its guests to scan."
            />
          ) : (
            <SearchedRows
              label="Search tables"
              records={tables}
              textOf={({ label, code }) => `${tableName(label)} ${code}`}
            >
              {drawTable}
            </SearchedRows>
          )
        }
      </QueryState>
      {open?.dialog === 'form' && (chosen || !open.id) && (
        <TableDialog table={chosen} onClose={close} />
      )}
      {open?.dialog === 'qr' && chosen && (
        <TableQrDialog
          table={chosen}
          onPrint={print && (() => print([chosen]))}
          onClose={close}
        />
      )}
    </Page>
  );
}
