import { formatPhone, parseContactPhone, parseMobilePhone } from './phone';

test.each([
  '13800000001',
  '138 0000 0001',
  '138-0000-0001',
  '+86 138 0000 0001',
  '8613800000001',
  '１３８００００００01',
  '\u202d138 0000 0001\u202c',
])('parseMobilePhone accepts %p', (input) => {
  expect(parseMobilePhone(input)).toBe('13800000001');
});

test.each(['', '1380000000', '138000000012', '12800000001', '+1 3800000001', '0572-3188888'])(
  'parseMobilePhone refuses %p',
  (input) => {
    expect(parseMobilePhone(input)).toBeUndefined();
  },
);

test.each([
  ['0572-3188888', '05723188888'],
  ['(010) 8888 6666', '01088886666'],
  ['+86 572 3188888', '05723188888'],
  ['400-811-1111', '4008111111'],
  ['95338', '95338'],
  ['3188888', '3188888'],
])('parseContactPhone accepts the landline %p', (input, expected) => {
  expect(parseContactPhone(input)).toBe(expected);
});

test.each([
  ['13800000001', '138 0000 0001'],
  ['138****0001', '138 **** 0001'],
  ['05723188888', '0572-3188888'],
  ['01088886666', '010-88886666'],
])('formatPhone formats %p as %p', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});
