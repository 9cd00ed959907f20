import { translatorOptions } from '@porchlight/common/locales/catalogue';
import en from '@porchlight/common/locales/en/index';
import es from '@porchlight/common/locales/es/index';
import ja from '@porchlight/common/locales/ja/index';
import ko from '@porchlight/common/locales/ko/index';
import type { Language } from '@porchlight/common/locales/languages';
import pl from '@porchlight/common/locales/pl/index';
import { createInstance, type TFunction } from 'i18next';

const translator = createInstance();
void translator.init({ ...translatorOptions, resources: {} });
for (const [language, catalogue] of Object.entries({ en, es, pl, ja, ko })) {
  translator.addResourceBundle(language, 'translation', catalogue);
}

export const wordsIn = (language: Language): TFunction => translator.getFixedT(language);
