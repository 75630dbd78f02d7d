import type { OrderItem } from '@tableside/core/api';
import { moneyFormat, type MoneyFormat } from '@tableside/core/money';
import {
  fallbackChain,
  pickText,
  type Texts,
} from '@tableside/core/translation';
import { useMemo } from 'react';
import { useTexts } from '../locales/texts';
import { usePreference } from '../store/hooks';
import { useRestaurant } from './reads';

/** Formats minor units in the restaurant's currency and the screen's language. */
export function useMoney(): MoneyFormat {
  const { currency, currencyDigits = 0 } = useRestaurant().data ?? {};
  const { lang } = useTexts();
  return useMemo(
    () =>
      currency ? moneyFormat({ currency, currencyDigits }, lang) : () => '',
    [currency, currencyDigits, lang],
  );
}

/** Formats a tax rate: 8.2 is "8.2%". */
export function usePercent(): (pct: number) => string {
  const { lang } = useTexts();
  return (pct) =>
    (pct / 100).toLocaleString(lang, {
      style: 'percent',
      maximumFractionDigits: 3,
    });
}

/** Formats an instant as a time of day at the restaurant. */
export function useTimeOfDay(): (instant: string | number) => string {
  const timeZone = useRestaurant().data?.timeZone;
  const { lang } = useTexts();
  return useMemo(() => {
    const format = new Intl.DateTimeFormat(lang, {
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
      timeZone,
    });
    return (instant) => format.format(new Date(instant));
  }, [lang, timeZone]);
}

/** Picks from a record's translations, falling back to the restaurant's default language. */
export function useNameIn(lang: string | null): (names: Texts) => string {
  const defaultLang = useRestaurant().data?.defaultLang ?? '';
  return useMemo(() => {
    const chain = fallbackChain(lang ?? defaultLang, defaultLang);
    // A past order may hold no name in what is now the default language.
    return (names) => pickText(names, chain) || (Object.values(names)[0] ?? '');
  }, [lang, defaultLang]);
}

/** Picks names in the language that this staff device reads. */
export function useStaffName(): (names: Texts) => string {
  const [readingLang] = usePreference('readingLang');
  return useNameIn(readingLang);
}

/** "2 × Miso ramen", in the language that this device reads. */
export function useItemTitle(): (item: OrderItem) => string {
  const nameOf = useStaffName();
  return (item) => `${item.qty} × ${nameOf(item.names)}`;
}
