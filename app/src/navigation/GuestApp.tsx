import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import Armchair from 'lucide-react-native/icons/armchair';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Utensils from 'lucide-react-native/icons/utensils';
import { useEffect, useMemo } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { layout } from '../components/layout';
import { useStayLive } from '../live/hooks';
import { useTexts } from '../locales/texts';
import { useWantedLang } from '../locales/wanted-lang';
import { countOf } from '../ordering/cart-lines';
import { useOrdering, type OrderingTarget } from '../ordering/ordering-context';
import { OrderingProvider } from '../ordering/OrderingProvider';
import { useCart } from '../ordering/use-cart';
import { usePageLanguage } from '../platform/Direction';
import { BillScreen } from '../screens/guest/bill/BillScreen';
import { CartScreen } from '../screens/guest/cart/CartScreen';
import { DishScreen } from '../screens/guest/dish/DishScreen';
import { MenuScreen } from '../screens/guest/menu/MenuScreen';
import { TableScreen } from '../screens/guest/table/TableScreen';
import { VisitEnded } from '../screens/guest/table/VisitEnded';
import { ConnectionProvider } from '../services/ConnectionProvider';
import { useVisit, type Visit } from '../services/credentials';
import { useGuestAccount } from '../services/guest-account';
import { useCurrentSession } from '../services/reads';
import { seedVisit } from '../services/visit';
import { carts } from '../store/carts';
import { usePreference } from '../store/hooks';
import { useAppNavigation } from './hooks';
import { Redirect } from './Redirect';
import type { GuestParams, GuestTabParams } from './routes';
import { BottomTabs, TabItem } from './TabItem';

const Stack = createNativeStackNavigator<GuestParams>();
const Tabs = createBottomTabNavigator<GuestTabParams>();

export function GuestApp() {
  const visit = useVisit();
  if (!visit) return <Redirect to="Join" />;
  return (
    <ConnectionProvider
      key={visit.cacheId}
      caller={{ ...visit, side: 'guest', seed: seedVisit }}
    >
      <GuestOrdering visit={visit} />
    </ConnectionProvider>
  );
}

function GuestOrdering({ visit }: { visit: Visit }) {
  const navigation = useAppNavigation();
  const [, setLang] = usePreference('lang');
  const dispatch = useDispatch();
  const session = useCurrentSession().data;
  const { sessionId, expired } = visit;
  const cartId = `guest:${sessionId}`;
  const tableLabel = session?.tableLabel ?? '';
  const status = expired ? 'closed' : (session?.status ?? 'open');

  useStayLive(!expired);
  useGuestAccount();
  // Not on joining: a guest who scanned the wrong table finds their cart again on coming back.
  useEffect(() => {
    if (status === 'closed')
      dispatch(carts.actions.pruned({ prefix: 'guest:', keep: [cartId] }));
  }, [dispatch, cartId, status]);

  const target = useMemo((): OrderingTarget => {
    const openTab = (screen: keyof GuestTabParams) => () =>
      navigation.navigate('Guest', {
        screen: 'GuestTabs',
        params: { screen },
        pop: true,
      });
    return {
      mode: 'guest',
      sessionId,
      status,
      cartId,
      tableLabel,
      setLang,
      openMenu: openTab('Menu'),
      openCart: openTab('Cart'),
      openTable: openTab('Table'),
      openDish: (dishId, lineId) =>
        navigation.navigate('Guest', {
          screen: 'Dish',
          params: { dishId, lineId },
        }),
    };
  }, [navigation, sessionId, status, cartId, tableLabel, setLang]);

  return (
    <SafeAreaView style={layout.fill}>
      <OrderingProvider target={target} lang={useWantedLang()}>
        <GuestStack visit={visit} />
      </OrderingProvider>
    </SafeAreaView>
  );
}

function GuestStack({ visit }: { visit: Visit }) {
  const { lang, rtl } = useTexts();
  usePageLanguage(lang, rtl);
  if (useOrdering().status === 'closed') return <VisitEnded visit={visit} />;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="GuestTabs" component={GuestTabs} />
      <Stack.Screen name="Dish" getId={({ params }) => params.dishId}>
        {({ route, navigation }) => (
          <DishScreen {...route.params} onClose={navigation.goBack} />
        )}
      </Stack.Screen>
      <Stack.Screen name="Bill" component={BillScreen} />
    </Stack.Navigator>
  );
}

function GuestTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <GuestTabBar {...props} />}
    >
      <Tabs.Screen name="Menu" component={MenuScreen} />
      <Tabs.Screen name="Cart" component={CartScreen} />
      <Tabs.Screen name="Table" component={TableScreen} />
    </Tabs.Navigator>
  );
}

function GuestTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTexts();
  const count = useCart((cart) => countOf(cart.lines));
  const tab = (name: keyof GuestTabParams) => ({
    selected: state.routes[state.index]?.name === name,
    among: state.routes.length,
    onPress: () => navigation.navigate(name),
  });
  return (
    <BottomTabs>
      <TabItem {...tab('Menu')} icon={Utensils} label={t('tab.menu')} />
      <TabItem
        {...tab('Cart')}
        icon={ShoppingBasket}
        label={t('tab.cart')}
        count={count}
      />
      <TabItem {...tab('Table')} icon={Armchair} label={t('tab.table')} />
    </BottomTabs>
  );
}
