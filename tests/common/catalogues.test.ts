import { assemble } from '@porchlight/common/locales/catalogue';
import { languages } from '@porchlight/common/locales/languages';
import { expect, test } from 'vitest';

const flatten = (words: object, prefix = ''): [string, string][] =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const load = async (language: string) =>
  new Map(flatten(assemble(await import(`../../common/src/locales/${language}/index.ts`))));
const pluralForm = /_(zero|one|two|few|many|other)$/;
const slotsOf = (text = '') =>
  [...new Set(Array.from(text.matchAll(/{{(\w+)/g), ([, name]) => name))]
    .filter((name) => name !== 'count')
    .sort();

const english = await load('en');

test.each(languages)('%s has every key, plural form and slot', async (language) => {
  const catalogue = await load(language);
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  const wanted = [...english.keys()].flatMap((key) =>
    pluralForm.test(key) ? forms.map((form) => key.replace(pluralForm, `_${form}`)) : [key],
  );
  expect([...catalogue.keys()].sort()).toEqual([...new Set(wanted)].sort());
  for (const [key, text] of catalogue) {
    expect(text, key).not.toBe('');
    if (!key.endsWith('_one'))
      expect(slotsOf(text), key).toEqual(slotsOf(english.get(key.replace(pluralForm, '_other'))));
  }
});
