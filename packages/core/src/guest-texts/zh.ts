import { bill } from './zh/bill';
import { common } from './zh/common';
import { menu } from './zh/menu';
import { ordering } from './zh/ordering';
import { signIn } from './zh/sign-in';

export const zh = { ...common, ...menu, ...ordering, ...bill, ...signIn };
