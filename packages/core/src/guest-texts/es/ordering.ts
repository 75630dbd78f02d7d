import type { Area } from '../catalogue';
import type { ordering as english } from '../en/ordering';

export const ordering: Area<typeof english> = {
  'cart.full': 'Es más de lo que cabe en un pedido',
  'table.callWaiter': 'Llamar al camarero',
};
