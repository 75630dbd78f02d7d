import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { tableName } from '@tableside/core/table-name';
import { colors, space, surfaces } from '@tableside/design';
import Armchair from 'lucide-react-native/icons/armchair';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../components/Button';
import { layout } from '../components/layout';
import { Empty, QueryState } from '../components/States';
import { Text } from '../components/Text';
import { SurfaceContext } from '../components/Theme';
import type { OrderingTarget } from '../ordering/ordering-context';
import { OrderingProvider } from '../ordering/OrderingProvider';
import { CartScreen } from '../screens/guest/cart/CartScreen';
import { DishScreen } from '../screens/guest/dish/DishScreen';
import { MenuScreen } from '../screens/guest/menu/MenuScreen';
import { useSignedIn } from '../services/credentials';
import { useSessions } from '../services/reads';
import { carts } from '../store/carts';
import { usePreference } from '../store/hooks';
import type { StaffScreenProps, WaiterOrderParams } from './routes';

const Stack = createNativeStackNavigator<WaiterOrderParams>();

/** The guest's own Menu, Dish and Cart, run by a waiter for a Session. */
export function OrderForTable({
  route,
  navigation,
}: StaffScreenProps<'OrderForTable'>) {
  const { sessionId } = route.params;
  const sessions = useSessions();
  const { tableLabel, status = 'closed' } =
    sessions.data?.find((session) => session.id === sessionId) ?? {};
  const [readingLang, setLang] = usePreference('readingLang');
  const dispatch = useDispatch();
  // Carts belong to one sign-in, so that the next person on a shared device does not inherit them.
  const owner = `waiter:${useSignedIn()?.cacheId}:`;

  useEffect(() => {
    const keep = sessions.data?.map(({ id }) => owner + id);
    if (keep)
      dispatch(
        carts.actions.pruned({
          prefix: 'waiter:',
          keep: [...keep, owner + sessionId],
        }),
      );
  }, [dispatch, owner, sessionId, sessions.data]);

  const target = useMemo(
    (): OrderingTarget => ({
      mode: 'waiter',
      sessionId,
      status,
      cartId: owner + sessionId,
      tableLabel: tableLabel ?? '',
      setLang,
      openMenu: () =>
        navigation.navigate('OrderForTable', {
          sessionId,
          screen: 'OrderMenu',
          pop: true,
        }),
      openCart: () =>
        navigation.navigate('OrderForTable', {
          sessionId,
          screen: 'OrderCart',
          pop: true,
        }),
      openDish: (dishId, lineId) =>
        navigation.navigate('OrderForTable', {
          sessionId,
          screen: 'OrderDish',
          params: { dishId, lineId },
        }),
      openTable: () => navigation.popToTop(),
    }),
    [navigation, sessionId, status, owner, tableLabel, setLang],
  );

  if (tableLabel === undefined)
    return (
      <QueryState
        query={{
          ...sessions,
          data: sessions.isFetching ? undefined : sessions.data,
        }}
      >
        {() => (
          <Empty icon={Armchair} title="This table has been closed">
            <Button label="Back to the floor" onPress={target.openTable} />
          </Empty>
        )}
      </QueryState>
    );

  return (
    <SurfaceContext value="guest">
      <View style={styles.strip}>
        <Text weight="semibold" style={layout.shrink}>
          Ordering for {tableName(tableLabel)}
        </Text>
        <Button look="plain" label="Leave" onPress={target.openTable} />
      </View>
      <OrderingProvider target={target} lang={readingLang ?? undefined}>
        <Stack.Navigator
          screenOptions={{ headerShown: false, contentStyle: styles.page }}
        >
          <Stack.Screen name="OrderMenu" component={MenuScreen} />
          <Stack.Screen name="OrderDish">
            {(dish) => (
              <DishScreen
                {...dish.route.params}
                onClose={dish.navigation.goBack}
              />
            )}
          </Stack.Screen>
          <Stack.Screen name="OrderCart" component={CartScreen} />
        </Stack.Navigator>
      </OrderingProvider>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: surfaces.guest.page },
  strip: {
    ...layout.spread,
    paddingStart: space.lg,
    paddingEnd: space.sm,
    backgroundColor: colors.highlight,
  },
});
