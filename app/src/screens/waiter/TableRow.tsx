import type { LiveSession, Table } from '@tableside/core/api';
import { tableName } from '@tableside/core/table-name';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { SessionBadge } from '../../components/SessionBadge';
import { useFailureToast } from '../../components/use-failure-toast';
import { useAppNavigation } from '../../navigation/hooks';
import { useOpenTable } from '../../services/floor';
import { useMoney, useTimeOfDay } from '../../services/formats';
import { counted } from '../counted';

interface Props {
  table: Table;
  session: LiveSession | undefined;
  onOpen: (sessionId: string) => void;
}

export function TableRow({ table, session, onOpen }: Props) {
  const navigation = useAppNavigation();
  const openTable = useOpenTable();
  const showFailure = useFailureToast();
  const timeOfDay = useTimeOfDay();
  const money = useMoney();
  const name = tableName(table.label);

  async function order() {
    const { id } =
      session ?? (await openTable.mutateAsync({ params: { id: table.id } }));
    navigation.navigate('OrderForTable', {
      sessionId: id,
      screen: 'OrderMenu',
    });
  }

  const facts = session
    ? [
        `Since ${timeOfDay(session.openedAt)}`,
        counted(session.phones.length, 'phone'),
        money(session.subtotalMinor),
      ]
    : ['Free', counted(table.seats, 'seat')];
  return (
    <Row
      testID="floor-table"
      title={name}
      detail={facts.join(' · ')}
      onPress={session && (() => onOpen(session.id))}
    >
      {session && <SessionBadge status={session.status} />}
      {session && (
        <IconButton
          icon={EllipsisVertical}
          label={`Options for ${name}`}
          onPress={() => onOpen(session.id)}
        />
      )}
      {session?.status !== 'paid' && (
        <Button
          look={session ? 'filled' : 'outlined'}
          label="Order"
          aria-label={`Order for ${name}`}
          busy={openTable.isPending}
          onPress={() => void order().catch(showFailure)}
        />
      )}
    </Row>
  );
}
