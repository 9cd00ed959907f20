import { randomUUID } from 'node:crypto';
import type { Author } from '@porchlight/common/contracts/author';
import { draftsApi } from '@porchlight/common/contracts/drafts';
import type { Input } from '@porchlight/common/contracts/endpoint';
import { flashApi } from '@porchlight/common/contracts/flash';
import { photosOf, type BodyBlock, type PostBody } from '@porchlight/common/contracts/postBody';
import { applyLayout } from '@porchlight/common/rules/postLayouts';
import { defaultBlogLook, defaultBlogThemeId } from '@porchlight/common/themes/builtIn';
import type { DemoWorld } from './DemoWorld';

/** A new draft as the app sends it. */
export function draftRequest(
  groupId: string,
  title: string,
  blocks: BodyBlock[],
  savedAt: string,
  credits?: Record<string, Author>,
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
    credits,
  });
  const mediaIds = photosOf(body).map(({ mediaId }) => mediaId);
  return { params: { id: randomUUID() }, body: { groupId, content, mediaIds, savedAt } };
}

/** Jo allows most of a flash roll in posts, and Mo has begun one with it. */
export async function seedDraft({ clients: { Jo, Mo }, groups, accounts, clock }: DemoWorld): Promise<void> {
  const query = { groupId: groups.lake.id };
  for (const { id } of (await Jo.call(flashApi.forPosts, { query })).items.slice(1))
    await Jo.call(flashApi.allowPosts, { params: { id }, body: { allowsPosts: true } });

  const credits: Record<string, Author> = {};
  const photos: BodyBlock[] = [];
  for (const { id, uploader } of (await Mo.call(flashApi.forPosts, { query })).items.slice(0, 5)) {
    const { id: mediaId, width, height } = await Mo.call(flashApi.keep, { params: { id }, body: {} });
    photos.push({
      type: 'photo',
      attrs: { mediaId, width, height, size: 'full', cornerRadius: 12, themeCorners: true },
    });
    if (uploader.userId !== accounts.Mo.id) credits[mediaId] = uploader;
  }
  const blocks: BodyBlock[] = [
    { type: 'paragraph', content: [{ type: 'text', text: 'We only meant to go as far as the jetty.' }] },
    ...photos.slice(0, 2),
    { type: 'heading', attrs: { level: 2 }, content: [{ type: 'text', text: 'What Jo saw' }] },
    ...photos.slice(2),
    { type: 'paragraph', content: [{ type: 'text', text: 'Still to tell: the part with the goose.' }] },
  ];
  const savedAt = clock.now().toISOString();
  await Mo.call(
    draftsApi.save,
    draftRequest(
      query.groupId,
      'A walk that got away from us',
      applyLayout(blocks, 'magazine'),
      savedAt,
      credits,
    ),
  );
}
