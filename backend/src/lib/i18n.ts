import { assemble, translatorOptions } from '@porchlight/common/locales/catalogue';
import * as en from '@porchlight/common/locales/en/index';
import * as es from '@porchlight/common/locales/es/index';
import * as ja from '@porchlight/common/locales/ja/index';
import * as ko from '@porchlight/common/locales/ko/index';
import type { Language } from '@porchlight/common/locales/languages';
import * as pl from '@porchlight/common/locales/pl/index';
import { createInstance, type TFunction } from 'i18next';

const translator = createInstance();
void translator.init({ ...translatorOptions, resources: {} });
for (const [language, areas] of Object.entries({ en, es, pl, ja, ko })) {
  translator.addResourceBundle(language, 'translation', assemble(areas));
}

export const translatorFor = (language: Language): TFunction => translator.getFixedT(language);
