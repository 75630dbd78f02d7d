import { endpoints } from './endpoint';

export const menuFileEndpoints = endpoints({});
