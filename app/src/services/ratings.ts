import { useRead, useWrite } from './api-hooks';
import { keys } from './query-keys';

export const useRatings = () => useRead(keys.ratings, 'GET /ratings');
export const useRate = () => useWrite('POST /ratings', [keys.ratings]);

export const useComplaints = (status: 'open' | 'resolved') =>
  useRead(keys.ratings, 'GET /complaints', { query: { status } });
export const useAnswerComplaint = () =>
  useWrite('PATCH /complaints/:id', [keys.ratings, keys.reports]);
