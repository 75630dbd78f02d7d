import { bill } from './ar/bill';
import { common } from './ar/common';
import { menu } from './ar/menu';
import { ordering } from './ar/ordering';
import { signIn } from './ar/sign-in';

export const ar = { ...common, ...menu, ...ordering, ...bill, ...signIn };
