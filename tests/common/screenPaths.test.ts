import { screenPath } from '@porchlight/common/rules/screenPaths';
import { expect, test } from 'vitest';

test('a link names its screen, with any other params in its query', () => {
  expect(screenPath('Group', { groupId: 'g', photoId: null })).toBe('groups/g');
  expect(screenPath('Group', { groupId: 'g', section: 'flash', photoId: 'p' })).toBe(
    'groups/g/flash?photoId=p',
  );
  expect(
    screenPath('Entry', { kind: 'personal', entryId: 'e', occurrenceStart: '2027-01-08T10:00:00+01:00' }),
  ).toBe('calendar/personal/e?occurrenceStart=2027-01-08T10%3A00%3A00%2B01%3A00');
});
