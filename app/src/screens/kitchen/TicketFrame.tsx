import type { OrderItem } from '@tableside/core/api';
import { tableName } from '@tableside/core/table-name';
import { colors, sizes, space, tones } from '@tableside/design';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { useTexts } from '../../locales/texts';

interface Props {
  /** Any item of the order. */
  of: OrderItem;
  stripe: string;
  /** Drawn behind everything else. */
  backdrop?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

/** A ticket's card: its table, its number and its allergy band, above its lines. */
export function TicketFrame({
  of,
  stripe,
  backdrop,
  actions,
  children,
}: Props) {
  const { t } = useTexts();
  const table = tableName(of.tableLabel);
  const allergies = of.allergies.map((name) => t(`allergen.${name}`));
  return (
    <Card
      flush
      stripe={stripe}
      role="group"
      aria-label={`${table}, order ${of.orderNumber}`}
      testID="ticket"
    >
      {backdrop}
      <View style={styles.header}>
        <Text variant="title" heading={3} style={styles.table}>
          {table} <Text variant="secondary">#{of.orderNumber}</Text>
        </Text>
        <View style={styles.actions}>{actions}</View>
      </View>
      {allergies.length > 0 && (
        <View style={styles.allergy}>
          <TriangleAlert size={sizes.smallIcon} color={colors.white} />
          <Text weight="bold" color={colors.white} style={layout.fill}>
            Allergy: {allergies.join(', ').toLowerCase()}
          </Text>
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    ...layout.wrap,
    gap: 0,
    justifyContent: 'flex-end',
    minHeight: sizes.kitchenTouch + space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  table: { flexGrow: 1, flexShrink: 1, paddingVertical: space.xs },
  actions: { ...layout.row, gap: 0 },
  allergy: {
    ...layout.row,
    paddingHorizontal: space.md,
    paddingVertical: space.xs + 2,
    backgroundColor: tones.cancelled.text,
  },
});
