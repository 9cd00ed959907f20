import { HOUR, MINUTE } from '@porchlight/common/durations';
import type { TFunction } from 'i18next';

/** Rounds down, so that it never promises more time than there is. `minute` is the start of the present one. */
export function describeTimeLeft(expiresAt: string, minute: number, t: TFunction): string {
  const left = Date.parse(expiresAt) - (minute + MINUTE);
  if (left >= HOUR) return t('flash.hoursLeft', { hours: Math.floor(left / HOUR) });
  return t('flash.minutesLeft', { minutes: Math.max(1, Math.floor(left / MINUTE)) });
}
