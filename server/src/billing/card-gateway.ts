import { LRUCache } from 'lru-cache';
import { TEST_CARDS } from '@tableside/core/bill';

export interface CardOutcome {
  approved: boolean;
  reference?: string;
  reason?: string;
}

export interface Charge {
  paymentId: string;
  amountMinor: number;
  currency: string;
  cardToken: string;
}

/** What a card processor must offer. Both calls give one `paymentId` the same outcome every time. */
export interface CardGateway {
  charge: (charge: Charge) => Promise<CardOutcome>;
  /** For a charge whose answer was lost. One that never arrived is declined for good. */
  outcomeOf: (paymentId: string) => Promise<CardOutcome>;
}

const declined = (reason: string): CardOutcome => ({ approved: false, reason });

function tryTestCard({ paymentId, cardToken }: Charge): CardOutcome {
  if (cardToken === TEST_CARDS.approved)
    return { approved: true, reference: `test-${paymentId.slice(-8)}` };
  return declined(
    cardToken === TEST_CARDS.declined
      ? 'Insufficient funds.'
      : 'This is not a test card.',
  );
}

/** Moves no money. */
export function createTestGateway(): CardGateway {
  const outcomes = new LRUCache<string, CardOutcome>({ max: 1000 });
  const once = (paymentId: string, first: CardOutcome) => {
    const outcome = outcomes.get(paymentId) ?? first;
    outcomes.set(paymentId, outcome);
    return Promise.resolve(outcome);
  };
  return {
    charge: (charge) => once(charge.paymentId, tryTestCard(charge)),
    outcomeOf: (paymentId) =>
      once(paymentId, declined('The payment was interrupted.')),
  };
}
