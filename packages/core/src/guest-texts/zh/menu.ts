import type { Area } from '../catalogue';
import type { menu as english } from '../en/menu';

export const menu: Area<typeof english> = {};
