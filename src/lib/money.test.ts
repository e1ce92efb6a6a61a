import fc from 'fast-check';

import { formatMoney, formatPriceInput, MAX_FEN, parsePrice } from './money';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const anyFen = fc.integer({ min: 0, max: MAX_FEN });

function convertToFullWidth(text: string): string {
  return text.replace(/[!-~]/g, (character) =>
    String.fromCharCode(character.charCodeAt(0) + 0xfee0),
  );
}

describe('parsePrice', () => {
  test.each([
    ['19.90', 1990],
    ['154.80', 15480],
    ['19.9', 1990],
    ['1,280', 128000],
    ['¥20', 2000],
    ['￥ 20', 2000],
    ['20元', 2000],
    [' 20 元 ', 2000],
    ['２０．５', 2050],
    ['19。9', 1990],
    ['.5', 50],
    ['20.', 2000],
    ['0', 0],
    ['1.500', 150],
    ['1000000000', MAX_FEN],
  ])('converts %p to %p fen', (input, fen) => {
    expect(parsePrice(input)).toEqual({ fen });
  });

  test.each(['', '.', '¥', '-5', '1e3', '1.2.3', '19,9', '1 2', '2万', 'abc'])(
    'refuses %p as invalid',
    (input) => {
      expect(parsePrice(input)).toEqual({ error: 'invalid' });
    },
  );

  test('refuses a fraction of a fen', () => {
    expect(parsePrice('1.005')).toEqual({ error: 'tooPrecise' });
  });

  test.each(['1000000000.01', '9'.repeat(400)])('refuses an amount above MAX_FEN (%#)', (input) => {
    expect(parsePrice(input)).toEqual({ error: 'tooLarge' });
  });

  test.each([
    ['formatMoney', formatMoney],
    ['formatPriceInput', formatPriceInput],
    ['full-width formatMoney', (fen: number) => convertToFullWidth(formatMoney(fen))],
  ])('inverts %s for every amount', (_name, formatFen) => {
    fc.assert(
      fc.property(anyFen, (fen) => parsePrice(formatFen(fen)).fen === fen),
      PROPERTY_OPTIONS,
    );
  });

  test('returns an error or an integer within range for any numeric-looking text', () => {
    const anyText = fc.string({ unit: fc.constantFrom(...'0123456789.,¥元 -e'), maxLength: 16 });

    fc.assert(
      fc.property(anyText, (text) => {
        const { fen } = parsePrice(text);
        return fen === undefined || (Number.isSafeInteger(fen) && fen >= 0 && fen <= MAX_FEN);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test.each([
  [0, '¥0.00'],
  [5, '¥0.05'],
  [128000, '¥1,280.00'],
  [-300, '-¥3.00'],
  [MAX_FEN, '¥1,000,000,000.00'],
])('formatMoney formats %p fen as %p', (fen, expected) => {
  expect(formatMoney(fen)).toBe(expected);
});
