import type { Bill } from '@tableside/core/api';
import { tableName } from '@tableside/core/table-name';
import { html } from '@tableside/core/html';
import type { MoneyFormat } from '@tableside/core/money';
import { useConnection } from '../../live/hooks';
import { print } from '../../printing/print';
import { useMoney, useNameIn } from '../../services/formats';
import { useRestaurant } from '../../services/reads';
import { useBillRows, type BillRow } from '../guest/bill/bill-rows';

/** 72 mm is what an 80 mm till roll can print. */
const CSS = `body { max-width: 72mm; margin: 0 auto; font-size: 10pt }
header, footer { text-align: center; padding: 3mm 0 }
h1 { font-size: 14pt }
table { width: 100%; border-top: 1px dashed; padding: 2mm 0 }
td { vertical-align: top; overflow-wrap: anywhere }
td + td { text-align: right; white-space: nowrap; padding-left: 3mm }
small { display: block }
.total { font-size: 13pt; font-weight: bold }`;

/** How a paid bill was paid. */
export function paymentRows({ payment }: Bill, money: MoneyFormat): BillRow[] {
  if (payment?.status !== 'succeeded' || payment.amountMinor === 0) return [];
  const { method, tenderedMinor, changeMinor, providerRef } = payment;
  const tendered = { id: method, amount: money(tenderedMinor) };
  if (method === 'card')
    return [
      { ...tendered, label: providerRef ? `Card (${providerRef})` : 'Card' },
    ];
  return [
    { ...tendered, label: 'Cash' },
    { id: 'change', label: 'Change', amount: money(changeMinor) },
  ];
}

const table = (rows: BillRow[]) =>
  rows.length > 0 &&
  html`<table>
    ${rows.map(
      ({ id, label, detail, amount }) =>
        html`<tr class="${id}">
          <td>${label}${detail && html`<small>${detail}</small>`}</td>
          <td>${amount}</td>
        </tr>`,
    )}
  </table>`;

export function usePrintReceipt(bill: Bill): () => void {
  const { name, timeZone } = useRestaurant().data ?? {};
  const { now } = useConnection();
  const money = useMoney();
  const { lines, sums } = useBillRows(bill, useNameIn(null));

  return () => {
    const heading = `${bill.paidAt ? 'Receipt' : 'Bill'} · ${tableName(bill.tableLabel)}`;
    const when = new Intl.DateTimeFormat('en-GB', {
      dateStyle: 'medium',
      timeStyle: 'short',
      timeZone,
    }).format(new Date(bill.paidAt ?? now()));
    print({
      title: heading,
      css: CSS,
      body: html`<header>
          <h1>${name}</h1>
          <p>${heading}</p>
          <p>${when}</p>
        </header>
        ${[lines, sums, paymentRows(bill, money)].map(table)}
        <footer>
          <p>${bill.paidAt ? 'Paid. Thank you!' : 'Not yet paid'}</p>
          <small>No. ${bill.id.slice(-8).toUpperCase()}</small>
        </footer>`,
    });
  };
}
