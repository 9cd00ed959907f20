import type { Picture } from '@porchlight/common/contracts/media';
import { coverOf, photosOf, plainTextOf, type PostBody } from '@porchlight/common/contracts/postBody';
import { HttpError } from '../../lib/errors';
import type { posts } from '../../models/posts';
import { searchWordsOf } from '../search/words';

type Columns<Name extends keyof typeof posts.$inferSelect> = Pick<typeof posts.$inferSelect, Name>;

const EXCERPT_LENGTH = 200;
/** The most that PostgreSQL holds in one tsvector. */
const SEARCH_BYTES = 2 ** 20 - 1;

const graphemes = new Intl.Segmenter();

function excerptOf(body: PostBody): string {
  const text = plainTextOf(body, { captions: false })
    .trim()
    .replace(/\s+/g, (gap) => (gap.includes('\n') ? '\n' : ' '))
    // A heading or a list item has no full stop to part it from the next line.
    .replace(/(?<!\p{P})\n/gu, ' · ')
    .replaceAll('\n', ' ');
  const firstLeftOut = graphemes.segment(text).containing(EXCERPT_LENGTH);
  return firstLeftOut ? `${text.slice(0, firstLeftOut.index).trimEnd()}…` : text;
}

/** A part is not found by its title, or a search for a post would list every part of it. */
export function digestText(
  title: string,
  body: PostBody,
  isPart: boolean,
): Columns<'title' | 'body' | 'excerpt' | 'plainText' | 'searchWords'> {
  const plainText = plainTextOf(body);
  const searchWords = searchWordsOf(isPart ? '' : title, plainText);
  if (Buffer.byteLength(searchWords.replaceAll("' '", '')) > SEARCH_BYTES)
    throw new HttpError(413, 'tooLarge');
  return { title, body, excerpt: excerptOf(body), plainText, searchWords };
}

export function digestPhotos(
  body: PostBody,
  pictures: Map<string, Picture>,
): Columns<'cover' | 'photoCount'> {
  const chosen = coverOf(body);
  const picture = chosen && pictures.get(chosen.mediaId);
  return {
    cover: picture
      ? { ...picture, cornerRadius: chosen.cornerRadius, crop: chosen.crop, turn: chosen.turn }
      : null,
    photoCount: photosOf(body).length,
  };
}
