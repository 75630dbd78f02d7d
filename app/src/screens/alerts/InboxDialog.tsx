import type { Role } from '@tableside/core/roles';
import { colors, sizes } from '@tableside/design';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Dot from 'lucide-react-native/icons/circle-dot';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Row, Rows } from '../../components/Row';
import { Empty, QueryState } from '../../components/States';
import { useFailureToast } from '../../components/use-failure-toast';
import { useAppNavigation } from '../../navigation/hooks';
import type { StaffTabParams } from '../../navigation/routes';
import { useInbox, useMarkRead, type InboxEntry } from '../../services/alerts';
import { useTimeOfDay } from '../../services/formats';
import { ALERT_KINDS, subjectOf } from './alert-kinds';

/** Where each role acts on its alerts. */
const SCREENS: Partial<Record<Role, keyof StaffTabParams>> = {
  chef: 'Queue',
  waiter: 'Service',
  cashier: 'Cashier',
};

export function InboxDialog({ onClose }: { onClose: () => void }) {
  const inbox = useInbox();
  const markRead = useMarkRead();
  const navigation = useAppNavigation();
  const timeOfDay = useTimeOfDay();
  const showFailure = useFailureToast();
  const unreadIds = inbox.data?.flatMap((entry) => entry.unreadIds) ?? [];

  function read(ids: string[]) {
    if (ids.length === 0) return;
    markRead.mutateAsync({ body: { ids } }).catch(showFailure);
  }

  function follow(entry: InboxEntry) {
    read(entry.unreadIds);
    onClose();
    const screen = SCREENS[entry.targetRole];
    if (screen)
      navigation.navigate('Staff', {
        screen: 'StaffTabs',
        params: { screen },
        pop: true,
      });
  }

  function row(entry: InboxEntry) {
    const { title, icon: Icon } = ALERT_KINDS[entry.kind];
    const unread = entry.unreadIds.length > 0;
    return (
      <Row
        key={entry.key}
        title={title}
        detail={`${subjectOf(entry)} · ${timeOfDay(entry.createdAt)}`}
        leading={<Icon size={sizes.icon} color={colors.deepGreen} />}
        fill={unread ? colors.highlight : undefined}
        onPress={() => follow(entry)}
      >
        {unread && <Badge tone="new" icon={Dot} label="Unread" />}
      </Row>
    );
  }

  return (
    <Dialog
      title="Alerts"
      onClose={onClose}
      actions={
        unreadIds.length > 0 && (
          <Button
            look="outlined"
            icon={CheckCheck}
            label="Mark all read"
            busy={markRead.isPending}
            onPress={() => read(unreadIds)}
          />
        )
      }
    >
      <QueryState query={inbox}>
        {(entries) =>
          entries.length > 0 ? (
            <Rows>{entries.map(row)}</Rows>
          ) : (
            <Empty
              icon={Bell}
              title="No alerts yet"
              message="They arrive here as guests order and call."
            />
          )
        }
      </QueryState>
    </Dialog>
  );
}
