import { withTimeout } from '@porchlight/backend/lib/timing';
import { expect, onTestFinished, test, vi } from 'vitest';

test('a gateway that never answers is given up on, and a slow one is waited for', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const slow = new Promise((resolve) => setTimeout(resolve, 20_000, 'sent'));
  const outcomes = Promise.allSettled([withTimeout(slow), withTimeout(new Promise(() => undefined))]);
  await vi.runAllTimersAsync();
  expect(await outcomes).toMatchObject([{ value: 'sent' }, { status: 'rejected' }]);
});
