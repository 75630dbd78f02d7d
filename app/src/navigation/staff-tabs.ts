import { holdsAny, type Role } from '@tableside/core/roles';
import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import History from 'lucide-react-native/icons/history';
import Languages from 'lucide-react-native/icons/languages';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Package from 'lucide-react-native/icons/package';
import QrCode from 'lucide-react-native/icons/qr-code';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import type { ComponentType } from 'react';
import { LanguagesScreen } from '../screens/admin/languages/LanguagesScreen';
import { MenuEditorScreen } from '../screens/admin/menu/MenuEditorScreen';
import { SettingsScreen } from '../screens/admin/settings/SettingsScreen';
import { StaffScreen } from '../screens/admin/staff/StaffScreen';
import { TablesScreen } from '../screens/admin/tables/TablesScreen';
import { CashierScreen } from '../screens/cashier/CashierScreen';
import { InventoryScreen } from '../screens/inventory/InventoryScreen';
import { HistoryScreen } from '../screens/kitchen/HistoryScreen';
import { QueueScreen } from '../screens/kitchen/QueueScreen';
import { SoldOutScreen } from '../screens/kitchen/SoldOutScreen';
import { DashboardScreen } from '../screens/management/DashboardScreen';
import { FloorScreen } from '../screens/waiter/FloorScreen';
import { ServiceScreen } from '../screens/waiter/ServiceScreen';
import type { StaffTabParams } from './routes';

export interface StaffTab {
  name: keyof StaffTabParams;
  label: string;
  icon: LucideIcon;
  screen: ComponentType;
  roles: Role[];
}

const tab = (
  name: StaffTab['name'],
  label: string,
  icon: LucideIcon,
  screen: ComponentType,
  ...roles: Role[]
): StaffTab => ({ name, label, icon, screen, roles });

/** In order of use, since a phone shows only the first few. */
const TABS = [
  tab('Dashboard', 'Dashboard', LayoutDashboard, DashboardScreen, 'manager'),
  tab('MenuEditor', 'Menu', Utensils, MenuEditorScreen, 'admin'),
  tab('Tables', 'Tables', QrCode, TablesScreen, 'admin'),
  tab('Queue', 'Queue', ChefHat, QueueScreen, 'chef', 'manager'),
  tab('Service', 'Service', ConciergeBell, ServiceScreen, 'waiter', 'manager'),
  tab('Cashier', 'Cashier', ReceiptText, CashierScreen, 'cashier', 'manager'),
  tab('Floor', 'Floor', Armchair, FloorScreen, 'waiter', 'manager'),
  tab('SoldOut', 'Sold out', UtensilsCrossed, SoldOutScreen, 'chef', 'manager'),
  tab('History', 'History', History, HistoryScreen, 'chef', 'manager'),
  tab(
    'Inventory',
    'Inventory',
    Package,
    InventoryScreen,
    'backoffice',
    'manager',
  ),
  tab('Languages', 'Languages', Languages, LanguagesScreen, 'admin'),
  tab('Team', 'Staff', Users, StaffScreen, 'admin'),
  tab('Settings', 'Settings', Settings, SettingsScreen, 'admin'),
];

export const tabsFor = (held: Role[]): StaffTab[] =>
  TABS.filter(({ roles }) => holdsAny(held, roles));

export const HOME_TABS: Record<Role, keyof StaffTabParams> = {
  admin: 'MenuEditor',
  manager: 'Dashboard',
  chef: 'Queue',
  waiter: 'Service',
  cashier: 'Cashier',
  backoffice: 'Inventory',
};
