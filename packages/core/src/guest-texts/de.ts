import { bill } from './de/bill';
import { common } from './de/common';
import { menu } from './de/menu';
import { ordering } from './de/ordering';
import { signIn } from './de/sign-in';

export const de = { ...common, ...menu, ...ordering, ...bill, ...signIn };
