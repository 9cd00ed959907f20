import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { limits } from '../limits';
import { describeIssue, fieldError } from './errors';

// Compiling schemas needs eval, which the browser app's content policy forbids.
z.config({ customError: describeIssue, jitless: true });

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const unstorable = /[\0\uD800-\uDFFF]/u;

export const isStorable = (value: string): boolean => !unstorable.test(value);

/** In UTF-16 units: the longest emoji, and what a text may take beyond two for each character. */
const MAX_CHARACTER_LENGTH = 16;
const SPARE_UNITS = 2000;

/** Marks can be piled on one letter without end, so a text's size counts too. */
export const minCharacterCount = (units: number): number =>
  Math.ceil(Math.max(units / MAX_CHARACTER_LENGTH, (units - SPARE_UNITS) / 2));

/** Counts as people do: a flag, a family emoji or a letter with its marks is one character. */
export const characterCount = (text: string): number =>
  Math.max(countGraphemes(text), minCharacterCount(text.length));

/** The start of a text that fits a limit, with no character split. */
export function truncate(text: string, max: number): string {
  let [end, count] = [0, 0];
  for (const { length } of splitGraphemes(text)) {
    if (++count > max || minCharacterCount(end + length) > max) break;
    end += length;
  }
  return text.slice(0, end);
}

// U+2800 is the empty Braille cell.
const visible = /[^\s\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u;

export const isBlank = (text: string): boolean => !visible.test(text);

// Half-width voicing signs become marks when they are decomposed.
const pileOfMarks = /[\uFF9E\uFF9F\p{M}]{31}/u;

/** Leaves alone a text with more marks on one letter than any language has: sorting those takes quadratic time. */
export const normalized = (text: string, form: 'NFC' | 'NFKD' = 'NFC'): string =>
  pileOfMarks.test(text) ? text : text.normalize(form);

const fitsIn = (max: number, text: string): boolean =>
  text.length <= max || (minCharacterCount(text.length) <= max && characterCount(text) <= max);

function boundedText(min: number, max: number, tidy: (value: string) => string): z.ZodString {
  return z
    .string()
    .overwrite((value) => (isBlank(value) ? '' : tidy(normalized(value)).trim()))
    .refine(isStorable, fieldError('badCharacters'))
    .refine((value) => value.length >= min, fieldError('required'))
    .refine((value) => fitsIn(max, value), fieldError('tooLong', max))
    .meta({ minLength: min, maxLength: max });
}

/** A name or title. Pasted line breaks and tabs become spaces. */
export const line = (min: 0 | 1, max: number): z.ZodString =>
  boundedText(min, max, (value) => value.replace(/[\t\n\v\f\r\u2028\u2029]+/g, ' '));

/** Text that may have several lines. */
export const prose = (min: 0 | 1, max: number): z.ZodString =>
  boundedText(min, max, (value) => value.replace(/\r\n?/g, '\n'));

const inSupportedYears = (value: string): boolean => {
  const year = Number(value.slice(0, 4));
  return year >= limits.firstYear && year <= limits.lastYear;
};

// No zone is further from UTC, and PostgreSQL refuses such offsets.
const impossibleOffset = /[+-](1[5-9]|2\d):\d\d$/;

export const id = z.uuid().toLowerCase();
export const byId = z.object({ id });
export const instant = z.iso
  .datetime({ offset: true })
  .max(40)
  .refine(inSupportedYears, fieldError('badDate'))
  .refine((value) => !impossibleOffset.test(value), fieldError('badValue'));
/** A calendar date, YYYY-MM-DD, the same in every zone. */
export const day = z.iso.date().refine(inSupportedYears, fieldError('badDate'));
export const hexColour = z
  .string()
  .trim()
  .regex(/^#[0-9a-fA-F]{6}$/, fieldError('badColour'))
  .toUpperCase();

/** Cuts by code points, which bounds the bytes. Text that people read takes `truncate`. */
export const firstCharacters = (text: string, count: number): string =>
  Array.from(text).slice(0, count).join('');

/** Some engines also take bare offsets and names of their own. */
const ianaShaped = /^(?!systemv|factory)[a-z]/;

const knownZones = new Map<string, string>();

/** The usual spelling of an IANA zone's name, or nothing when there is no such zone. */
export function ianaZone(name: string): string | undefined {
  const key = name.toLowerCase();
  if (!knownZones.has(key) && ianaShaped.test(key)) {
    try {
      knownZones.set(key, new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone);
    } catch {
      return undefined;
    }
  }
  return knownZones.get(key);
}

export const zone = z
  .string()
  .max(64)
  .overwrite((name) => ianaZone(name) ?? name)
  .refine(ianaZone, fieldError('badZone'));
