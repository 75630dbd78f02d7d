import type { Dish, DishInput, OptionGroup } from '@tableside/core/api';
import type { DishDraft, GroupDraft, Named } from '../drafts';
import { mergeNames, pairNamed } from './pair-up';

type Groups = NonNullable<DishInput['optionGroups']>;

/** The stored records in their order, each merged with its draft if it has one, and then the new ones. */
function mergeLists<Draft extends Named, Stored extends Named, Merged>(
  drafts: Draft[],
  stored: Stored[],
  defaultLang: string,
  merge: (draft: Draft, before?: Stored) => Merged,
): (Stored | Merged)[] {
  const pairs = pairNamed(drafts, stored, defaultLang);
  const drafted = new Map([...pairs].map(([draft, record]) => [record, draft]));
  return [
    ...stored.map((record) => {
      const draft = drafted.get(record);
      return draft ? merge(draft, record) : record;
    }),
    ...drafts.filter((draft) => !pairs.has(draft)).map((draft) => merge(draft)),
  ];
}

function mergeGroups(
  drafts: GroupDraft[],
  stored: OptionGroup[],
  defaultLang: string,
): Groups {
  return mergeLists(drafts, stored, defaultLang, (group, before) => ({
    id: before?.id,
    names: mergeNames(before?.names, group.names, defaultLang),
    min: group.min ?? before?.min ?? 0,
    max: group.max ?? before?.max ?? group.choices.length,
    choices: mergeLists(
      group.choices,
      before?.choices ?? [],
      defaultLang,
      (choice, old) => ({
        id: old?.id,
        names: mergeNames(old?.names, choice.names, defaultLang),
        priceDeltaMinor: choice.priceDeltaMinor ?? old?.priceDeltaMinor ?? 0,
        available: choice.available ?? old?.available ?? true,
        isDefault: choice.isDefault ?? old?.isDefault ?? false,
        allergens:
          choice.allergens === undefined
            ? (old?.allergens ?? null)
            : choice.allergens,
      }),
    ),
  }));
}

/** The dish's price and options. Variations become one required group, priced from the cheapest. */
export function planOptions(
  { groups, variations, facts }: DishDraft,
  stored: Dish | undefined,
  defaultLang: string,
): { priceMinor: number | undefined; optionGroups: Groups } {
  const storedGroups = stored?.optionGroups ?? [];
  const storedPrice = stored?.priceMinor ?? 0;
  const given = variations?.choices ?? [];
  const pickOne = storedGroups.filter(({ min, max }) => min === 1 && max === 1);
  const group =
    pickOne.find(
      ({ choices }) => pairNamed(given, choices, defaultLang).size > 0,
    ) ??
    (variations && given.length > 1
      ? pairNamed([variations], pickOne, defaultLang).get(variations)
      : undefined);
  if (!variations || (!group && given.length < 2))
    return {
      priceMinor: facts.priceMinor ?? stored?.priceMinor,
      optionGroups: mergeGroups(groups, storedGroups, defaultLang),
    };

  // A size that the file does not mention goes on costing what it did.
  const mentioned = new Set(
    pairNamed(given, group?.choices ?? [], defaultLang).values(),
  );
  const others = (group?.choices ?? [])
    .filter((choice) => !mentioned.has(choice))
    .map(({ id, priceDeltaMinor }) => ({
      id,
      names: {},
      priceMinor: storedPrice + priceDeltaMinor,
    }));
  const all = [...given, ...others];
  const cheapest = Math.min(...all.map(({ priceMinor }) => priceMinor));
  const sizes: GroupDraft = {
    id: group?.id,
    names: group ? {} : variations.names,
    min: 1,
    max: 1,
    choices: all.map(({ priceMinor, ...choice }) => ({
      ...choice,
      priceDeltaMinor: priceMinor - cheapest,
    })),
  };
  // A new group must not take over a stored one of the same name and another kind.
  const optionGroups = group
    ? mergeGroups([sizes], storedGroups, defaultLang)
    : [...mergeGroups([sizes], [], defaultLang), ...storedGroups];
  return { priceMinor: cheapest, optionGroups };
}
