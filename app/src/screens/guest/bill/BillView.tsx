import type { Bill } from '@tableside/core/api';
import type { Texts } from '@tableside/core/translation';
import { colors, radius, space } from '@tableside/design';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../../components/layout';
import { Row, Rows } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useTexts } from '../../../locales/texts';
import { useBillRows } from './bill-rows';

interface Props {
  bill: Bill;
  nameOf: (names: Texts) => string;
}

export function BillView({ bill, nameOf }: Props) {
  const { t } = useTexts();
  const { lines, sums } = useBillRows(bill, nameOf);
  return (
    <>
      <Rows>
        {lines.map(({ id, label, detail, amount }) => (
          <Row key={id} title={label} detail={detail}>
            <Text style={styles.amount}>{amount}</Text>
          </Row>
        ))}
        {lines.length === 0 && <Row title={t('table.empty')} />}
      </Rows>
      <View style={styles.summary}>
        {sums.map(({ id, label, amount }) => {
          const variant = id === 'total' ? 'section' : 'body';
          return (
            <View key={id} testID={`bill-${id}`} style={layout.spread}>
              <Text variant={variant} style={layout.shrink}>
                {label}
              </Text>
              <Text variant={variant}>{amount}</Text>
            </View>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  amount: { marginEnd: space.xs },
  summary: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.panel,
  },
});
