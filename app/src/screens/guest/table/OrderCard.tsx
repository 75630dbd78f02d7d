import type { OrderItem } from '@tableside/core/api';
import { isQueued, type ItemStatus } from '@tableside/core/item-status';
import { colors, space, tones } from '@tableside/design';
import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { StatusBadge } from '../../../components/StatusBadge';
import { Text } from '../../../components/Text';
import { useClock } from '../../../live/use-clock';
import { useTexts } from '../../../locales/texts';
import { useMenuName, useQtyName } from '../../../ordering/item-names';
import { useOrdering } from '../../../ordering/ordering-context';
import type { Ticket } from '../../../ordering/ticket';
import { waitEstimate } from '../../../ordering/wait-estimate';
import { useTimeOfDay } from '../../../services/formats';
import { RateButton } from './RateButton';
import { useOrderAgain } from './use-order-again';

/** An order's stripe has the colour of the first of these that one of its items is in. */
const STRIPE_ORDER: ItemStatus[] = ['preparing', 'new', 'ready', 'served'];

export function OrderCard({ items }: { items: Ticket }) {
  const { t } = useTexts();
  const { status } = useOrdering();
  const orderAgain = useOrderAgain();
  const [first] = items;

  const title = t('table.order', { number: first.orderNumber });
  const stripe =
    STRIPE_ORDER.find((one) => items.some((item) => item.status === one)) ??
    'cancelled';
  const served = items.filter((item) => item.status === 'served');
  const finished = !items.some((item) => isQueued(item.status));

  return (
    <Card
      role="group"
      aria-label={title}
      stripe={tones[stripe].edge}
      style={styles.card}
    >
      <View style={styles.header}>
        <Text variant="name" weight="bold" heading={2}>
          {title}
        </Text>
        <Timing items={items} />
      </View>
      <Divider />
      <View role="list" aria-live="polite" style={layout.stack}>
        {items.map((item) => (
          <ItemRow key={item.id} item={item} />
        ))}
      </View>
      {first.allergies.length > 0 && (
        <Text variant="secondary" weight="medium" color={tones.warning.text}>
          {t('table.allergies', {
            list: first.allergies
              .map((allergen) => t(`allergen.${allergen}`))
              .join(' · '),
          })}
        </Text>
      )}
      {served.length > 0 && (
        <View style={layout.wrap}>
          <RateButton items={served} style={styles.action} />
          {finished && status === 'open' && (
            <Button
              look="outlined"
              icon={Repeat}
              label={t('table.orderAgain')}
              onPress={() => orderAgain(served)}
              style={styles.action}
            />
          )}
        </View>
      )}
    </Card>
  );
}

function Timing({ items }: { items: Ticket }) {
  const { t } = useTexts();
  const timeOfDay = useTimeOfDay();
  const words = useClock((now) => {
    const wait = waitEstimate(items, now);
    if (!wait) return '';
    return wait.kind === 'late'
      ? t('wait.late')
      : t(`wait.${wait.kind}`, { minutes: wait.minutes });
  });
  return (
    <Text variant="secondary" style={layout.shrink}>
      {[timeOfDay(items[0].sentAt), words].filter(Boolean).join(' · ')}
    </Text>
  );
}

function ItemRow({ item }: { item: OrderItem }) {
  const qtyName = useQtyName();
  const nameOf = useMenuName();
  const choices = item.choices.map((choice) => nameOf(choice.names));
  return (
    <View role="listitem" style={layout.wrap}>
      <View style={styles.words}>
        <Text
          weight="semibold"
          style={item.status === 'cancelled' && styles.struck}
        >
          {qtyName(item)}
        </Text>
        {choices.length > 0 && (
          <Text variant="secondary">{choices.join(' · ')}</Text>
        )}
        {item.note !== '' && <Text variant="secondary">“{item.note}”</Text>}
      </View>
      <StatusBadge status={item.status} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, paddingVertical: space.md },
  header: { ...layout.wrap, justifyContent: 'space-between', rowGap: 0 },
  words: { flexGrow: 1, flexShrink: 1 },
  struck: { color: colors.secondary, textDecorationLine: 'line-through' },
  action: { flexGrow: 1, flexBasis: 140 },
});
