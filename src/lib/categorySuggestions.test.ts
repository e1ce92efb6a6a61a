import { suggestCategories } from './categorySuggestions';

test.each([
  ['找工作', ['hire']],
  ['租房', ['propertyOffer']],
  ['ＪＯＢＳ', ['hire']],
  ['平车', []],
  ['network', []],
])('%s suggests %j', (query, expected) => {
  expect(suggestCategories(query)).toEqual(expected);
});

test('at most two categories are suggested', () => {
  expect(suggestCategories('童装库存加工')).toHaveLength(2);
});
