import type { Area } from '../catalogue';
import type { ordering as english } from '../en/ordering';

export const ordering: Area<typeof english> = {
  'cart.full': '1回の注文の上限を超えています',
  'table.callWaiter': '店員を呼ぶ',
};
