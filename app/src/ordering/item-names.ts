import type { OrderItem } from '@tableside/core/api';
import { useTexts } from '../locales/texts';
import { useOrderingMenu } from './ordering-context';
import { useNameIn } from '../services/formats';

/** Picks an ordered item's names in the menu's language. */
export function useMenuName() {
  const { lang } = useTexts();
  return useNameIn(useOrderingMenu().data?.lang ?? lang);
}

/** "2 × Pizza". */
export function useQtyName(): (item: OrderItem) => string {
  const { t } = useTexts();
  const nameOf = useMenuName();
  return ({ qty, names }) => t('table.item', { qty, name: nameOf(names) });
}
