import { foldText, searchFor } from '@tableside/core/search-text';
import { tableName } from '@tableside/core/table-name';
import Armchair from 'lucide-react-native/icons/armchair';
import { useState } from 'react';
import { Chips } from '../../components/Chip';
import { Page } from '../../components/Page';
import { RowList } from '../../components/RowList';
import { SearchField } from '../../components/SearchField';
import { Empty, QueryState } from '../../components/States';
import { useSessions, useTables } from '../../services/reads';
import { SessionDialog } from './SessionDialog';
import { TableRow } from './TableRow';

const FILTERS = [
  { value: null, label: 'All' },
  { value: true, label: 'In use' },
  { value: false, label: 'Free' },
];

export function FloorScreen() {
  const tables = useTables();
  const sessions = useSessions();
  const [search, setSearch] = useState('');
  const [inUse, setInUse] = useState<boolean | null>(null);
  const [openId, setOpenId] = useState<string>();

  const sessionAt = new Map(sessions.data?.map((one) => [one.tableId, one]));
  const opened = sessions.data?.find(({ id }) => id === openId);
  const all = tables.data ?? [];
  const matches = searchFor(search);
  const found = all.filter(
    ({ id, label }) =>
      (inUse === null || sessionAt.has(id) === inUse) &&
      matches(foldText(tableName(label))),
  );

  const list = () => (
    <RowList
      records={found}
      draw={(table) => (
        <TableRow
          table={table}
          session={sessionAt.get(table.id)}
          onOpen={setOpenId}
        />
      )}
      empty={
        all.length > 0 ? (
          <Empty icon={Armchair} title="No table matches" />
        ) : (
          <Empty
            icon={Armchair}
            title="No tables yet"
            message="An admin adds them under Tables."
          />
        )
      }
    />
  );

  return (
    <Page title="Floor" scroll={false}>
      <SearchField label="Search tables" value={search} onChange={setSearch} />
      <Chips
        label="Show"
        options={FILTERS}
        selected={inUse}
        onPress={setInUse}
      />
      <QueryState query={tables}>
        {() => <QueryState query={sessions}>{list}</QueryState>}
      </QueryState>
      {opened && (
        <SessionDialog
          session={opened}
          freeTables={all.filter(({ id }) => !sessionAt.has(id))}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Page>
  );
}
