import {
  Armchair,
  Bell,
  Languages,
  LayoutGrid,
  Search,
  ShoppingBasket,
  SlidersHorizontal,
  Star,
  TrendingUp,
  Utensils,
  Zap,
  type IconNode,
} from 'lucide';
import type { Menu, MenuCategory } from '@tableside/core/api';
import type {
  Translate,
  Translator,
} from '@tableside/core/guest-texts/translator';
import { html, type Html } from '@tableside/core/html';
import { menuSubtitle } from '@tableside/core/menu-wording';
import { moneyFormat } from '@tableside/core/money';
import { offeredPicks } from '@tableside/core/quick-picks';
import { sizes } from '@tableside/design';
import { dishRow } from './dish-row';
import { icon } from './icon';

/** Enough to fill a tablet, and to give a phone something to scroll. */
const DISHES_SHOWN = 12;
const CATEGORIES_SHOWN = 16;

const PICK_ICONS = { popular: TrendingUp, rated: Star, fastest: Zap };

function firstSections(categories: MenuCategory[]): MenuCategory[] {
  let room = DISHES_SHOWN;
  return categories.flatMap((category) => {
    const dishes = category.dishes.slice(0, room);
    room -= dishes.length;
    return dishes.length > 0 ? { ...category, dishes } : [];
  });
}

function round(tap: string, label: string, picture: Html): Html {
  return html`<button class="round" data-tap="${tap}" aria-label="${label}">
    ${picture}
  </button>`;
}

function header(menu: Menu, tableLabel: string, t: Translate): Html {
  const language = menu.languages.find(({ code }) => code === menu.lang)?.name;
  const picker = html`<button
    data-tap="language"
    aria-label="${t('menu.language')}: ${language}"
  >
    ${icon(Languages, sizes.smallIcon)}<bdi>${language}</bdi>
  </button>`;
  return html`<header>
    <div>
      <h1 dir="auto">${menu.restaurant.name}</h1>
      <p dir="auto">${menuSubtitle(menu, tableLabel, t)}</p>
    </div>
    ${menu.languages.length > 1 && picker}
    ${round('call', t('table.callWaiter'), icon(Bell, sizes.icon))}
  </header>`;
}

function tools(t: Translate): Html {
  const search = t('menu.search');
  return html`<div class="tools">
    <label>
      ${icon(Search, sizes.smallIcon)}
      <input role="searchbox" aria-label="${search}" placeholder="${search}" />
    </label>
    ${round('filters', t('filter.title'), icon(SlidersHorizontal, sizes.smallIcon))}
    ${round('grid', t('menu.showGrid'), icon(LayoutGrid, sizes.smallIcon))}
  </div>`;
}

function tabs(t: Translate): Html {
  const tab = (name: 'menu' | 'cart' | 'table', picture: IconNode) =>
    html`<button
      role="tab"
      aria-selected="${String(name === 'menu')}"
      data-tap="${name}"
    >
      ${icon(picture, sizes.icon)}${t(`tab.${name}`)}
    </button>`;
  return html`<nav role="tablist">
    ${tab('menu', Utensils)}${tab('cart', ShoppingBasket)}${tab('table', Armchair)}
  </nav>`;
}

/** The Menu screen as the app will draw it. `data-tap` names what a control does, for the app to carry out. */
export function screen(
  menu: Menu,
  tableLabel: string,
  { t, lang }: Translator,
): Html {
  const money = moneyFormat(menu.restaurant, lang);
  const chips = menu.categories
    .slice(0, CATEGORIES_SHOWN)
    .map(
      ({ id, name }) =>
        html`<button data-tap="category" data-id="${id}" dir="auto">
          ${name}
        </button>`,
    );
  const picks = offeredPicks(menu.categories).map(
    (pick) =>
      html`<button data-tap="pick" data-id="${pick}">
        ${icon(PICK_ICONS[pick], sizes.smallIcon)}${t(`pick.${pick}`)}
      </button>`,
  );
  const sections = firstSections(menu.categories).map(
    ({ id, name, dishes }) =>
      html`<h2 dir="auto" data-place="${id}">${name}</h2>
        <section>${dishes.map((dish) => dishRow(dish, t, money))}</section>`,
  );
  return html`${header(menu, tableLabel, t)}${tools(t)}
    <div class="chips" role="group" aria-label="${t('menu.categories')}">
      ${chips}
    </div>
    <main>
      ${picks.length > 0 && html`<div class="picks">${picks}</div>`}${sections}
    </main>
    ${tabs(t)}`;
}
