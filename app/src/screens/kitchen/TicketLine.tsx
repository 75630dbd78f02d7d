import type { OrderItem } from '@tableside/core/api';
import { colors, radius, space, tones } from '@tableside/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { useItemTitle, useStaffName } from '../../services/formats';

interface Props {
  item: OrderItem;
  /** Under the words: a timer or a state. */
  footnote: ReactNode;
  /** At the row's end, or beneath it where there is no room. */
  action?: ReactNode;
}

/** An item as staff read it. Nothing is ever cut short. */
export function TicketLine({ item, footnote, action }: Props) {
  const titleOf = useItemTitle();
  const nameOf = useStaffName();
  const cancelled = item.status === 'cancelled';
  return (
    <View testID="ticket-line" style={[styles.line, cancelled && styles.void]}>
      <View style={styles.words}>
        <Text variant="name" weight="bold" style={cancelled && styles.struck}>
          {titleOf(item)}
        </Text>
        {item.choices.length > 0 && (
          <Text color={colors.secondaryOnPanel}>
            {item.choices.map((choice) => nameOf(choice.names)).join(' · ')}
          </Text>
        )}
        {item.note !== '' && (
          <Text
            weight="semibold"
            color={tones.warning.text}
            style={styles.note}
          >
            {item.note}
          </Text>
        )}
        {footnote}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    ...layout.wrap,
    justifyContent: 'flex-end',
    paddingHorizontal: space.md,
    paddingVertical: space.sm + 2,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  void: { backgroundColor: tones.cancelled.fill },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 130,
    gap: 2,
  },
  struck: { textDecorationLine: 'line-through' },
  note: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: radius.row,
    backgroundColor: tones.warning.fill,
    overflow: 'hidden',
  },
});
