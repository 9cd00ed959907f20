import { randomUUID } from 'node:crypto';
import type { draftsApi } from '@porchlight/common/contracts/drafts';
import type { Input } from '@porchlight/common/contracts/endpoint';
import { photosOf, type BodyBlock, type PostBody } from '@porchlight/common/contracts/postBody';
import { defaultBlogLook, defaultBlogThemeId } from '@porchlight/common/themes/builtIn';

/** A new draft as the app sends it. */
export function draftRequest(
  groupId: string,
  title: string,
  blocks: BodyBlock[],
  savedAt: string,
): Input<typeof draftsApi.save> {
  const body: PostBody = { type: 'doc', content: blocks };
  const content = JSON.stringify({
    format: 1,
    groupId,
    postId: randomUUID(),
    title,
    body,
    date: savedAt.slice(0, 10),
    themeId: defaultBlogThemeId,
    look: defaultBlogLook,
    link: null,
  });
  const mediaIds = photosOf(body).map(({ mediaId }) => mediaId);
  return { params: { id: randomUUID() }, body: { groupId, content, mediaIds, savedAt } };
}
