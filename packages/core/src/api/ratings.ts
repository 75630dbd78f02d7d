import { z } from 'zod';
import { LIMITS } from '../limits';
import { endpoints } from './endpoint';
import { Id, Instant, text, Texts } from './fields';

export const Rating = z.object({
  id: z.string(),
  dishId: z.string(),
  /** The dish's names when it was ordered. */
  dishNames: Texts,
  sessionId: z.string(),
  stars: z.number(),
  comment: z.string(),
  /** The manager's answer to a complaint; empty until there is one. */
  answer: z.string(),
  createdAt: Instant,
});
export type Rating = z.infer<typeof Rating>;

export const Complaint = Rating.extend({
  tableLabel: z.string(),
  resolved: z.boolean(),
});
export type Complaint = z.infer<typeof Complaint>;

const STARS = 'Give 1 to 5 stars.';

export const RatingInput = z.object({
  dishId: Id,
  stars: z.int(STARS).min(1, STARS).max(5, STARS),
  comment: text(LIMITS.commentLength).default(''),
});
export type RatingInput = z.infer<typeof RatingInput>;

export const ComplaintInput = z.object({
  answer: text(LIMITS.commentLength),
  resolved: z.boolean(),
});

export const ratingEndpoints = endpoints({
  'POST /ratings': {
    summary: 'Rate a dish that was served, once per Session',
    allow: ['guest', 'pastGuest'],
    body: RatingInput,
    reply: Rating,
    status: 201,
  },
  'GET /ratings': {
    summary: "The ratings of the guest's Session, with the manager's answers",
    allow: ['guest', 'pastGuest'],
    reply: z.array(Rating),
  },
  'GET /complaints': {
    summary: 'The latest 100 open or resolved ratings of 1 or 2 stars',
    allow: ['manager'],
    query: z.object({ status: z.enum(['open', 'resolved']).default('open') }),
    reply: z.array(Complaint),
  },
  'PATCH /complaints/:id': {
    summary: 'Answer or resolve a complaint',
    allow: ['manager'],
    body: ComplaintInput.partial(),
    reply: Complaint,
  },
});
