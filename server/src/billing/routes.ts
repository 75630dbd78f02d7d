import type { Routes } from '../http/router';

export const billingRoutes: Routes = () => undefined;
