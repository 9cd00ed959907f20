import { z } from 'zod';
import { author, type Author } from './author';
import { moment } from './calendar';
import { endpoint } from './endpoint';
import { fieldError } from './errors';
import { byId, day, id, instant, line, zone } from './fields';
import { look } from './look';
import { picture } from './media';
import { cursor, pageOf } from './paging';
import { bodyLimits, photoCropping, photoSize, postBody, postCover } from './postBody';
import { themeId } from './themes';

export const POST_TITLE_LENGTH = 120;
export const MAX_PARTS = 50;

/** In place of a profile's id, it chooses the posts of deleted accounts. */
export const FORMER_MEMBERS = 'former';

const entryType = z.enum(['meetup', 'personal']);

const month = z
  .string()
  .max(7)
  .refine((value) => day.safeParse(`${value}-01`).success, fieldError('badDate'))
  .meta({ description: 'YYYY-MM' });

/** A calendar entry as the author saw it on publishing. */
const postLink = z.object({ title: z.string(), date: day });
export type PostLink = z.infer<typeof postLink>;

const postPhoto = picture.extend({
  id,
  size: photoSize,
  cornerRadius: z.int(),
  ...photoCropping.shape,
  order: z.int(),
  caption: z.string(),
  /** Who shared it in Flash, if that was not the post's writer. A deleted account has no `author`. */
  credit: z.object({ author: author.nullable() }).nullish(),
  commentCount: z.int(),
});
export type PostPhoto = z.infer<typeof postPhoto>;

const postHead = z.object({
  id,
  groupId: id,
  authorProfileId: id.nullable(),
  author: author.nullable(),
  title: z.string(),
  /** The day that the post is about. */
  date: day,
  themeId: z.string(),
  look,
  linkedEntryType: entryType.nullable(),
  /** A personal entry's is given to the author only. */
  linkedEntryId: id.nullable(),
  createdAt: instant,
  updatedAt: instant,
});

export const postSummary = postHead.extend({
  /** Who wrote its parts, each profile once. The cover and the counts take the parts in too. */
  partAuthors: z.array(author.nullable()),
  closed: z.boolean(),
  excerpt: z.string(),
  cover: postCover.nullable(),
  photoCount: z.int(),
  commentCount: z.int(),
  heartCount: z.int(),
  unread: z.boolean(),
});
export type PostSummary = z.infer<typeof postSummary>;

/** Enough of a post for a link to it. */
export const postPreview = postSummary.pick({ id: true, groupId: true, title: true, cover: true });
export type PostPreview = z.infer<typeof postPreview>;

const postPart = postHead
  .pick({ id: true, author: true, title: true, createdAt: true })
  .extend({ version: z.int(), body: postBody, photos: z.array(postPhoto) });
export type PostPart = z.infer<typeof postPart>;

const post = postHead.extend({
  version: z.int(),
  body: postBody,
  /** A personal entry's is given to the author only. */
  linkedOccurrenceStart: z.string().nullable(),
  link: postLink.nullable(),
  photos: z.array(postPhoto),
  /** Who gave one, earliest first. */
  hearts: z.array(author),
  /** In its thread. */
  commentCount: z.int(),
  /** Of a part, the post that it belongs to. */
  partOf: id.nullable(),
  /** Earliest first. */
  parts: z.array(postPart),
  /** It takes no further parts. */
  closed: z.boolean(),
  pinned: z.boolean(),
});
export type Post = z.infer<typeof post>;

/** The first writer, then those of the parts, each profile once. */
export function writersOf(
  written: Pick<Post, 'author' | 'parts'> | Pick<PostSummary, 'author' | 'partAuthors'>,
): (Author | null)[] {
  const others = 'parts' in written ? written.parts.map((part) => part.author) : written.partAuthors;
  return [...new Map([written.author, ...others].map((writer) => [writer?.id, writer])).values()];
}

const relatedToPost = z.object({
  /** The members who went to its meetup, once that has begun. */
  attendees: z.array(author),
  previous: postPreview.nullable(),
  next: postPreview.nullable(),
});
export type RelatedToPost = z.infer<typeof relatedToPost>;

const blogPhoto = postPhoto.extend({
  postId: id,
  postTitle: z.string(),
  date: day,
  author: author.nullable(),
});
export type BlogPhoto = z.infer<typeof blogPhoto>;

export const postContent = z.object({
  title: line(1, POST_TITLE_LENGTH),
  body: postBody,
  /** Left out of a new post, it is the linked entry's date, or else today. */
  date: day.optional(),
  themeId: themeId.optional(),
  /** Null in an edit takes the link away. */
  linkedEntryType: entryType.nullish(),
  linkedEntryId: id.nullish(),
  /** Which occurrence of a repeating event. Left out, it is the first. */
  linkedOccurrenceStart: moment.nullish(),
  /** The author's IANA zone, in which today and the linked entry's date are read. */
  zone: zone.optional(),
});
export type PostContent = z.infer<typeof postContent>;

const newPost = postContent
  .partial({ title: true })
  .extend({
    id: id.optional(),
    groupId: id,
    /** Makes it a part of that post, whose date and theme it takes. A part needs no title, and has no link. */
    partOf: id.optional(),
  })
  .refine(({ title, partOf }) => !!title || !!partOf, { path: ['title'], error: fieldError('required') });
export type NewPost = z.infer<typeof newPost>;

const postChanges = postContent.partial().extend({
  version: z.int32(),
  /** Copies the theme afresh. Without this, an edit that keeps the theme keeps the post's old copy of it. */
  refreshTheme: z.boolean().optional(),
});
export type PostChanges = z.infer<typeof postChanges>;

const blogQuery = z.object({
  groupId: id,
  authorProfileId: id.or(z.literal(FORMER_MEMBERS)).optional(),
  /** Starts the list at the end of this month. */
  month: month.optional(),
  cursor,
});
export type BlogQuery = z.infer<typeof blogQuery>;

const entryQuery = z.object({
  kind: entryType,
  entryId: id,
  occurrenceStart: moment.optional(),
  cursor,
});
export type EntryPostsQuery = z.infer<typeof entryQuery>;

const blogOutline = z.object({
  months: z.array(month),
  authors: z.array(author),
  /** Some posts are by accounts that have since been deleted. */
  hasFormerMembers: z.boolean(),
  pinned: postPreview.nullable(),
});
export type BlogOutline = z.infer<typeof blogOutline>;

const memory = z.object({ yearsAgo: z.int(), post: postSummary });
export type Memory = z.infer<typeof memory>;

export const postsApi = {
  create: endpoint({
    method: 'POST',
    path: '/posts',
    summary: 'Publish a post, or a part of one',
    body: newPost,
    bodyLimit: bodyLimits.bytes,
    response: post,
    status: 201,
  }),
  list: endpoint({
    method: 'GET',
    path: '/posts',
    summary: "A group's posts, latest date first",
    query: blogQuery,
    response: pageOf(postSummary),
  }),
  photos: endpoint({
    method: 'GET',
    path: '/posts/photos',
    summary: "All the photos of a group's posts",
    query: blogQuery,
    response: pageOf(blogPhoto),
  }),
  outline: endpoint({
    method: 'GET',
    path: '/posts/outline',
    summary: 'The months that have posts, and the profiles that wrote them',
    query: blogQuery.pick({ groupId: true, authorProfileId: true }),
    response: blogOutline,
  }),
  memory: endpoint({
    method: 'GET',
    path: '/posts/memory',
    summary: 'A post from about this day in an earlier year',
    query: z.object({ groupId: id, today: day }),
    response: z.object({ memory: memory.nullable() }),
  }),
  ofEntry: endpoint({
    method: 'GET',
    path: '/posts/linked',
    summary: 'The posts that link to a calendar entry',
    query: entryQuery,
    response: pageOf(postSummary),
  }),
  get: endpoint({ method: 'GET', path: '/posts/:id', summary: 'One post', params: byId, response: post }),
  update: endpoint({
    method: 'PATCH',
    path: '/posts/:id',
    summary: 'Edit my post, from the version that I last saw',
    params: byId,
    body: postChanges,
    bodyLimit: bodyLimits.bytes,
    response: post,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/posts/:id',
    summary: 'Delete a post with its photos and comments. Its parts become posts of their own',
    params: byId,
  }),
  related: endpoint({
    method: 'GET',
    path: '/posts/:id/related',
    summary: "Who was at a post's meetup, and the posts before and after it",
    params: byId,
    response: relatedToPost,
  }),
  setClosed: endpoint({
    method: 'PUT',
    path: '/posts/:id/closed',
    summary: 'Close my post to further parts, or open it again',
    params: byId,
    body: z.object({ closed: z.boolean() }),
  }),
  detach: endpoint({
    method: 'POST',
    path: '/posts/:id/detach',
    summary: 'Make a part of my post a post of its own',
    params: byId,
    body: z.object({ partId: id }),
  }),
  setPinned: endpoint({
    method: 'PUT',
    path: '/posts/:id/pinned',
    summary: "Pin a post above its group's blog, in place of any other, or unpin it",
    params: byId,
    body: z.object({ pinned: z.boolean() }),
  }),
  markRead: endpoint({
    method: 'PUT',
    path: '/posts/:id/read',
    summary: 'Mark a post as read',
    params: byId,
  }),
  giveHeart: endpoint({ method: 'PUT', path: '/posts/:id/heart', summary: 'Give a heart', params: byId }),
  takeHeartBack: endpoint({
    method: 'DELETE',
    path: '/posts/:id/heart',
    summary: 'Take my heart back',
    params: byId,
  }),
};
