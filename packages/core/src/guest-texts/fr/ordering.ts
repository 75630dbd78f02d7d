import type { Area } from '../catalogue';
import type { ordering as english } from '../en/ordering';

export const ordering: Area<typeof english> = {
  'cart.full': 'C’est plus qu’une commande ne peut contenir',
  'table.callWaiter': 'Appeler le serveur',
};
