import type { ErrorEvent, ReactNativeOptions } from '@sentry/react-native';
import Constants from 'expo-constants';
import type { CrashReporter } from './Device';

/** Keeps where it crashed and on what. Messages and addresses go, since they can quote what people wrote. */
function withoutPersonalData(event: ErrorEvent): ErrorEvent {
  const {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    contexts,
  } = event;
  const values = event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
    type,
    stacktrace,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  }));
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta },
    contexts: { os: contexts?.os, device: { model: contexts?.device?.model } },
    exception: { values },
  };
}

const options: ReactNativeOptions = {
  sendDefaultPii: false,
  // The native SDKs record request addresses and taps as breadcrumbs, out of reach of beforeSend.
  maxBreadcrumbs: 0,
  enableAutoSessionTracking: false,
  enableAutoPerformanceTracing: false,
  beforeSend: withoutPersonalData,
};

/** For phones and browsers alike. Sentry is loaded only in a build that was given SENTRY_DSN. */
export function sentryReporter(
  dsn: unknown = Constants.expoConfig?.extra?.sentryDsn,
): CrashReporter | undefined {
  if (typeof dsn !== 'string' || !dsn) return undefined;
  const started = import('@sentry/react-native').then(
    (sentry) => {
      sentry.init({ ...options, dsn });
      return sentry;
    },
    () => undefined,
  );
  return { report: (error) => void started.then((sentry) => sentry?.captureException(error)) };
}
