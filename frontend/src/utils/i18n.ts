import 'intl-pluralrules';
import { assemble, english, translatorOptions, type Areas } from '@porchlight/common/locales/catalogue';
import * as en from '@porchlight/common/locales/en/index';
import { nearestLanguage, type Language } from '@porchlight/common/locales/languages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

const STORED_LANGUAGE = 'language';

const loaders: Record<Language, () => Promise<Areas>> = {
  en: async () => en,
  es: () => import('@porchlight/common/locales/es/index'),
  pl: () => import('@porchlight/common/locales/pl/index'),
  ja: () => import('@porchlight/common/locales/ja/index'),
  ko: () => import('@porchlight/common/locales/ko/index'),
};

/** For code outside components. Components use `useTranslation`. */
export const i18n = createInstance();
void i18n
  .use(initReactI18next)
  .init({ ...translatorOptions, lng: 'en', resources: { en: { translation: english } } });

let wanted: Language = 'en';

/** Gives false if another language was chosen while this one loaded. */
async function applyLanguage(language: Language): Promise<boolean> {
  wanted = language;
  i18n.addResourceBundle(language, 'translation', assemble(await loaders[language]()));
  if (language !== wanted) return false;
  if (i18n.language !== language) await i18n.changeLanguage(language);
  return true;
}

export async function setLanguage(tag: string): Promise<void> {
  const language = nearestLanguage(tag);
  if (await applyLanguage(language)) await AsyncStorage.setItem(STORED_LANGUAGE, language);
}

/** Starts in the language last chosen here, or else the device's. */
export async function restoreLanguage(): Promise<void> {
  const stored = await AsyncStorage.getItem(STORED_LANGUAGE);
  await applyLanguage(
    nearestLanguage(...(stored ? [stored] : getLocales().map(({ languageTag }) => languageTag))),
  );
}

/** Goes back to the device's language, or to English where a browser cannot fetch that. */
export async function forgetLanguage(): Promise<void> {
  await AsyncStorage.removeItem(STORED_LANGUAGE);
  await restoreLanguage().catch(() => applyLanguage('en'));
}
