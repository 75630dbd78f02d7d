import { needsChoice } from '@tableside/core/menu-wording';
import { useEffectEvent, useLayoutEffect } from 'react';
import { showToast } from '../../../components/Toast';
import { useTexts } from '../../../locales/texts';
import { useOrdering } from '../../../ordering/ordering-context';
import { useCartActions } from '../../../ordering/use-cart';
import { takeFirstScreen } from '../../../platform/first-screen';
import type { EarlyTap } from '../../../platform/first-screen-types';
import { usePreference } from '../../../store/hooks';
import { useCallWaiter } from '../table/use-call-waiter';

interface Controls {
  search: (text: string) => void;
  scrollTo: (id: string, top: number) => void;
  openCategory: (id: string) => void;
  openPick: (pick: string) => void;
  openDialog: (dialog: 'filters' | 'language') => void;
}

/** Taps that stay on the menu all count; of those that lead somewhere, only the last does. */
const STAYING: EarlyTap['tap'][] = ['add', 'call', 'grid'];

/** Takes over from the page that the server wrote, and carries out what the guest did on it. */
export function useEarlyTaps(controls: Controls): void {
  const { t } = useTexts();
  const { dishes, openDish, openMenu, openCart, openTable } = useOrdering();
  const { put } = useCartActions();
  const [, setGrid] = usePreference('grid');
  const call = useCallWaiter(() => showToast(t('table.waiterCalled')));

  const actions: Record<EarlyTap['tap'], (id: string) => void> = {
    add(id) {
      const dish = dishes.get(id);
      // It may have changed since the page was written; its own screen says how.
      if (!dish || dish.spokenFor || needsChoice(dish)) openDish(id);
      else void put(dish);
    },
    dish: (id) => openDish(id),
    category: controls.openCategory,
    pick: controls.openPick,
    grid: () => setGrid(true),
    filters: () => controls.openDialog('filters'),
    language: () => controls.openDialog('language'),
    call,
    menu: openMenu,
    cart: openCart,
    table: openTable,
  };
  const carryOut = useEffectEvent((taps: EarlyTap[]) => {
    const last = taps.findLast(({ tap }) => !STAYING.includes(tap));
    for (const early of taps)
      if (STAYING.includes(early.tap) || early === last)
        actions[early.tap](early.id ?? '');
  });

  const takeOver = useEffectEvent(() => {
    const early = takeFirstScreen();
    if (!early) return;
    if (early.search) controls.search(early.search);
    if (early.place) controls.scrollTo(early.place.id, early.place.top);
    // The navigators above this screen take actions only once they too have mounted.
    setTimeout(() => carryOut(early.taps));
  });
  useLayoutEffect(() => takeOver(), []);
}
