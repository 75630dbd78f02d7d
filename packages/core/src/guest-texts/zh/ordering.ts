import type { Area } from '../catalogue';
import type { ordering as english } from '../en/ordering';

export const ordering: Area<typeof english> = {
  'cart.full': '已超出单笔订单的上限',
  'table.callWaiter': '呼叫服务员',
};
