import 'intl-pluralrules';
import { translatorOptions } from '@porchlight/common/locales/catalogue';
import english from '@porchlight/common/locales/en/index';
import { nearestLanguage, type Language } from '@porchlight/common/locales/languages';
import { remembered } from '@porchlight/common/remembered';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createInstance, type TFunction } from 'i18next';

const STORED_LANGUAGE = 'language';

const loaders: Record<Language, () => Promise<{ default: object }>> = {
  en: async () => ({ default: english }),
  es: () => import('@porchlight/common/locales/es/index'),
  pl: () => import('@porchlight/common/locales/pl/index'),
  ja: () => import('@porchlight/common/locales/ja/index'),
  ko: () => import('@porchlight/common/locales/ko/index'),
};

/** For code outside components. Components use `useWords`. */
export const translator = createInstance();
void translator.init({ ...translatorOptions, lng: 'en', resources: { en: { translation: english } } });

export interface Words {
  t: TFunction;
  language: string;
}

type Asked = [key: string, values?: object];

/** A look-up is slow beside drawing its text, and the rows of a list ask for the same phrases. */
function wordsIn(language: string): Words {
  const lookUp = translator.getFixedT(language) as (...asked: Asked) => string;
  const phraseFor = remembered(2000, (asked: string) => lookUp(...(JSON.parse(asked) as Asked)));
  const t: typeof lookUp = (...asked) => phraseFor(JSON.stringify(asked));
  return { t: t as TFunction, language };
}

const spoken: Record<string, Words> = {};

export const presentWords = (): Words => (spoken[translator.language] ??= wordsIn(translator.language));

let wanted: Language = 'en';

/** Gives false if another language was chosen while this one loaded. */
async function applyLanguage(language: Language): Promise<boolean> {
  wanted = language;
  translator.addResourceBundle(language, 'translation', (await loaders[language]()).default);
  if (language !== wanted) return false;
  if (translator.language !== language) await translator.changeLanguage(language);
  return true;
}

export async function speak(tag: string): Promise<void> {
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
