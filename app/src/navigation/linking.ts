import type { LinkingOptions } from '@react-navigation/native';
import type { RootParams } from './routes';

/** Pages live at `/` and under `/t`, `/guest` and `/app`; every other path is the API's. */
export const linking: LinkingOptions<RootParams> = {
  prefixes: ['tableside://'],
  config: {
    screens: {
      Entry: '',
      TableLink: 't/:code',
      Join: 'guest/join',
      Guest: {
        path: 'guest',
        initialRouteName: 'GuestTabs',
        screens: {
          GuestTabs: {
            screens: { Menu: 'menu', Cart: 'cart', Table: 'table' },
          },
          Dish: 'dish/:dishId',
          Bill: 'bill',
        },
      },
      SignIn: 'app/sign-in',
      DeviceLink: 'app/link/:code?',
      Staff: {
        path: 'app',
        initialRouteName: 'StaffTabs',
        screens: {
          StaffTabs: {
            screens: {
              Dashboard: 'dashboard',
              MenuEditor: 'menu',
              Queue: 'kitchen',
              Service: 'service',
              Cashier: 'cashier',
              Floor: 'floor',
              SoldOut: 'sold-out',
              History: 'history',
              Inventory: 'inventory',
              Tables: 'tables',
              Languages: 'languages',
              Team: 'staff',
              Settings: 'settings',
            },
          },
          DishEditor: 'menu/dish/:dishId?',
          Import: 'menu/import',
          CashierBill: 'cashier/:sessionId',
          OrderForTable: {
            path: 'floor/:sessionId',
            screens: {
              OrderMenu: 'menu',
              OrderDish: 'dish/:dishId',
              OrderCart: 'cart',
            },
          },
        },
      },
    },
  },
};
