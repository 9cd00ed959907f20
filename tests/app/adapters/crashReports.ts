import { sentryReporter } from '@porchlight/frontend/src/device/sentryReporter';
import { createQueryClient } from '@porchlight/frontend/src/services/client/queries';
import { AppError, describeError, setCrashReporter } from '@porchlight/frontend/src/utils/errors';

const mockSentry = { init: jest.fn(), captureException: jest.fn() };
jest.mock('@sentry/react-native', () => mockSentry);

test('without a DSN, crash reports are off', () => {
  expect(sentryReporter()).toBeUndefined();
});

test('a crash report says where, and nothing of who or what they wrote', async () => {
  const crash = new TypeError('Cannot read "see you at Kai\'s"');
  sentryReporter('http://key@127.0.0.1/1')!.report(crash);
  await new Promise((resolve) => setTimeout(resolve));
  expect(mockSentry.captureException).toHaveBeenCalledWith(crash);

  const { beforeSend, ...options } = mockSentry.init.mock.calls[0][0];
  expect(options).toMatchObject({ sendDefaultPii: false, maxBreadcrumbs: 0 });
  const stacktrace = { frames: [{ function: 'PostCard', lineno: 12 }] };
  const sent = beforeSend({
    user: { email: 'kai@example.com' },
    request: { url: 'https://example.com/app/join#code=KAI23456' },
    contexts: { device: { name: "Kai's phone", model: 'Pixel 9' } },
    exception: { values: [{ type: crash.name, value: crash.message, stacktrace }] },
  });
  expect(sent.exception.values).toEqual([{ type: 'TypeError', stacktrace }]);
  expect(JSON.stringify(sent)).not.toMatch(/kai/i);
});

test('a bug behind a message or a query is reported once, and a refusal or a cancelled job never', async () => {
  const report = jest.fn();
  setCrashReporter({ report });
  const [shown, fetched] = [new TypeError('shown'), new RangeError('fetched')];
  const cancelled = Object.assign(new Error(), { name: 'AbortError' });
  for (const error of [shown, shown, new AppError('unreachable'), cancelled]) describeError(error);
  const client = createQueryClient();
  await client.prefetchQuery({
    queryKey: ['me'],
    queryFn: () => Promise.reject(fetched),
    retry: false,
    networkMode: 'always',
  });
  setCrashReporter(undefined);
  expect(report.mock.calls).toEqual([[shown], [fetched]]);
});
