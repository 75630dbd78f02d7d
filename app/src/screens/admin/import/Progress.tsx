import { colors, radius, sizes, space } from '@tableside/design';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Text } from '../../../components/Text';

interface Props {
  /** How much of the file has left, from 0 to 1. */
  sent: number;
  /** What the server does once it has it all. */
  then: string;
}

export function Progress({ sent, then }: Props) {
  const sending = sent > 0 && sent < 1;
  const label = sending ? `Sending the file: ${Math.round(sent * 100)}%` : then;
  return (
    <View style={styles.progress}>
      <Text variant="secondary" role="status">
        {label}
      </Text>
      <View aria-hidden style={styles.track}>
        <ProgressBar
          progress={sent}
          indeterminate={!sending}
          color={colors.green}
          style={styles.bar}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.xs },
  track: { height: sizes.stripe },
  bar: {
    height: sizes.stripe,
    borderRadius: radius.pill,
    backgroundColor: colors.panel,
  },
});
