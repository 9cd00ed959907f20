import { expect, onTestFinished, test, vi } from 'vitest';

vi.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'pl-PL' }] }));
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: { getItem: async () => null, setItem: async () => undefined },
}));

test("Polish plurals are right in an app that starts without Intl.PluralRules, as on a phone's engine", async () => {
  const { PluralRules } = Intl;
  onTestFinished(() => void Object.assign(Intl, { PluralRules }));
  Reflect.deleteProperty(Intl, 'PluralRules');

  const { restoreLanguage, i18n } = await import('@porchlight/frontend/src/utils/i18n');
  await restoreLanguage();
  expect([1, 3, 5, 21, 22].map((count) => i18n.t('blog.comments', { count }))).toEqual([
    '1 komentarz',
    '3 komentarze',
    '5 komentarzy',
    '21 komentarzy',
    '22 komentarze',
  ]);
});
