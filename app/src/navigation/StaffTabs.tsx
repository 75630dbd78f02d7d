import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { Role } from '@tableside/core/roles';
import { sizes, space, surfaces, widths } from '@tableside/design';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Dialog } from '../components/Dialog';
import type { StaffTabParams } from './routes';
import { tabsFor, type StaffTab } from './staff-tabs';
import { BottomTabs, TabItem } from './TabItem';

const MOST_BOTTOM_TABS = 5;

const Tabs = createBottomTabNavigator<StaffTabParams>();

export function StaffTabs({
  roles,
  home,
}: {
  roles: Role[];
  home: keyof StaffTabParams;
}) {
  const wide =
    useWindowDimensions().width >=
    (home === 'Queue' ? widths.kitchenWithSidebar : widths.wide);
  const tabs = tabsFor(roles);
  return (
    <Tabs.Navigator
      initialRouteName={home}
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarPosition: wide ? 'left' : 'bottom',
        sceneStyle: styles.scene,
      }}
      tabBar={(props) => <StaffTabBar {...props} tabs={tabs} wide={wide} />}
    >
      {tabs.map(({ name, screen }) => (
        <Tabs.Screen key={name} name={name} component={screen} />
      ))}
    </Tabs.Navigator>
  );
}

function StaffTabBar({
  state,
  navigation,
  tabs,
  wide,
}: BottomTabBarProps & { tabs: StaffTab[]; wide: boolean }) {
  const [showingMore, setShowingMore] = useState(false);
  const isCurrent = (tab: StaffTab) =>
    tab.name === state.routes[state.index]?.name;
  const item = (tab: StaffTab, sideways: boolean) => (
    <TabItem
      key={tab.name}
      label={tab.label}
      icon={tab.icon}
      sideways={sideways}
      selected={isCurrent(tab)}
      onPress={() => {
        setShowingMore(false);
        navigation.navigate(tab.name);
      }}
    />
  );
  const column = (list: StaffTab[]) => (
    <View role="tablist" aria-orientation="vertical">
      {list.map((tab) => item(tab, true))}
    </View>
  );

  if (wide)
    return (
      <View style={styles.sidebar}>
        <ScrollView contentContainerStyle={styles.sidebarContent}>
          {column(tabs)}
        </ScrollView>
      </View>
    );
  if (tabs.length === 1) return null;

  const shown =
    tabs.length > MOST_BOTTOM_TABS ? tabs.slice(0, MOST_BOTTOM_TABS - 1) : tabs;
  const rest = tabs.slice(shown.length);
  return (
    <>
      <BottomTabs>
        {shown.map((tab) => item(tab, false))}
        {rest.length > 0 && (
          <TabItem
            label="More"
            icon={Ellipsis}
            selected={rest.some(isCurrent)}
            onPress={() => setShowingMore(true)}
          />
        )}
      </BottomTabs>
      {showingMore && (
        <Dialog
          title="More"
          maxWidth={widths.form}
          onClose={() => setShowingMore(false)}
        >
          {column(rest)}
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scene: { backgroundColor: surfaces.staff.page },
  sidebar: { width: sizes.sidebar },
  sidebarContent: { padding: space.md, paddingEnd: space.xs },
});
