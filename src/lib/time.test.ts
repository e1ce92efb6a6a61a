import { formatRelativeTime } from './time';

const now = new Date(2026, 5, 15, 12, 0);

test.each([
  [new Date(2026, 5, 15, 12, 5), 'Just now'],
  [new Date(2026, 5, 15, 11, 52), '8 min ago'],
  [new Date(2026, 5, 15, 9, 0), '3 hr ago'],
  [new Date(2026, 5, 14, 23, 0), 'Yesterday'],
  [new Date(2026, 5, 12, 12, 0), '3 days ago'],
  [new Date(2026, 5, 1, 12, 0), 'Jun 1'],
  [new Date(2025, 11, 31, 12, 0), 'Dec 31, 2025'],
])('formatRelativeTime formats %p as %p', (time, expected) => {
  expect(formatRelativeTime(time, now)).toBe(expected);
});
