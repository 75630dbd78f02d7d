import type { Routes } from '../http/router';

export const ratingRoutes: Routes = () => undefined;
