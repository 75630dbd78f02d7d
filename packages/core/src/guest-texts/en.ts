import { bill } from './en/bill';
import { common } from './en/common';
import { menu } from './en/menu';
import { ordering } from './en/ordering';
import { signIn } from './en/sign-in';

export const en = { ...common, ...menu, ...ordering, ...bill, ...signIn };
