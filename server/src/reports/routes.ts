import type { Routes } from '../http/router';

export const reportRoutes: Routes = () => undefined;
