import type { Menu, MenuDish, Session } from '@tableside/core/api';
import { createContext, use } from 'react';
import type { useMenu } from '../services/menu';
import type { Sender } from './sender';

export interface OrderingTarget {
  /** A guest at their table, a waiter acting for one, or the editor's preview, which cannot send. */
  mode: 'guest' | 'waiter' | 'preview';
  sessionId: string;
  status: Session['status'];
  cartId: string;
  tableLabel: string;
  setLang: (lang: string) => void;
  openMenu: () => void;
  /** With `lineId`, to edit that cart line. */
  openDish: (dishId: string, lineId?: string) => void;
  openCart: () => void;
  /** Where a sent order leads. */
  openTable: () => void;
}

export interface Ordering extends OrderingTarget {
  sender: Sender;
  /** The listed dishes by id. */
  dishes: ReadonlyMap<string, MenuDish>;
}

/** The menu query. Its data stays while another language loads, or fails to. */
export interface MenuState extends Pick<
  ReturnType<typeof useMenu>,
  'error' | 'isFetching' | 'refetch' | 'dataUpdatedAt'
> {
  data: Menu | undefined;
}

export const OrderingContext = createContext<Ordering | null>(null);
export const MenuContext = createContext<MenuState | null>(null);

function provided<T>(value: T | null): T {
  if (!value)
    throw new Error('There is no OrderingProvider above this screen.');
  return value;
}

/** Whom the Menu, Dish and Cart screens are serving. */
export const useOrdering = (): Ordering => provided(use(OrderingContext));

/** Apart from `useOrdering`, so that a refetch which changes nothing redraws no dish. */
export const useOrderingMenu = (): MenuState => provided(use(MenuContext));
