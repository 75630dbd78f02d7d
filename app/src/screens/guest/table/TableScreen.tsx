import { tableName } from '@tableside/core/table-name';
import { widths } from '@tableside/design';
import Utensils from 'lucide-react-native/icons/utensils';
import { Button } from '../../../components/Button';
import { Page } from '../../../components/Page';
import { Empty, QueryState } from '../../../components/States';
import { useTexts } from '../../../locales/texts';
import { useAppNavigation } from '../../../navigation/hooks';
import { useOrdering } from '../../../ordering/ordering-context';
import { ticketsOf } from '../../../ordering/ticket';
import { useOrderItems } from '../../../services/reads';
import { GuestSignIn } from '../../sign-in/GuestSignIn';
import { RatingAnswers } from '../rating/RatingAnswers';
import { StaleNotice } from '../StaleNotice';
import { OrderCard } from './OrderCard';
import { TableFooter } from './TableFooter';

export function TableScreen() {
  const { t } = useTexts();
  const { tableLabel, openMenu } = useOrdering();
  const navigation = useAppNavigation();
  const items = useOrderItems('mine');
  const isName = tableName(tableLabel) === tableLabel;

  return (
    <Page
      title={isName ? tableLabel : t('common.table', { label: tableLabel })}
      maxWidth={widths.cart}
      footer={<TableFooter items={items.data ?? []} />}
    >
      {items.data && <StaleNotice />}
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
            ticketsOf(list)
              .reverse()
              .map((order) => (
                <OrderCard key={order[0].orderId} items={order} />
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
