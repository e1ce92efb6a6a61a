import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeFileSharing } from '@/adapters/fileSharing';

// The preset backs expo-file-system with an in-memory file system.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function shareJson(text: string): Promise<void> {
  return nativeFileSharing.shareTextFile({ name: 'data.json', mimeType: 'application/json', text });
}

function readSharedFile(): Promise<string> {
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '').text();
}

test('the share sheet receives a local file with the text and its type', async () => {
  await shareJson('{"nickname":"小周"}');

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:.*\/data\.json$/), {
    mimeType: 'application/json',
  });
  expect(await readSharedFile()).toBe('{"nickname":"小周"}');
});

test('sharing again replaces the earlier file', async () => {
  await shareJson('{"account":"the first, which is longer"}');

  await shareJson('{}');

  expect(await readSharedFile()).toBe('{}');
});
