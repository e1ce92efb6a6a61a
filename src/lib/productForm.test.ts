import { suggestProductName } from './productForm';

describe('suggestProductName', () => {
  test.each([
    ['纯棉儿童卫衣，90到140码', '纯棉儿童卫衣'],
    ['Cotton hoodie, sizes 90 to 140.', 'Cotton hoodie'],
    ['1.2米童床四件套。一件起批', '1.2米童床四件套'],
  ])('takes the first clause of %s', (transcript, expectedName) => {
    expect(suggestProductName(transcript)).toBe(expectedName);
  });

  test.each(['嗯，这是卫衣', '棉'.repeat(41)])(
    'suggests nothing outside the name limits: %s',
    (transcript) => {
      expect(suggestProductName(transcript)).toBeUndefined();
    },
  );
});
