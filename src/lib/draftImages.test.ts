import { findImageFileNames } from './draftImages';

test('findImageFileNames finds local files at any depth and skips published images', () => {
  const listingDrafts = [{ values: { images: [{ fileName: 'a.jpg' }, { url: '/media/1' }] } }];
  const postDrafts = { new: { text: 'b.jpg', images: [{ fileName: 'c.jpg', url: '/media/2' }] } };

  expect(findImageFileNames([listingDrafts, postDrafts, null])).toEqual(['a.jpg', 'c.jpg']);
});
