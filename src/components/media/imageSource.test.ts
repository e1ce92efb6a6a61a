import { setApiUrl } from '@/lib/api/client';

import { createImageSource } from './imageSource';

beforeEach(() => setApiUrl('https://api.example'));

test('a media path resolves against the API and carries the token', () => {
  expect(createImageSource('/media/1', 'thumbnail', 'token')).toEqual({
    uri: 'https://api.example/media/1?size=thumbnail',
    headers: { Authorization: 'Bearer token' },
  });
});

test.each([
  'https://other.example/media/1',
  '//other.example/media/1',
  'file:///photo.jpg',
  '/media/../me',
])('%s does not receive the token', (url) => {
  expect(createImageSource(url, 'full', 'token')).toEqual({ uri: url });
});
