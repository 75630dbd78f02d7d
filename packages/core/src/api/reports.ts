import { endpoints } from './endpoint';

export const reportEndpoints = endpoints({});
