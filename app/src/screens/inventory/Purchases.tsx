import type { Purchase } from '@tableside/core/api';
import dayjs from 'dayjs';
import Truck from 'lucide-react-native/icons/truck';
import { Button } from '../../components/Button';
import { FailureNotice } from '../../components/FailureNotice';
import { Row, Rows } from '../../components/Row';
import { Empty, QueryState } from '../../components/States';
import { Text } from '../../components/Text';
import { useMoney } from '../../services/formats';
import { usePurchases } from '../../services/inventory';
import { quantity } from './quantity';

export function Purchases() {
  const query = usePurchases();
  return (
    <QueryState query={query}>
      {(purchases) =>
        purchases.length === 0 ? (
          <Empty
            icon={Truck}
            title="No purchases yet"
            message="Record a delivery, and it is added to stock."
          />
        ) : (
          <>
            <Rows>
              {purchases.map((purchase) => (
                <PurchaseRow key={purchase.id} {...purchase} />
              ))}
            </Rows>
            {query.isFetchNextPageError && (
              <FailureNotice error={query.error} />
            )}
            {query.hasNextPage && (
              <Button
                look="outlined"
                label="Show older"
                busy={query.isFetchingNextPage}
                onPress={() => void query.fetchNextPage()}
              />
            )}
          </>
        )
      }
    </QueryState>
  );
}

function PurchaseRow({ supplier, date, lines, totalMinor }: Purchase) {
  const money = useMoney();
  return (
    <Row
      testID="purchase"
      title={`${supplier} · ${dayjs(date).format('D MMM YYYY')}`}
      detail={lines
        .map(
          ({ qty, unit, name, costMinor }) =>
            `${quantity(qty, unit)} ${name}, ${money(costMinor)}`,
        )
        .join('\n')}
    >
      <Text weight="semibold">{money(totalMinor)}</Text>
    </Row>
  );
}
