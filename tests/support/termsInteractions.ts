import { screen } from '@testing-library/react-native';

import { sentRequests } from './mockServer';

export const GATE_TITLE = 'Before you join the community';
export const UPDATED_GATE_TITLE = 'Our terms have changed';
export const FEED_POST_TEST_ID = /^news-post-/;

export function listCommunityRequests(): string[] {
  return sentRequests.filter((request) => request.includes('/news'));
}

/** Accepts any post, because tests share the feed and the newest posts can be another test's. */
export async function expectFeedPosts(): Promise<void> {
  expect(await screen.findAllByTestId(FEED_POST_TEST_ID)).not.toHaveLength(0);
}
