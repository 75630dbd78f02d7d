import type { Area } from '../catalogue';
import type { bill as english } from '../en/bill';

export const bill: Area<typeof english> = {};
