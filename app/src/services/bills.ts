import { nanoid } from '@reduxjs/toolkit';
import type { Bill, PaymentInput } from '@tableside/core/api';
import { useRef, useState } from 'react';
import { isFinalRefusal } from './api-error';
import { useRead, useWrite } from './api-hooks';
import { keys } from './query-keys';

/** A Session's current bill; a guest need not name theirs. */
export const useBill = (sessionId?: string) =>
  useRead(keys.bills, 'POST /bills', { body: { sessionId } });

export const useSetDiscount = () => useWrite('PATCH /bills/:id', [keys.bills]);

export const useCloseSession = () =>
  useWrite('POST /sessions/:id/close', [keys.sessions]);

type Tender = Omit<PaymentInput, 'totalMinor' | 'amountMinor'> & {
  amountMinor?: number;
};

/** Pays the total that the payer saw. It stays put while the bill moves, until they accept the new one. */
export function usePayment(bill: Bill) {
  const [totalMinor, setTotalMinor] = useState(bill.totalMinor);
  const write = useWrite('POST /bills/:id/payments', [
    keys.bills,
    keys.sessions,
  ]);
  /** Kept until the server has answered, so that trying again repeats the payment and adds none. */
  const key = useRef<string>(undefined);

  async function pay(tender: Tender) {
    key.current ??= nanoid();
    try {
      const payment = await write.mutateAsync({
        params: { id: bill.id },
        body: { amountMinor: totalMinor, ...tender, totalMinor },
        key: key.current,
      });
      key.current = undefined;
      return payment;
    } catch (error) {
      if (isFinalRefusal(error)) key.current = undefined;
      throw error;
    }
  }

  return {
    pay,
    totalMinor,
    newTotalMinor: bill.totalMinor === totalMinor ? null : bill.totalMinor,
    acceptNewTotal: () => setTotalMinor(bill.totalMinor),
  };
}
export type PaymentInHand = ReturnType<typeof usePayment>;
