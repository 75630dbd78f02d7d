import { z } from 'zod';
import { FLOOR } from '../roles';
import { endpoints } from './endpoint';
import { Id, Instant } from './fields';

export const ServiceRequest = z.object({
  id: z.string(),
  sessionId: z.string(),
  tableLabel: z.string(),
  type: z.enum(['callWaiter', 'bill']),
  status: z.enum(['open', 'acknowledged', 'done']),
  createdAt: Instant,
});
export type ServiceRequest = z.infer<typeof ServiceRequest>;

export const requestEndpoints = endpoints({
  'POST /requests': {
    summary:
      'Call a waiter or ask for the bill; merges into an open request of its type. Staff name the Session',
    allow: ['guest', ...FLOOR],
    body: z.object({
      type: ServiceRequest.shape.type,
      sessionId: Id.optional(),
    }),
    reply: ServiceRequest,
    status: 201,
  },
  'GET /requests': {
    summary: "Open requests, oldest first; a guest gets their Session's",
    allow: ['guest', ...FLOOR],
    reply: z.array(ServiceRequest),
  },
  'PATCH /requests/:id': {
    summary: 'Acknowledge or finish a request',
    allow: FLOOR,
    body: z.object({ status: z.enum(['acknowledged', 'done']) }),
    reply: ServiceRequest,
  },
});
