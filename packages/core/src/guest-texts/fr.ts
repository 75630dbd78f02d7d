import { bill } from './fr/bill';
import { common } from './fr/common';
import { menu } from './fr/menu';
import { ordering } from './fr/ordering';
import { signIn } from './fr/sign-in';

export const fr = { ...common, ...menu, ...ordering, ...bill, ...signIn };
