import fc from 'fast-check';

import { splitByMatches } from './searchMatches';

function findMatches(text: string, query: string): string[] {
  return splitByMatches(text, query).flatMap((segment) => (segment.isMatch ? segment.text : []));
}

test.each([
  ['a substring', '急招平车工包吃住', '车工', ['车工']],
  ['each term', '急招平车工包吃住', '急招 吃住', ['急招', '吃住']],
  ['another case and width', '九成新ｉＰｈｏｎｅ', 'iphone', ['ｉＰｈｏｎｅ']],
  ['across whitespace', '自行车 16 寸', '16寸', ['16 寸']],
  ['a pattern character literally', '100% 纯棉 (新)', '% (', ['%', '(']],
  ['after an astral character', '🧵童装', '童装', ['童装']],
  ['nothing for a blank query', '童装', '  ', []],
])('splitByMatches matches %s', (_name, text, query, expected) => {
  expect(findMatches(text, query)).toEqual(expected);
});

test('the segments always concatenate to the original text', () => {
  const anyText = fc.string({ unit: fc.constantFrom(...'aAｂ车工㎡ 🧵') });

  fc.assert(
    fc.property(
      anyText,
      anyText,
      (text, query) =>
        splitByMatches(text, query)
          .map((segment) => segment.text)
          .join('') === text,
    ),
    { seed: 1 },
  );
});
