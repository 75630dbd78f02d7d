import type { Menu } from '@tableside/core/api';
import { shippedLangFor } from '@tableside/core/guest-texts/catalogue';
import { SHIPPED_TEXTS } from '@tableside/core/guest-texts/shipped';
import { createTexts } from '@tableside/core/guest-texts/translator';
import { html, Html } from '@tableside/core/html';
import { screen } from './screen';
import { STYLES } from './styles';
import type { WebBuild } from './web-build';

/** The app's page for one table, with the top of its menu written in. */
export function tablePage(
  build: WebBuild,
  menu: Menu,
  table: { code: string; label: string },
): string {
  const { lang, restaurant, uiTexts } = menu;
  const shippedLang = shippedLangFor([lang, restaurant.defaultLang]);
  const texts = createTexts(lang, SHIPPED_TEXTS[shippedLang], uiTexts);
  const catalogue = build.textsUrl(shippedLang);
  // Only the app can explain an empty or a paused menu.
  const isServing = menu.categories.length > 0 && !restaurant.orderingPaused;

  const head = html`<title>${restaurant.name}</title>
    <meta name="robots" content="noindex" />
    ${catalogue && html`<link rel="modulepreload" href="${catalogue}" />`}
    ${new Html(`<style>${STYLES}</style>`)}`;
  const body = html`<div
    id="first-screen"
    data-code="${table.code}"
    dir="${texts.rtl ? 'rtl' : 'ltr'}"
    ${!isServing && 'hidden'}
  >
    ${isServing && screen(menu, table.label, texts)}
  </div>`;

  // Last in the page, so that it delays nothing. Without a "<", no text in it can end the element.
  const wholeMenu = JSON.stringify(menu).replaceAll('<', '\\u003c');

  // Replaced through functions, so that a "$&" in a dish's name stays text.
  return build.page
    .replace(/(?<=<html lang=")[^"]*/, () => html`${lang}`.markup)
    .replace(/<title>.*<\/title>/, () => head.markup)
    .replace(
      '<body>',
      () => `<body>${body.markup}<script>${build.script}</script>`,
    )
    .replace(
      '</body>',
      () =>
        `<script type="application/json" id="first-menu">${wholeMenu}</script></body>`,
    );
}
