export const ordering = {
  'cart.full': 'That is more than one order can hold',
  'table.callWaiter': 'Call waiter',
};
