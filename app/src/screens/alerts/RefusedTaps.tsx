import { space } from '@tableside/design';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { ScrollView, StyleSheet } from 'react-native';
import { Notice } from '../../components/Notice';
import { useTapQueue, useTaps } from '../../services/board';
import { useArrivals } from './use-arrivals';
import { useChime } from './use-chime';

/** Taps that the server turned down. It stays until it is read: the cook may be making something that was cancelled. */
export function RefusedTaps() {
  const { refused } = useTaps();
  const { clearRefused } = useTapQueue();
  const chime = useChime();
  useArrivals(
    refused,
    (tap) => tap.id,
    () => {
      chime('trouble');
      void notificationAsync(NotificationFeedbackType.Error);
    },
  );
  if (refused.length === 0) return null;
  return (
    <ScrollView style={styles.banner}>
      <Notice
        kind="error"
        title={
          refused.length === 1
            ? 'A tap did not go through'
            : `${refused.length} taps did not go through`
        }
        message={refused
          .map(({ subject, reason }) => `${subject}: ${reason}`)
          .join('\n')}
        action={{ label: 'Got it', onPress: clearRefused }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexGrow: 0,
    maxHeight: '30%',
    marginHorizontal: space.lg,
    marginTop: space.sm,
  },
});
