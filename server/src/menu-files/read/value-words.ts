import type { Allergen, DietTag } from '@tableside/core/diet';
import { lookupIn, phraseOf } from './words';

const yesOrNo = lookupIn([
  [
    true,
    'yes, y, true, 1, x, on, sí, oui, vrai, ja, wahr, sim, vero, verdadero, verdadeiro, waar, ano, pravda, tak, prawda, evet, да, истина, نعم, はい, 是, 예',
  ],
  [
    false,
    'no, n, false, 0, off, non, faux, nein, falsch, não, falso, nee, onwaar, ne, nepravda, nie, fałsz, hayır, нет, ложь, لا, いいえ, 否, 아니오',
  ],
]);

export function readFlag(text: string): boolean | undefined {
  if (/^[✓✔✅☑○◯]/u.test(text)) return true;
  return /^[✗✘❌×]/u.test(text) ? false : yesOrNo(text);
}

/** Words that mean the same under "Available" as under "Sold out". */
export const readOnSale = lookupIn([
  [
    true,
    'available, visible, active, enabled, published, in stock, disponible, متوفر',
  ],
  [
    false,
    'unavailable, not available, hidden, inactive, disabled, draft, archived, sold out, out of stock, agotado, épuisé, ausverkauft',
  ],
]);

/** A dash or "n/a" says no more than an empty cell. */
export const saysNothing = (text: string): boolean =>
  /^([-–—]*|n\/a|null)$/i.test(text);

const allergensCalled = lookupIn<Allergen[]>([
  [
    [],
    'none, no allergens, ninguno, ninguna, aucun, keine, nessuno, nenhum, geen, žádné, brak, yok, нет, لا يوجد, なし, 无',
  ],
  [
    ['gluten'],
    'gluten, wheat, barley, rye, oats, spelt, cereals containing gluten, trigo, blé, weizen, glutine, lepek, глютен, غلوتين, جلوتين, قمح, 小麦, 麸质',
  ],
  [
    ['crustaceans'],
    'crustaceans, crustacean, shrimp, prawn, prawns, crab, lobster, crustáceos, crustacés, krebstiere, crostacei, schaaldieren, korýši, skorupiaki, ракообразные, قشريات, えび, かに, 虾, 蟹',
  ],
  [
    ['eggs'],
    'eggs, egg, huevo, huevos, œuf, œufs, ei, eier, uova, uovo, ovo, ovos, eieren, vejce, jaja, yumurta, яйца, بيض, 卵, 鸡蛋',
  ],
  [
    ['fish'],
    'fish, pescado, poisson, poissons, fisch, pesce, peixe, vis, ryby, balık, рыба, سمك, 魚, 鱼',
  ],
  [
    ['peanuts'],
    'peanuts, peanut, groundnuts, cacahuete, cacahuetes, maní, arachide, arachides, erdnuss, erdnüsse, arachidi, amendoim, pinda, arašídy, yer fıstığı, арахис, فول سوداني, 落花生, ピーナッツ, 花生',
  ],
  [['soy'], 'soy, soya, soybean, soybeans, soja, soia, соя, صويا, 大豆'],
  [
    ['milk'],
    'milk, dairy, lactose, leche, lácteos, lactosa, lait, produits laitiers, milch, laktose, latte, lattosio, leite, melk, mléko, süt, молоко, حليب, ألبان, 乳, 乳成分, 牛奶',
  ],
  [
    ['nuts'],
    'nuts, nut, tree nuts, tree nut, almond, almonds, hazelnut, hazelnuts, walnut, walnuts, cashew, cashews, pecan, pecans, pistachio, pistachios, frutos secos, frutos de cáscara, fruits à coque, nüsse, schalenfrüchte, frutta a guscio, noten, ořechy, orzechy, орехи, مكسرات, くるみ, 坚果',
  ],
  [
    ['celery'],
    'celery, apio, céleri, sellerie, sedano, aipo, selderij, celer, seler, kereviz, сельдерей, كرفس, セロリ, 芹菜',
  ],
  [
    ['mustard'],
    'mustard, mostaza, moutarde, senf, senape, mostarda, mosterd, hořčice, gorczyca, hardal, горчица, خردل, マスタード, 芥末',
  ],
  [
    ['sesame'],
    'sesame, sesame seeds, sésamo, sesam, sezam, susam, кунжут, سمسم, ごま, 芝麻',
  ],
  [
    ['sulphites'],
    'sulphites, sulphite, sulfites, sulfite, sulphur dioxide, sulfitos, schwefeldioxid, solfiti, sulfiet, siřičitany, сульфиты',
  ],
  [
    ['lupin'],
    'lupin, lupine, lupinen, lupini, altramuces, tremoço, vlčí bob, łubin, люпин, ترمس',
  ],
  [
    ['molluscs'],
    'molluscs, mollusc, mollusks, mollusk, moluscos, mollusques, weichtiere, molluschi, weekdieren, měkkýši, mięczaki, моллюски, رخويات',
  ],
  // The word covers both, and naming one too many is the safe error.
  [['crustaceans', 'molluscs'], 'shellfish, marisco, mariscos'],
]);

/** Traces count as the allergen itself. */
export const readAllergen = (text: string): Allergen[] | undefined =>
  allergensCalled(text) ??
  allergensCalled(
    phraseOf(text).replace(/^(contains|may contain)? ?(traces of)? ?/, ''),
  );

/** "V" is left out: menus use it for both vegetarian and vegan. */
export const readDiet = lookupIn<DietTag[]>([
  [[], 'none, non veg, non vegetarian'],
  [
    ['vegetarian'],
    'vegetarian, veg, veggie, vegetariano, vegetariana, végétarien, végétarienne, vegetarisch, vegetariánské, wegetariańskie, vejetaryen, вегетарианское, نباتي, ベジタリアン, 素食',
  ],
  [
    ['vegan'],
    'vegan, vegano, vegana, végane, végétalien, veganistisch, veganské, wegańskie, веганское, ヴィーガン, ビーガン, 纯素',
  ],
  [['halal'], 'halal, helal, халяль, حلال, ハラール, 清真'],
  [
    ['spicy'],
    'spicy, picante, épicé, piquant, scharf, piccante, pittig, pálivé, ostre, acılı, острое, حار, 辛い, 辣',
  ],
]);
