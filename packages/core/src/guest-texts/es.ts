import { bill } from './es/bill';
import { common } from './es/common';
import { menu } from './es/menu';
import { ordering } from './es/ordering';
import { signIn } from './es/sign-in';

export const es = { ...common, ...menu, ...ordering, ...bill, ...signIn };
