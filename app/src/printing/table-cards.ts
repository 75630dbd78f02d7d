import type { Table } from '@tableside/core/api';
import { html } from '@tableside/core/html';
import { tablePath } from '@tableside/core/table-code';
import { tableName } from '@tableside/core/table-name';
import { colors } from '@tableside/design';
import { print } from './print';
import { qrPath } from './qr-path';

const CSS = `@page { margin: 10mm }
article { display: inline-block; vertical-align: top; width: 90mm; padding: 8mm 6mm; border: 1px dashed ${colors.line}; text-align: center; break-inside: avoid; overflow-wrap: anywhere }
h1 { font-size: 24pt } h2 { font-size: 14pt; color: ${colors.green} }
svg { width: 62mm; height: 62mm } p { font-size: 10pt } b { font-size: 18pt; letter-spacing: 3pt }`;

export function printTableCards(
  restaurantName: string,
  address: string,
  tables: readonly Table[],
): void {
  const cards = tables.map(({ label, code }) => {
    const { viewBox, path } = qrPath(address + tablePath(code));
    return html`<article>
      <h2 dir="auto">${restaurantName}</h2>
      <h1 dir="auto">${tableName(label)}</h1>
      <svg viewBox="${viewBox}" shape-rendering="crispEdges">
        <path d="${path}" />
      </svg>
      <p>Scan to order, or open ${address} and type</p>
      <b>${code}</b>
    </article>`;
  });
  print({
    title: `${restaurantName} table cards`,
    css: CSS,
    body: html`${cards}`,
  });
}
