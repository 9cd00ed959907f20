import { inTime } from '@porchlight/backend/services/inTime';
import { expect, onTestFinished, test, vi } from 'vitest';

test('a gateway that never answers is given up on, and a slow one is waited for', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const slow = new Promise((resolve) => setTimeout(resolve, 20_000, 'sent'));
  const outcomes = Promise.allSettled([inTime(slow), inTime(new Promise(() => undefined))]);
  await vi.runAllTimersAsync();
  expect(await outcomes).toMatchObject([{ value: 'sent' }, { status: 'rejected' }]);
});
