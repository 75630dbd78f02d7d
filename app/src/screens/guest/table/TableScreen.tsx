import type { OrderItem } from '@tableside/core/api';
import { tableName } from '@tableside/core/table-name';
import { widths } from '@tableside/design';
import Utensils from 'lucide-react-native/icons/utensils';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Empty, QueryState } from '../../../components/States';
import { useLiveStatus } from '../../../live/hooks';
import { useTexts } from '../../../locales/texts';
import { useAppNavigation } from '../../../navigation/hooks';
import { useOrdering } from '../../../ordering/ordering-context';
import { useOrderItems } from '../../../services/reads';
import { GuestSignIn } from '../../sign-in/GuestSignIn';
import { RatingAnswers } from '../rating/RatingAnswers';
import { OrderCard } from './OrderCard';
import { TableFooter } from './TableFooter';

/** The items of each order, the latest order first. */
function byOrder(items: OrderItem[]): [string, OrderItem[]][] {
  const orders = new Map<string, OrderItem[]>();
  for (const item of items)
    orders.set(item.orderId, [...(orders.get(item.orderId) ?? []), item]);
  return [...orders].reverse();
}

export function TableScreen() {
  const { t } = useTexts();
  const { tableLabel, openMenu } = useOrdering();
  const navigation = useAppNavigation();
  const items = useOrderItems('mine');
  const offline = useLiveStatus() === 'offline';
  const isName = tableName(tableLabel) === tableLabel;

  return (
    <Page
      title={isName ? tableLabel : t('common.table', { label: tableLabel })}
      maxWidth={widths.cart}
      footer={<TableFooter items={items.data ?? []} />}
    >
      {offline && items.data && (
        <Notice
          icon={WifiOff}
          title={t('common.noConnection')}
          message={t('table.stale')}
        />
      )}
      <QueryState query={items}>
        {(list) =>
          list.length === 0 ? (
            <Empty
              icon={Utensils}
              title={t('table.empty')}
              message={t('table.emptyHelp')}
            >
              <Button
                look="outlined"
                label={t('cart.browse')}
                onPress={openMenu}
              />
            </Empty>
          ) : (
            byOrder(list).map(([orderId, order]) => (
              <OrderCard key={orderId} items={order} />
            ))
          )
        }
      </QueryState>
      <RatingAnswers />
      <GuestSignIn />
      <Button
        look="plain"
        label={t('ended.otherTable')}
        onPress={() => navigation.navigate('Join')}
      />
    </Page>
  );
}
