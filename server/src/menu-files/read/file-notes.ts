import { languageName } from '../../menu/language-names';
import { firstName, type DishDraft } from '../drafts';
import { listed, quoted, type Problems } from '../problems';
import type { Column } from './columns';
import { readAllergen } from './value-words';

const FAR_FROM_USUAL = 100;

const keysOf = (columns: Column[]): string =>
  listed(columns.map(({ key }) => key));

/** The guesses about columns that could be wrong, so that none is silent. */
export function columnNotes(all: Column[], defaultLang: string): string[] {
  const columns = all.filter(({ values }) => values.length > 0);
  const guessed = columns.filter(({ chosen }) => !chosen);
  const unused = guessed.filter(({ field }) => field === 'ignore');
  const price = guessed.find(({ field }) => field === 'price');
  const sizes = guessed.filter(({ field }) => field === 'size');
  const otherPrices = unused.filter(
    ({ meaning, header }) =>
      meaning?.field === 'price' && !/^cost$/i.test(header),
  );
  const unusedNames = unused.filter(({ meaning }) => meaning?.field === 'name');
  const allergens = unused.filter(
    ({ header, meaning }) =>
      readAllergen(header)?.length || meaning?.field === 'allergens',
  );
  const misfits = unused.filter(
    ({ meaning }) =>
      meaning &&
      ['size', 'available', 'hidden', 'category'].includes(meaning.field) &&
      !columns.some(
        ({ field }) => field === meaning.field && field === 'category',
      ),
  );
  const modifiers = unused.filter(({ header }) => /^modifi/i.test(header));
  return [
    price &&
      otherPrices.length > 0 &&
      `Prices are taken from ${quoted(price.key)}, not from ${keysOf(otherPrices)}.`,
    price &&
      /^(cost|amount)$/i.test(price.header) &&
      `${quoted(price.key)} is read as the price that guests pay.`,
    sizes.length > 0 &&
      `${keysOf(sizes)}: read as the prices of sizes, of which a guest chooses one.`,
    unusedNames.length > 0 &&
      `${keysOf(unusedNames)}: not imported. If these are translations, choose their language. If this is a second table, move it beneath the first.`,
    allergens.length > 0 &&
      `${keysOf(allergens)}: not imported. Allergens are read from one column that lists them.`,
    misfits.length > 0 &&
      `${keysOf(misfits)}: not imported, though the header suggests a use. Check the columns.`,
    modifiers.length > 0 &&
      'The file names modifier sets but not their choices or prices. Add those as options in the dish editor.',
    ...guessed.map(
      ({ field, key, meaning }) =>
        field !== 'ignore' &&
        !meaning &&
        `No header says so, but ${quoted(key)} is read as each dish’s ${field}.`,
    ),
    ...guessed.map(
      ({ field, key, lang, meaning }) =>
        field === 'name' &&
        lang &&
        lang !== defaultLang &&
        !meaning?.lang &&
        `${quoted(key)} is read as ${languageName(lang)}.`,
    ),
  ].filter((note) => typeof note === 'string');
}

/** A lost decimal mark, or two prices run together, shows as one far from the rest. */
export function noteOddPrices(dishes: DishDraft[], problems: Problems): void {
  const prices = dishes
    .flatMap(({ facts }) => facts.priceMinor || [])
    .sort((a, b) => a - b);
  const usual = prices[Math.floor((prices.length - 1) / 2)] ?? 0;
  for (const { place, names, facts } of dishes) {
    const name = quoted(firstName(names));
    if (facts.priceMinor === 0)
      problems.note(
        place,
        `${name} is priced at zero, so guests can order it free.`,
      );
    else if (
      facts.priceMinor &&
      (facts.priceMinor >= usual * FAR_FROM_USUAL ||
        facts.priceMinor * FAR_FROM_USUAL <= usual)
    )
      problems.note(
        place,
        `The price of ${name} is far from the file’s usual prices. Check it.`,
      );
  }
}
