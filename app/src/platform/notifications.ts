import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import type { Notifier } from './notifier';

const CHANNEL = 'alerts';

/** Android 13 shows its permission prompt only once a channel exists. Elsewhere this does nothing. */
const openChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Orders and calls',
    importance: Notifications.AndroidImportance.HIGH,
  });

export const notifications: Notifier = {
  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'askable' : 'denied';
  },
  async ask() {
    const { canAskAgain } = await Notifications.getPermissionsAsync();
    if (!canAskAgain) return Linking.openSettings();
    await openChannel();
    await Notifications.requestPermissionsAsync();
  },
  async show(title, body) {
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: { channelId: CHANNEL },
    });
  },
  // Android has a token only in a build that was given a push vendor's keys.
  pushToken: () =>
    Notifications.getDevicePushTokenAsync().then(
      ({ data }) => String(data),
      () => null,
    ),
};
