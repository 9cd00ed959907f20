import { noteServerTime, stampNow } from '@porchlight/frontend/src/utils/serverClock';
import { expect, test, vi } from 'vitest';

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: { getItem: async () => null, setItem: async () => undefined },
}));

test('a vote made after the clock was set back still counts as the later one', () => {
  const first = stampNow();
  noteServerTime(new Date(Date.now() - 60_000).toISOString());
  expect(Date.parse(stampNow())).toBeGreaterThan(Date.parse(first));
});
