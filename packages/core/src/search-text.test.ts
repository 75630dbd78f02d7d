import { expect, test } from 'vitest';
import { foldText, searchFor } from './search-text';

test.each([
  ['BRULEE creme', 'Crème brûlée'],
  ['weiss', 'Weißwurst'],
  ['izgara', 'IZGARA köfte'],
  ['احمر', 'عَدَس أَحْمَر'],
  ['قهوه', 'قهـــوة تركية'],
  ['らーめん', '味噌ラーメン'],
  ['ﾋﾟｻﾞ', 'マルゲリータピザ'],
  ['豆腐', '麻婆豆腐'],
  ['7up', '７ＵＰ'],
])('%s finds %s', (query, text) => {
  expect(searchFor(query)(foldText(text))).toBe(true);
});

test.each([
  ['creme tart', 'Crème brûlée'],
  ['はん', 'パン'],
])('%s does not find %s', (query, text) => {
  expect(searchFor(query)(foldText(text))).toBe(false);
});
