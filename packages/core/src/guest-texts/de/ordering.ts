import type { Area } from '../catalogue';
import type { ordering as english } from '../en/ordering';

export const ordering: Area<typeof english> = {
  'cart.full': 'Das ist mehr, als in eine Bestellung passt',
  'table.callWaiter': 'Bedienung rufen',
};
