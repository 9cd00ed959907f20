import { find } from 'linkifyjs';

export interface FoundLink {
  href: string;
  start: number;
  end: number;
}

const safeAddress = /^(https?:\/\/|mailto:)/i;
/** Most texts fail this, and are spared the slow scan. */
const hintOfAddress = /[.:]\S/;

/** Linkify ends an address only at a space, which many languages do not put after these. */
const punctuation = /[、。〈-】〔-〛〝-〟！（），．：；？［］｛｝｡-､“”„«»…،؛؟۔।॥]/g;
/** Nor before a particle. Other letters may well belong to a path, as in Wikipedia's addresses. */
const japaneseParticle = /([a-z\d])[ぁ-ゖ]/gi;
const wordAfterHost = /(:\/\/[a-z\d.-]+\.[a-z]{2,})[\u0E00-\uD7FF](?![^\s/]*\.[a-z])/gi;
const wordBeforeScheme = /[\u0E00-\uD7FF](?=https?:\/\/|www\.)/gi;

/** The web and mail addresses in what someone typed. */
export function findLinks(text: string): FoundLink[] {
  if (!hintOfAddress.test(text)) return [];
  // A space takes the place of one character each time, so positions stay true.
  const spaced = text
    .replace(punctuation, ' ')
    .replace(wordBeforeScheme, ' ')
    .replace(japaneseParticle, '$1 ')
    .replace(wordAfterHost, '$1 ');
  return find(spaced, { defaultProtocol: 'https' }).filter(({ href }) => safeAddress.test(href));
}
