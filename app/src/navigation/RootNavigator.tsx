import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { colors, surfaces } from '@tableside/design';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { layout } from '../components/layout';
import { GuestLanguage } from '../locales/GuestLanguage';
import { JoinScreen } from '../screens/guest/join/JoinScreen';
import { TableLinkScreen } from '../screens/guest/join/TableLinkScreen';
import { useSignedIn, useVisit } from '../services/credentials';
import { GuestApp } from './GuestApp';
import { lazyScreen } from './lazy-screen';
import { linking } from './linking';
import { Redirect } from './Redirect';
import type { RootParams } from './routes';

// On by default for phones. On the web it takes covered screens out of the page, and so out of the keyboard's reach.
if (Platform.OS === 'web') enableScreens();

// One chunk for all of staff, so that a screen never waits for code in mid-service.
const loadStaff = () => import('./staff-entry');
const StaffApp = lazyScreen(async () => (await loadStaff()).StaffApp);
const SignIn = lazyScreen(async () => (await loadStaff()).SignIn);
const DeviceLink = lazyScreen(async () => (await loadStaff()).DeviceLinkScreen);

const Stack = createNativeStackNavigator<RootParams>();

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.green,
    background: surfaces.guest.page,
    text: colors.ink,
  },
};

function Entry() {
  const signedIn = useSignedIn();
  const visit = useVisit();
  if (signedIn) return <Redirect to="Staff" />;
  return <Redirect to={visit && !visit.expired ? 'Guest' : 'Join'} />;
}

function joiningLayout({ children }: { children: ReactNode }) {
  return (
    <SafeAreaView style={layout.fill}>
      <GuestLanguage>{children}</GuestLanguage>
    </SafeAreaView>
  );
}

export function RootNavigator() {
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: 'fade' }}
      >
        <Stack.Screen name="Entry" component={Entry} />
        <Stack.Screen
          name="Join"
          component={JoinScreen}
          layout={joiningLayout}
        />
        <Stack.Screen
          name="TableLink"
          component={TableLinkScreen}
          layout={joiningLayout}
        />
        <Stack.Screen name="Guest" component={GuestApp} />
        <Stack.Screen name="SignIn" component={SignIn} />
        <Stack.Screen name="DeviceLink" component={DeviceLink} />
        <Stack.Screen name="Staff" component={StaffApp} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
