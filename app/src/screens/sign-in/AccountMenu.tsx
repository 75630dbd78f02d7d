import { colors, radius, sizes, widths } from '@tableside/design';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSignOut } from '../../services/sign-out';
import { useAccount } from '../../services/reads';
import { Memberships } from './Memberships';

export function AccountMenu() {
  const account = useAccount().data;
  const signOut = useSignOut();
  const [open, setOpen] = useState(false);
  if (!account) return null;
  const initials = (account.email ?? 'me').slice(0, 2).toUpperCase();
  return (
    <View>
      <Touchable
        aria-label={`Account ${initials}`}
        onPress={() => setOpen(true)}
        style={styles.avatar}
      >
        <Text weight="semibold">{initials}</Text>
      </Touchable>
      <CountBadge
        count={account.memberships.filter(({ accepted }) => !accepted).length}
        style={styles.count}
      />
      {open && (
        <Dialog
          title="Account"
          maxWidth={widths.form}
          onClose={() => setOpen(false)}
          actions={
            <Button
              look="outlined"
              icon={LogOut}
              label="Sign out"
              busy={signOut.isPending}
              onPress={signOut.mutate}
            />
          }
        >
          {!!account.email && <Text>{account.email}</Text>}
          <Memberships account={account} />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
  count: { top: 0, end: 0 },
});
