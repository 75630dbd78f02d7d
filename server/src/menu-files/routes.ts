import type { Routes } from '../http/router';

export const menuFileRoutes: Routes = () => undefined;
