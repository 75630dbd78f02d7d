import { sizes } from '@tableside/design';
import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { useInbox } from '../../services/alerts';
import { InboxDialog } from './InboxDialog';
import { ALERTED_ROLES, useHolds } from './use-holds';

export function AlertBell() {
  return useHolds(...ALERTED_ROLES) && <InboxButton />;
}

function InboxButton() {
  const [open, setOpen] = useState(false);
  const entries = useInbox().data ?? [];
  const unread = entries.filter((entry) => entry.unreadIds.length > 0).length;
  return (
    <View>
      <IconButton
        icon={Bell}
        iconSize={sizes.icon}
        label={unread > 0 ? `Alerts, ${unread} unread` : 'Alerts'}
        onPress={() => setOpen(true)}
      />
      <CountBadge count={unread} style={styles.count} />
      {open && <InboxDialog onClose={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ count: { top: 2, end: 0 } });
