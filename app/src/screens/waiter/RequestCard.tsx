import type { ServiceRequest } from '@tableside/core/api';
import { tableName } from '@tableside/core/table-name';
import { colors, sizes, space, tones } from '@tableside/design';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { SteadyButton } from '../../components/SteadyButton';
import { Text } from '../../components/Text';
import { useTap } from '../../services/board';
import { ALERT_KINDS } from '../alerts/alert-kinds';
import { Highlight } from '../kitchen/Highlight';
import { Timer } from '../kitchen/Timer';
import { elapsed } from '../kitchen/timing';

const TYPES = {
  callWaiter: { ...ALERT_KINDS.waiterCalled, stripe: colors.call },
  bill: { ...ALERT_KINDS.billRequested, stripe: tones.warning.edge },
};

export function RequestCard({ request }: { request: ServiceRequest }) {
  const tap = useTap();
  const { title, icon: Icon, stripe } = TYPES[request.type];
  const table = tableName(request.tableLabel);
  const subject = `${title}, ${table}`;
  return (
    <Card flush stripe={stripe} testID="request" style={styles.card}>
      <Highlight since={request.createdAt} />
      <View style={styles.words}>
        <Text variant="title" heading={3}>
          {table}
        </Text>
        <View style={layout.row}>
          <Icon size={sizes.smallIcon} color={colors.ink} />
          <Text weight="semibold" style={layout.shrink}>
            {title}
          </Text>
        </View>
        <Timer text={(now) => `Waiting ${elapsed(request.createdAt, now)}`} />
      </View>
      <SteadyButton
        label="Acknowledge"
        aria-label={`Acknowledge: ${subject}`}
        onPress={() => tap({ id: request.id, to: 'acknowledged', subject })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...layout.wrap, justifyContent: 'flex-end', padding: space.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: 2 },
});
