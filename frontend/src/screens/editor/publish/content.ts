import { bodyLimits, photoLayoutAttrs } from '@porchlight/common/contracts/postBody';
import { postContent, type Post, type PostContent } from '@porchlight/common/contracts/posts';
import isEqual from 'fast-deep-equal';
import { digestOf as digestOfText } from '../../../services/draftSync/records';
import { draftOfPost, type Draft } from '../../../services/stores/drafts';
import { AppError } from '../../../utils/errors';

/** Of a part, only the body is its writer's. */
type DraftContent = Pick<PostContent, 'body'> & Partial<PostContent>;

/** A draft as the server would store it, so that the two can be compared. Throws what the server would refuse. */
export function contentOf({ title, body, date, themeId, link, partOf }: Draft): DraftContent {
  if (partOf && !body.content.length) throw new AppError('emptyPart', 400);
  const content = body.content.map((block) => {
    if (block.type !== 'photo') return block;
    const { width, height, ...attrs } = block.attrs;
    const isSet = ([name, value]: [string, unknown]): boolean =>
      value !== null || !(name in photoLayoutAttrs.shape);
    return { ...block, attrs: Object.fromEntries(Object.entries(attrs).filter(isSet)) };
  });
  const { data, error } = postContent.safeParse({
    title,
    body: { ...body, content },
    date,
    themeId,
    linkedEntryType: link?.kind ?? null,
    linkedEntryId: link?.entryId ?? null,
    linkedOccurrenceStart: link?.kind === 'personal' ? link.occurrenceStart : null,
  });
  if (data) return partOf ? { body: data.body } : data;
  if (error.issues[0]?.path.includes('caption'))
    throw new AppError('captionTooLong', 400, { limit: bodyLimits.caption });
  const fields = Object.fromEntries(error.issues.map(({ path, message }) => [path.join('.'), message]));
  throw new AppError('invalid', 400, { fields });
}

/** Without empty attributes, which the page spells out and a post need not. */
const writingOf = ({ title, body, date, themeId, look, link, partOf }: Draft): unknown =>
  JSON.parse(
    JSON.stringify(
      partOf ? { body } : { title, body, date, themeId, look, link },
      (_, value: unknown) => value || undefined,
    ),
  );

/** An edit that changes nothing, or whose changes were all taken back. */
export const matchesPost = (draft: Draft, post: Post): boolean =>
  isEqual(writingOf(draft), writingOf(draftOfPost(post)));

export const digestOf = (content: DraftContent): Promise<string> => digestOfText(JSON.stringify(content));
