import fc from 'fast-check';

import {
  countCartItems,
  MAX_LINE_COUNT,
  MAX_LINE_QUANTITY,
  priceCart,
  setCartLine,
  type CartLine,
} from './cart';

const noodles = {
  id: 'noodles',
  storeId: 'store',
  name: '雪菜肉丝面',
  priceFen: 1590,
  isSetMeal: false,
  available: true,
};
const noodleLine = { itemId: noodles.id, name: noodles.name, qty: 2 };
const teaLine = { itemId: 'tea', name: '柠檬茶', qty: 1 };

test('changing a quantity keeps the order of the lines', () => {
  expect(setCartLine([noodleLine, teaLine], { ...noodleLine, qty: 5 })).toEqual([
    { ...noodleLine, qty: 5 },
    teaLine,
  ]);
});

test('a quantity of 0 removes the line', () => {
  expect(setCartLine([noodleLine, teaLine], { ...noodleLine, qty: 0 })).toEqual([teaLine]);
});

test('the item count sums the quantities', () => {
  expect(countCartItems([noodleLine, teaLine])).toBe(3);
});

test('the total omits a deleted dish', () => {
  expect(priceCart([noodleLine, teaLine], [noodles]).itemsFen).toBe(3180);
});

test('the total omits a sold-out dish', () => {
  expect(priceCart([noodleLine], [{ ...noodles, available: false }]).itemsFen).toBe(0);
});

test('any sequence of edits stays within the limits of an order', () => {
  const edit = fc.record({
    itemId: fc.nat(150).map(String),
    name: fc.constant('菜'),
    qty: fc.integer({ min: -2, max: 150 }),
  });
  const property = fc.property(fc.array(edit, { maxLength: 200, size: 'max' }), (edits) => {
    const lines = edits.reduce<CartLine[]>(setCartLine, []);
    expect(lines.length).toBeLessThanOrEqual(MAX_LINE_COUNT);
    expect(new Set(lines.map((line) => line.itemId)).size).toBe(lines.length);
    expect(lines.filter((line) => line.qty < 1 || line.qty > MAX_LINE_QUANTITY)).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});
