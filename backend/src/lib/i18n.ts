import { assemble, translatorOptions } from '@porchlight/common/locales/catalogue';
import * as en from '@porchlight/common/locales/en/index';
import * as es from '@porchlight/common/locales/es/index';
import * as ja from '@porchlight/common/locales/ja/index';
import * as ko from '@porchlight/common/locales/ko/index';
import type { Language } from '@porchlight/common/locales/languages';
import * as pl from '@porchlight/common/locales/pl/index';
import { createInstance, type TFunction } from 'i18next';

const catalogues = createInstance();
void catalogues.init({ ...translatorOptions, resources: {}, ignoreJSONStructure: false });
for (const [language, areas] of Object.entries({ en, es, pl, ja, ko })) {
  catalogues.addResourceBundle(language, 'translation', assemble(areas));
}

const translators: Partial<Record<Language, TFunction>> = {};

/** From an instance for each language, since `getFixedT` copies all the options again for every text. */
export const translatorFor = (language: Language): TFunction =>
  (translators[language] ??= catalogues.cloneInstance({ lng: language }).t);
