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

export async function speak(tag: string): Promise<void> {
  const language = (wanted = nearestLanguage(tag));
  translator.addResourceBundle(language, 'translation', (await loaders[language]()).default);
  // Another language may have been chosen while this one loaded.
  if (language !== wanted) return;
  if (translator.language !== language) await translator.changeLanguage(language);
  await AsyncStorage.setItem(STORED_LANGUAGE, language);
}

/** Starts in the language last used here, or else the device's. */
export async function restoreLanguage(): Promise<void> {
  const deviceTags = getLocales().map(({ languageTag }) => languageTag);
  await speak((await AsyncStorage.getItem(STORED_LANGUAGE)) ?? nearestLanguage(...deviceTags));
}
