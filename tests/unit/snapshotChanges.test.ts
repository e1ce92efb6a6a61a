import { findSnapshotChanges } from '@/screens/moderation/components/snapshotChanges';

function compareTexts(before: string, after: string) {
  return findSnapshotChanges({ text: before, imageUrls: [] }, { text: after, imageUrls: [] });
}

test('equal versions have no changes', () => {
  const content = { title: '电动车', priceFen: 100, imageUrls: ['/media/a'] };

  expect(findSnapshotChanges(content, { ...content })).toEqual([]);
});

test('an insertion deep in a long text shows with short context', () => {
  const padding = '好'.repeat(500);

  expect(compareTexts(`${padding}。${padding}`, `${padding}加微信。${padding}`)[0]?.parts).toEqual([
    { kind: 'kept', text: `…${'好'.repeat(12)}` },
    { kind: 'added', text: '加微信' },
    { kind: 'kept', text: `。${'好'.repeat(11)}…` },
  ]);
});

test('a rewritten text shows both versions whole', () => {
  const [before, after] = ['旧'.repeat(2000), '新'.repeat(2000)];

  expect(compareTexts(before, after)[0]?.parts).toMatchObject([
    { kind: 'removed', text: before },
    { kind: 'kept' },
    { kind: 'added', text: after },
  ]);
});

test('a replaced emoji is not split into surrogates', () => {
  expect(compareTexts('😀', '😁')[0]?.parts).toEqual([
    { kind: 'removed', text: '😀' },
    { kind: 'added', text: '😁' },
  ]);
});

test('a new cover image counts as a change', () => {
  const changes = findSnapshotChanges({ imageUrls: ['a', 'b'] }, { imageUrls: ['b', 'a'] });

  expect(changes.map(({ field }) => field)).toEqual(['images']);
});

test('a changed unit counts as a change of price', () => {
  const price = { priceFen: 20000, imageUrls: [] };
  const changes = findSnapshotChanges(
    { ...price, priceUnit: 'day' },
    { ...price, priceUnit: 'month' },
  );

  expect(changes.map(({ field }) => field)).toEqual(['price']);
});
