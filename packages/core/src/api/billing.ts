import { endpoints } from './endpoint';

export const billingEndpoints = endpoints({});
