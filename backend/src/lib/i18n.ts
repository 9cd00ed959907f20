import { assemble, translatorOptions } from '@porchlight/common/locales/catalogue';
import * as en from '@porchlight/common/locales/en/index';
import * as es from '@porchlight/common/locales/es/index';
import * as ja from '@porchlight/common/locales/ja/index';
import * as ko from '@porchlight/common/locales/ko/index';
import type { Language } from '@porchlight/common/locales/languages';
import * as pl from '@porchlight/common/locales/pl/index';
import { createInstance, type ParseKeys, type TFunction } from 'i18next';
import { LRUCache } from 'lru-cache';

const translator = createInstance();
void translator.init({ ...translatorOptions, resources: {} });
for (const [language, areas] of Object.entries({ en, es, pl, ja, ko })) {
  translator.addResourceBundle(language, 'translation', assemble(areas));
}

const templates = new LRUCache<string, string>({ max: 5000 });

/** For a line on every row of a list. Finding a plural form takes i18next far longer than filling it in. */
export function countedWords(language: Language, key: ParseKeys, values: { count: number }): string {
  const { count } = values;
  const name = `${language} ${key} ${count}`;
  let template = templates.get(name);
  if (template === undefined)
    templates.set(name, (template = translatorFor(language)(key, { count, skipInterpolation: true })));
  return translator.services.interpolator.interpolate(template, values, language, {});
}

export const translatorFor = (language: Language): TFunction => translator.getFixedT(language);
