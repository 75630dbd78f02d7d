import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  canonicalLang,
  fallbackChain,
  isRightToLeft,
  matchLang,
  pickText,
} from './translation';

test('a text falls back from pt-BR to pt to the default language, and blank counts as missing', () => {
  const entry = (lang) => fc.constantFrom(`in ${lang}`, '', '  ');
  const texts = fc.record(
    {
      'pt-BR': entry('pt-BR'),
      pt: entry('pt'),
      'pt-PT': entry('pt-PT'),
      fr: entry('fr'),
    },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(texts, (given) => {
      const expected =
        given['pt-BR'] === 'in pt-BR'
          ? 'in pt-BR'
          : given.pt === 'in pt'
            ? 'in pt'
            : 'in en';
      expect(
        pickText({ ...given, en: 'in en' }, fallbackChain('pt-BR', 'en')),
      ).toBe(expected);
    }),
    { seed: 20270106 },
  );
});

test('a language code has one spelling whatever its letter case', () => {
  fc.assert(
    fc.property(
      fc
        .constantFrom('pt-BR', 'zh-Hant-TW', 'en', 'es-419')
        .chain((code) =>
          fc.tuple(fc.constant(code), fc.mixedCase(fc.constant(code))),
        ),
      ([code, typed]) => canonicalLang(typed) === code,
    ),
    { seed: 20270106 },
  );
});

test.each(['', 'english', '__proto__', 'e', 'en--US'])(
  '%j is no language code',
  (typed) => {
    expect(canonicalLang(typed)).toBeUndefined();
  },
);

test.each([
  [['fr-CA', 'en'], 'fr'],
  [['pt'], 'pt-BR'],
  [['zh-CN'], 'zh'],
  [['zh-TW'], 'zh-Hant'],
  [['sw', 'EN-gb'], 'en'],
  [['sw', 'not a code', ''], undefined],
])('the wishes %j are met with %s', (wishes, lang) => {
  expect(matchLang(wishes, ['en', 'fr', 'pt-BR', 'zh', 'zh-Hant'])).toBe(lang);
});

test('the script decides the direction', () => {
  expect(
    ['ar-EG', 'he', 'pa-Arab', 'en', 'arn', 'sd-Deva'].map(isRightToLeft),
  ).toEqual([true, true, true, false, false, false]);
});
