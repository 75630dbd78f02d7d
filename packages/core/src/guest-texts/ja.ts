import { bill } from './ja/bill';
import { common } from './ja/common';
import { menu } from './ja/menu';
import { ordering } from './ja/ordering';
import { signIn } from './ja/sign-in';

export const ja = { ...common, ...menu, ...ordering, ...bill, ...signIn };
