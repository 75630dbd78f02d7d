import { colors, sizes, space } from '@tableside/design';
import Radio from 'lucide-react-native/icons/radio';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../components/Badge';
import { layout, useIsWide } from '../components/layout';
import { Notice } from '../components/Notice';
import { Text } from '../components/Text';
import { useLiveStatus } from '../live/hooks';
import { AlertBell } from '../screens/alerts/AlertBell';
import { SoundToggle } from '../screens/alerts/SoundToggle';
import { AccountMenu } from '../screens/sign-in/AccountMenu';
import { useRestaurant } from '../services/reads';

const STATUS_BADGES = {
  live: { tone: 'served', icon: Radio, label: 'Live' },
  connecting: { tone: 'neutral', icon: RefreshCw, label: 'Connecting' },
  offline: { tone: 'cancelled', icon: WifiOff, label: 'Offline' },
} as const;

export function TopBar() {
  const wide = useIsWide();
  return (
    <View role="banner" style={[styles.bar, wide && styles.wide]}>
      <Text
        variant={wide ? 'section' : 'name'}
        color={colors.green}
        numberOfLines={1}
        style={layout.fill}
      >
        {useRestaurant().data?.name}
      </Text>
      <Badge {...STATUS_BADGES[useLiveStatus()]} />
      <SoundToggle />
      <AlertBell />
      <AccountMenu />
    </View>
  );
}

export function OfflineBanner() {
  if (useLiveStatus() !== 'offline') return null;
  return (
    <Notice
      kind="error"
      icon={WifiOff}
      title="No connection"
      message="This screen may be out of date. It will catch up by itself."
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    ...layout.row,
    gap: 2,
    minHeight: sizes.topBar,
    paddingStart: space.lg,
    paddingEnd: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  wide: { gap: space.sm, paddingEnd: space.lg },
  banner: { marginHorizontal: space.lg, marginTop: space.sm },
});
