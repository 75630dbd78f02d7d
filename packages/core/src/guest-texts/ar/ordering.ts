import type { Area } from '../catalogue';
import type { ordering as english } from '../en/ordering';

export const ordering: Area<typeof english> = {
  'cart.full': 'هذا أكثر مما يتسع له طلب واحد',
  'table.callWaiter': 'نداء النادل',
};
