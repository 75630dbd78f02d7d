import { endpoints } from './endpoint';

export const menuEditorEndpoints = endpoints({});
