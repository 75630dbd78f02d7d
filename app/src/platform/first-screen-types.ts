import type { Menu, Reply } from '@tableside/core/api';

/** The table that the page joined while the app was still downloading. */
export interface Arrival {
  code: string;
  /** The languages that it asked for. */
  lang: string;
  joined: Reply<'POST /sessions'>;
  menu?: Menu;
}

export interface EarlyTap {
  tap:
    | 'add'
    | 'dish'
    | 'category'
    | 'pick'
    | 'grid'
    | 'filters'
    | 'language'
    | 'call'
    | 'menu'
    | 'cart'
    | 'table';
  id?: string;
}

/** What the guest did on the page that the server wrote. */
export interface EarlyUse {
  taps: EarlyTap[];
  search: string;
  /** The dish or heading that they had scrolled to, and how far below the list's top it stood. */
  place?: { id: string; top: number };
}
