import type { LiveSession } from '@tableside/core/api';
import { tableName } from '@tableside/core/table-name';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { Badge } from '../../components/Badge';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { SearchedRows } from '../../components/SearchedRows';
import { Empty, QueryState } from '../../components/States';
import { useAppNavigation } from '../../navigation/hooks';
import { useMoney, useTimeOfDay } from '../../services/formats';
import { useSessions } from '../../services/reads';

const URGENCY: LiveSession['status'][] = ['billRequested', 'paid', 'open'];

const titleOf = ({ tableLabel }: LiveSession) => tableName(tableLabel);

export function CashierScreen() {
  return (
    <Page title="Cashier">
      <QueryState query={useSessions()}>
        {(sessions) =>
          sessions.length === 0 ? (
            <Empty
              icon={ReceiptText}
              title="No open tables"
              message="A table appears here as soon as guests join it."
            />
          ) : (
            <OpenTables sessions={sessions} />
          )
        }
      </QueryState>
    </Page>
  );
}

function OpenTables({ sessions }: { sessions: LiveSession[] }) {
  const navigation = useAppNavigation();
  const money = useMoney();
  const timeOfDay = useTimeOfDay();
  const byUrgency = [...sessions].sort(
    (a, b) => URGENCY.indexOf(a.status) - URGENCY.indexOf(b.status),
  );
  return (
    <SearchedRows label="Search tables" records={byUrgency} textOf={titleOf}>
      {(session) => (
        <Row
          key={session.id}
          testID="open-table"
          title={titleOf(session)}
          detail={`${money(session.subtotalMinor)} ordered · since ${timeOfDay(session.openedAt)}`}
          onPress={() =>
            navigation.navigate('CashierBill', { sessionId: session.id })
          }
        >
          {session.status === 'billRequested' && (
            <Badge tone="warning" icon={ReceiptText} label="Wants the bill" />
          )}
          {session.status === 'paid' && (
            <Badge tone="served" icon={CircleCheck} label="Paid" />
          )}
        </Row>
      )}
    </SearchedRows>
  );
}
