import { bill } from './en/bill';
import { common } from './en/common';
import { menu } from './en/menu';
import { ordering } from './en/ordering';

export const en = { ...common, ...menu, ...ordering, ...bill };
