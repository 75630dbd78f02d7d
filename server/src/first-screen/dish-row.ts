import { BadgeCheck, Ban, Clock, Flame, Leaf, Sprout, Star } from 'lucide';
import type { MenuDish } from '@tableside/core/api';
import type { Translate } from '@tableside/core/guest-texts/translator';
import { html, type Html } from '@tableside/core/html';
import {
  listFacts,
  needsChoice,
  type ListFact,
} from '@tableside/core/menu-wording';
import type { MoneyFormat } from '@tableside/core/money';
import { listPhotoUrl } from '@tableside/core/photo-url';
import { photoTint, sizes } from '@tableside/design';
import { icon } from './icon';

const FACT_ICONS = {
  rating: Star,
  time: Clock,
  vegetarian: Leaf,
  vegan: Sprout,
  halal: BadgeCheck,
  spicy: Flame,
};

function fact({ kind, text }: ListFact): Html {
  const picture = icon(FACT_ICONS[kind], sizes.tinyIcon);
  return html`<span class="${kind}">${picture}<bdi>${text}</bdi></span>`;
}

function action(dish: MenuDish, t: Translate): Html {
  if (dish.spokenFor)
    return html`<span class="sold-out"
      >${icon(Ban, sizes.tinyIcon)}${t('menu.soldOut')}</span
    >`;
  const choosing = needsChoice(dish);
  const { id, name } = dish;
  return html`<button
    class="add"
    data-tap="${choosing ? 'dish' : 'add'}"
    data-id="${id}"
    aria-label="${t(choosing ? 'menu.chooseDish' : 'menu.addDish', { name })}"
  >
    ${t(choosing ? 'menu.choose' : 'menu.add')}
  </button>`;
}

export function dishRow(
  dish: MenuDish,
  t: Translate,
  money: MoneyFormat,
): Html {
  const { id, name, description, photoUrl } = dish;
  const facts = listFacts(dish, t);
  const photo =
    photoUrl &&
    html`<img
      alt=""
      data-src="${listPhotoUrl(photoUrl)}"
      style="background:${photoTint(id)}"
      data-tap="dish"
      data-id="${id}"
    />`;
  return html`<article data-place="${id}">
    ${photo}
    <div>
      <button class="words" data-tap="dish" data-id="${id}">
        <span class="name" dir="auto">${name}</span>
        <span class="about" dir="auto">${description}</span>
        ${facts.length > 0 && html`<span class="facts">${facts.map(fact)}</span>`}
      </button>
      <footer>
        <b dir="auto">${money(dish.priceMinor)}</b>${action(dish, t)}
      </footer>
    </div>
  </article>`;
}
