import { z } from 'zod';
import { fieldFault } from './errors';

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
  .refine(ianaZone, fieldFault('badZone'));
