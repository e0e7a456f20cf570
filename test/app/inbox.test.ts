import { expect, it } from 'vitest';
import { markRead, mergeNewestPage } from '../../apps/mobile/src/services/inbox';

const buildPage = (ids, nextCursor, unreadCount = 9) => ({
  items: [...ids].map((id) => ({ id, read: false })),
  nextCursor,
  unreadCount,
});

it('joins a fresh page to the cached messages without repeating one', () => {
  expect(mergeNewestPage(buildPage('cba', 'after-a'), buildPage('edc', 'after-c'))).toEqual(
    buildPage('edcba', 'after-a'),
  );
});

it('drops cached messages that the fresh page does not reach, so that no gap is hidden', () => {
  expect(mergeNewestPage(buildPage('ba'), buildPage('gfe', 'after-e'))).toEqual(buildPage('gfe', 'after-e'));
});

it('counts a message that is marked read twice only once', () => {
  expect(markRead(markRead(buildPage('ba', undefined, 2), ['a']), ['a']).unreadCount).toBe(1);
});
