import { z } from 'zod';
import { limits } from '../limits';
import { describeIssue, fieldFault } from './errors';

// Compiling schemas needs eval, which the browser app's content policy forbids.
z.config({ customError: describeIssue, jitless: true });

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const unstorable = /[\0\uD800-\uDFFF]/u;

export const isStorable = (value: string): boolean => !unstorable.test(value);

/** Counts as people do: an emoji is one character, not two. */
export const characterCount = (value: string): number => Array.from(value).length;

function boundedText(min: number, max: number, tidy: (value: string) => string): z.ZodString {
  return z
    .string()
    .overwrite((value) => tidy(value.normalize()).trim())
    .refine(isStorable, fieldFault('badCharacters'))
    .refine((value) => value.length >= min, fieldFault('required'))
    .refine((value) => value.length <= max || characterCount(value) <= max, fieldFault('tooLong', max))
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

export const id = z.uuid().toLowerCase();
export const byId = z.object({ id });
export const instant = z.iso.datetime({ offset: true }).refine(inSupportedYears, fieldFault('badDate'));
/** A calendar date, YYYY-MM-DD, the same in every zone. */
export const day = z.iso.date().refine(inSupportedYears, fieldFault('badDate'));
export const hexColour = z
  .string()
  .trim()
  .regex(/^#[0-9a-fA-F]{6}$/, fieldFault('badColour'))
  .toUpperCase();
