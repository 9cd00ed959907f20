import { describeTiming } from '@porchlight/backend/services/dates';
import { expect, test } from 'vitest';

test('mails and notifications name the morning and afternoon in Korean, as the app does', () => {
  const timing = {
    allDay: false,
    start: Date.parse('2027-01-16T10:00:00+09:00'),
    end: Date.parse('2027-01-16T18:00:00+09:00'),
  };
  const readBy = (language: 'ko' | 'en', dateLocale: string | null) =>
    describeTiming(timing, { language, dateLocale, zone: 'Asia/Seoul' }, null);

  for (const dateLocale of [null, 'ko-KR', 'en-US-u-hc-h12'])
    expect(readBy('ko', dateLocale)).toMatch(/1월 16일.*오전\s10:00.*오후\s6:00$/);
  expect(readBy('ko', 'ko-KR-u-hc-h23')).toMatch(/\)\s10:00\s?~\s?18:00$/);
  expect(readBy('en', 'ko-KR')).toMatch(/10:00\sAM.*6:00\sPM$/);
});
