import { z } from 'zod';
import { endpoints } from './endpoint';

const Sales = z.object({
  /** The totals of the bills paid, tax included. */
  salesMinor: z.number(),
  paidBills: z.number(),
  /** All 24 hours of the restaurant's clock, in the trading day's order. */
  salesByHour: z.array(z.object({ hour: z.number(), salesMinor: z.number() })),
});

/** Prep time runs from sending to ready, as on the kitchen's timer. */
const PrepTimes = z.object({
  avgPrepSeconds: z.number().nullable(),
  preparedItems: z.number(),
  slowDishes: z.array(
    z.object({
      dishId: z.string(),
      name: z.string(),
      avgPrepSeconds: z.number(),
      /** A dish with none is measured against today's average. */
      avgCookMin: z.number().nullable(),
    }),
  ),
});

export const Dashboard = z.object({
  /** The trading day, such as "2027-01-15". */
  day: z.string(),
  ...Sales.shape,
  ...PrepTimes.shape,
  openTables: z.number(),
  openComplaints: z.number(),
  lowestRated: z.array(
    z.object({
      dishId: z.string(),
      name: z.string(),
      ratingAvg: z.number(),
      ratingCount: z.number(),
    }),
  ),
});
export type Dashboard = z.infer<typeof Dashboard>;

export const reportEndpoints = endpoints({
  'GET /reports/today': {
    summary: "Today's sales, tables, prep times and ratings",
    allow: ['manager'],
    reply: Dashboard,
  },
});
