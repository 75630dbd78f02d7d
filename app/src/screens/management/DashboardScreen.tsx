import type { Dashboard } from '@tableside/core/api';
import { space } from '@tableside/design';
import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/States';
import { Text } from '../../components/Text';
import { useDashboard } from '../../services/reports';
import { counted } from '../counted';
import { Complaints } from './Complaints';
import { duration } from './duration';
import { Panel, PanelRow } from './Panel';
import { SalesChart } from './SalesChart';
import { Tiles } from './Tiles';

export function DashboardScreen() {
  const query = useDashboard();
  return (
    <Page
      title="Dashboard"
      actions={
        query.data && (
          <Text variant="secondary">
            {dayjs(query.data.day).format('dddd D MMMM')}
          </Text>
        )
      }
    >
      <QueryState query={query}>
        {(today) => (
          <>
            <Tiles today={today} />
            <View style={styles.panels}>
              <Panel
                title="Sales by hour"
                empty={today.paidBills === 0 && 'No bill has been paid today.'}
              >
                <SalesChart hours={today.salesByHour} />
              </Panel>
              <Complaints />
            </View>
            <View style={styles.panels}>
              <SlowDishes dishes={today.slowDishes} />
              <LowestRated dishes={today.lowestRated} />
            </View>
          </>
        )}
      </QueryState>
    </Page>
  );
}

function SlowDishes({ dishes }: { dishes: Dashboard['slowDishes'] }) {
  return (
    <Panel
      title="Slow dishes"
      empty={
        dishes.length === 0 && 'No dish is running over its cook time today.'
      }
    >
      {dishes.map(({ dishId, name, avgPrepSeconds, avgCookMin }) => (
        <PanelRow
          key={dishId}
          title={name}
          detail={
            avgCookMin === null
              ? "Slower than today's average"
              : `Should take ${avgCookMin} min`
          }
          figure={duration(avgPrepSeconds)}
        />
      ))}
    </Panel>
  );
}

function LowestRated({ dishes }: { dishes: Dashboard['lowestRated'] }) {
  return (
    <Panel
      title="Lowest-rated dishes"
      empty={dishes.length === 0 && 'Guests can rate a dish once it is served.'}
    >
      {dishes.map(({ dishId, name, ratingAvg, ratingCount }) => (
        <PanelRow
          key={dishId}
          title={name}
          detail={counted(ratingCount, 'rating')}
          figure={`${ratingAvg.toFixed(1)} of 5`}
        />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panels: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
