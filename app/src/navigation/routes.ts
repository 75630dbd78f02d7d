import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

type Nested<Params extends object> = NavigatorScreenParams<Params> | undefined;

export type DishParams = { dishId: string; lineId?: string };

export type GuestTabParams = {
  Menu: undefined;
  Cart: undefined;
  Table: undefined;
};

export type GuestParams = {
  GuestTabs: Nested<GuestTabParams>;
  Dish: DishParams;
  Bill: undefined;
};

export type StaffTabParams = {
  Dashboard: undefined;
  MenuEditor: { tab?: string; lang?: string } | undefined;
  Queue: undefined;
  Service: undefined;
  /** `closed` is the Session that this device has just closed. */
  Cashier: { closed?: string } | undefined;
  Floor: undefined;
  SoldOut: undefined;
  History: undefined;
  Inventory: undefined;
  Tables: undefined;
  Languages: undefined;
  Team: undefined;
  Settings: undefined;
};

export type WaiterOrderParams = {
  OrderMenu: undefined;
  OrderDish: DishParams;
  OrderCart: undefined;
};

export type StaffParams = {
  StaffTabs: Nested<StaffTabParams>;
  DishEditor:
    { dishId?: string; copyOf?: string; categoryId?: string } | undefined;
  Import: undefined;
  CashierBill: { sessionId: string };
  OrderForTable: {
    sessionId: string;
  } & NavigatorScreenParams<WaiterOrderParams>;
};

export type RootParams = {
  Entry: undefined;
  Join: undefined;
  TableLink: { code: string };
  Guest: Nested<GuestParams>;
  SignIn: undefined;
  DeviceLink: { code?: string } | undefined;
  Staff: Nested<StaffParams>;
};

export type RootScreenProps<Name extends keyof RootParams> =
  NativeStackScreenProps<RootParams, Name>;
export type StaffScreenProps<Name extends keyof StaffParams> =
  NativeStackScreenProps<StaffParams, Name>;
