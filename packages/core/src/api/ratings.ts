import { endpoints } from './endpoint';

export const ratingEndpoints = endpoints({});
