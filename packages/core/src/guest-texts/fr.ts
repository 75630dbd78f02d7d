import { bill } from './fr/bill';
import { common } from './fr/common';
import { menu } from './fr/menu';
import { ordering } from './fr/ordering';

export const fr = { ...common, ...menu, ...ordering, ...bill };
