import type {
  BodyBlock,
  PhotoAttrs,
  PhotoNode,
  PostBody,
  TextBlock,
} from '@porchlight/common/contracts/postBody';
import { postsApi, type NewPost } from '@porchlight/common/contracts/posts';
import type { Person } from './person';

export const paragraph = (text: string): TextBlock => ({
  type: 'paragraph',
  content: [{ type: 'text', text }],
});

export const photoNode = (mediaId: string, attrs: Partial<PhotoAttrs> = {}): PhotoNode => ({
  type: 'photo',
  attrs: { mediaId, size: 'full', cornerRadius: 12, ...attrs },
});

export const bodyOf = (...content: BodyBlock[]): PostBody => ({ type: 'doc', content });

export const draftOf = (groupId: string, fields: Partial<NewPost> = {}): NewPost => ({
  groupId,
  title: 'First sunrise of the year',
  body: bodyOf(paragraph("We said five o'clock and, for once, everyone meant it.")),
  ...fields,
});

export const publish = (author: Person, groupId: string, fields?: Partial<NewPost>) =>
  author.call(postsApi.create, { body: draftOf(groupId, fields) });

export const addPart = (author: Person, post: { id: string; groupId: string }, ...content: BodyBlock[]) =>
  author.call(postsApi.create, {
    body: { groupId: post.groupId, partOf: post.id, body: bodyOf(...content) },
  });
