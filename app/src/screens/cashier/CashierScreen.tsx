import { useRoute, type RouteProp } from '@react-navigation/native';
import type { LiveSession } from '@tableside/core/api';
import { tableName } from '@tableside/core/table-name';
import { sizes } from '@tableside/design';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { layout } from '../../components/layout';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { SearchedRows } from '../../components/SearchedRows';
import { SessionBadge } from '../../components/SessionBadge';
import { Empty, QueryState } from '../../components/States';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/hooks';
import type { StaffTabParams } from '../../navigation/routes';
import { useMoney, useTimeOfDay } from '../../services/formats';
import { useSessions } from '../../services/reads';
import { SoundPrompt, useSoundBlocked } from '../alerts/SoundPrompt';
import { ClosedNotice } from './ClosedNotice';

const URGENCY: LiveSession['status'][] = ['billRequested', 'paid', 'open'];

const byUrgency = (a: LiveSession, b: LiveSession) =>
  URGENCY.indexOf(a.status) - URGENCY.indexOf(b.status);

const titleOf = ({ tableLabel }: LiveSession) => tableName(tableLabel);

export function CashierScreen() {
  const silent = useSoundBlocked();
  const { params } = useRoute<RouteProp<StaffTabParams, 'Cashier'>>();
  return (
    <Page title="Cashier" footer={silent && <SoundPrompt />}>
      {!!params?.closed && <ClosedNotice sessionId={params.closed} />}
      <QueryState query={useSessions()}>
        {(sessions) =>
          sessions.length === 0 ? (
            <Empty
              icon={ReceiptText}
              title="No open tables"
              message="A table appears here as soon as guests join it."
            />
          ) : (
            <SearchedRows
              label="Search tables"
              records={[...sessions].sort(byUrgency)}
              textOf={titleOf}
            >
              {(session) => <OpenTable key={session.id} session={session} />}
            </SearchedRows>
          )
        }
      </QueryState>
    </Page>
  );
}

function OpenTable({ session }: { session: LiveSession }) {
  const navigation = useAppNavigation();
  const money = useMoney();
  const timeOfDay = useTimeOfDay();
  const { id, status, subtotalMinor, openedAt } = session;
  const open = () => navigation.navigate('CashierBill', { sessionId: id });
  return (
    <Row
      testID="open-table"
      title={titleOf(session)}
      detail={`${money(subtotalMinor)} ordered · since ${timeOfDay(openedAt)}`}
      onPress={open}
    >
      {status !== 'open' && (
        <Touchable
          onPress={open}
          style={[layout.row, { minHeight: sizes.touch }]}
        >
          <SessionBadge status={status} />
        </Touchable>
      )}
    </Row>
  );
}
