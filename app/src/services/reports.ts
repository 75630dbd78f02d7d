import { useRead } from './api-hooks';
import { keys } from './query-keys';

export const useDashboard = () => useRead(keys.reports, 'GET /reports/today');
