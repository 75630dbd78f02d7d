import { html, Html } from '@tableside/core/html';
import { colors, webFontFamily } from '@tableside/design';
import { showToast } from '../components/Toast';
import { sendToPrinter } from '../platform/printer';

export interface Printable {
  title: string;
  /** Our own style sheet; it is not escaped. */
  css: string;
  body: Html;
}

const BASE_CSS = `* { box-sizing: border-box; margin: 0 }
body { font-family: ${webFontFamily}; color: ${colors.ink} }`;

/** Opens the system's print dialog, and says so on screen if it cannot. */
export function print({ title, css, body }: Printable): void {
  const style = new Html(`<style>${BASE_CSS}\n${css}</style>`);
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${style}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  sendToPrinter(page.markup).catch(() =>
    showToast('Printing could not start. Try again.', 'error'),
  );
}
