import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Account } from '@tableside/core/api';
import { holdsAny, type Role } from '@tableside/core/roles';
import { surfaces } from '@tableside/design';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaView } from 'react-native-safe-area-context';
import { QueryState } from '../components/States';
import { SurfaceContext } from '../components/Theme';
import { useStayLive } from '../live/hooks';
import { ImportScreen } from '../screens/admin/import/ImportScreen';
import { DishEditorScreen } from '../screens/admin/menu/DishEditorScreen';
import { SetupScreen } from '../screens/admin/setup/SetupScreen';
import { AlertListener } from '../screens/alerts/AlertListener';
import { CashierBillScreen } from '../screens/cashier/CashierBillScreen';
import { NoRoleScreen } from '../screens/sign-in/NoRoleScreen';
import { ConnectionProvider } from '../services/ConnectionProvider';
import { useSignedIn } from '../services/credentials';
import { useAccount } from '../services/reads';
import { TapQueueProvider } from '../services/TapQueueProvider';
import { OrderForTable } from './OrderForTable';
import { Redirect } from './Redirect';
import type { StaffParams, StaffTabParams } from './routes';
import { HOME_TABS } from './staff-tabs';
import { StaffTabs } from './StaffTabs';
import { OfflineBanner, TopBar } from './TopBar';

const Stack = createNativeStackNavigator<StaffParams>();

export function StaffApp() {
  const identity = useSignedIn();
  if (!identity) return <Redirect to="SignIn" />;
  return (
    <ConnectionProvider
      key={identity.cacheId}
      caller={{ ...identity, side: 'staff' }}
    >
      <SurfaceContext value="staff">
        <GestureHandlerRootView style={styles.page}>
          <SafeAreaView style={styles.page}>
            <SignedIn />
          </SafeAreaView>
        </GestureHandlerRootView>
      </SurfaceContext>
    </ConnectionProvider>
  );
}

function SignedIn() {
  return (
    <QueryState query={useAccount()}>
      {(account) => <Landing account={account} />}
    </QueryState>
  );
}

function Landing({
  account: { role, roles, canCreateRestaurant },
}: {
  account: Account;
}) {
  const [beganAtSetup] = useState(!role && canCreateRestaurant);
  if (!role) return canCreateRestaurant ? <SetupScreen /> : <NoRoleScreen />;
  return (
    <Shell
      roles={roles}
      home={beganAtSetup && role === 'admin' ? 'Tables' : HOME_TABS[role]}
    />
  );
}

function Shell({ roles, home }: { roles: Role[]; home: keyof StaffTabParams }) {
  useStayLive();
  const may = (...wanted: Role[]) => holdsAny(roles, wanted);
  return (
    <TapQueueProvider>
      <TopBar />
      <OfflineBanner />
      <AlertListener />
      <Stack.Navigator
        screenOptions={{ headerShown: false, contentStyle: styles.page }}
      >
        <Stack.Screen name="StaffTabs">
          {() => <StaffTabs roles={roles} home={home} />}
        </Stack.Screen>
        {may('admin') && (
          <Stack.Screen name="DishEditor" component={DishEditorScreen} />
        )}
        {may('admin') && (
          <Stack.Screen name="Import" component={ImportScreen} />
        )}
        {may('cashier', 'manager') && (
          <Stack.Screen name="CashierBill" component={CashierBillScreen} />
        )}
        {may('waiter', 'manager') && (
          <Stack.Screen name="OrderForTable" component={OrderForTable} />
        )}
      </Stack.Navigator>
    </TapQueueProvider>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: surfaces.staff.page },
});
