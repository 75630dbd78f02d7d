import { radius, sizes, space, tones } from '@tableside/design';
import BellOff from 'lucide-react-native/icons/bell-off';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import type { useNotifications } from './use-notifications';

export function NotificationBanner({
  permission,
  ask,
}: ReturnType<typeof useNotifications>) {
  const [dismissed, setDismissed] = useState(false);
  if (dismissed || (permission !== 'askable' && permission !== 'denied'))
    return null;
  // A page can neither ask twice nor open the browser's settings.
  const blocked = permission === 'denied' && Platform.OS === 'web';
  return (
    <View role="status" style={styles.banner}>
      <BellOff size={sizes.smallIcon} color={tones.warning.text} />
      <Text variant="secondary" color={tones.warning.text} style={layout.fill}>
        {blocked
          ? 'Notifications are off. Enable them in this site’s settings to get alerts in the background.'
          : 'Notifications are off, so alerts show only in the app.'}
      </Text>
      {!blocked && (
        <Button look="plain" label="Enable" onPress={() => void ask()} />
      )}
      <IconButton icon={X} label="Not now" onPress={() => setDismissed(true)} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...layout.row,
    marginHorizontal: space.lg,
    marginTop: space.sm,
    paddingStart: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: tones.warning.edge,
    backgroundColor: tones.warning.fill,
  },
});
