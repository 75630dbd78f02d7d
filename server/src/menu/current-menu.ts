import { LRUCache } from 'lru-cache';
import type { Menu } from '@tableside/core/api';
import { LIMITS } from '@tableside/core/limits';
import { compress, type Compressed } from '../http/compressed';
import type { Catalog } from './catalog';
import { buildMenu } from './guest-menu';

interface BuiltMenu {
  menu: Menu;
  json: Promise<Compressed>;
  from: number;
  until: number;
}
const builtMenus = new WeakMap<Catalog, LRUCache<string, BuiltMenu>>();

/** Every language of an ordinary menu fits, and four of the largest. */
const MOST_BUILT_DISHES = 20_000;

/** The menu as of now, built and compressed once per catalog, language and stretch between slot changes. */
export function currentMenu(
  catalog: Catalog,
  lang: string,
  now: number,
): BuiltMenu {
  const byLang =
    builtMenus.get(catalog) ??
    new LRUCache<string, BuiltMenu>({
      max: Math.min(
        LIMITS.languages,
        Math.ceil(MOST_BUILT_DISHES / (catalog.dishes.size + 1)),
      ),
    });
  const cached = byLang.get(lang);
  if (cached && cached.from <= now && now < cached.until) return cached;
  const menu = buildMenu(catalog, lang, now);
  const built = {
    menu,
    json: compress(JSON.stringify(menu)),
    from: now,
    until: Date.parse(menu.validUntil),
  };
  builtMenus.set(catalog, byLang.set(lang, built));
  return built;
}
