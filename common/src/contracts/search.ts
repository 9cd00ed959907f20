import { z } from 'zod';
import { author } from './author';
import { endpoint } from './endpoint';
import { id, instant, line } from './fields';
import { cursor, pageOf } from './paging';

export const MAX_QUERY_LENGTH = 100;

export const hitKind = z.enum(['post', 'comment', 'message', 'meetup']);
export type HitKind = z.infer<typeof hitKind>;

/** Text in runs, of which the matching ones are marked. */
const markedText = z.array(z.object({ text: z.string(), matches: z.boolean() }));
export type MarkedText = z.infer<typeof markedText>;

export const hit = z.object({
  kind: hitKind,
  id,
  groupId: id,
  /** The meetup, or the one that a message belongs to. */
  pollId: id.nullable(),
  /** The post, or the one that a part or a comment belongs to. */
  postId: id.nullable(),
  title: z.string(),
  snippet: z.string(),
  markedTitle: markedText,
  markedSnippet: markedText,
  author: author.nullable(),
  createdAt: instant,
});
export type Hit = z.infer<typeof hit>;

export const searchRequest = z.object({
  query: line(1, MAX_QUERY_LENGTH),
  kind: hitKind.optional(),
  groupId: id.optional(),
  /** Without it, a search of all kinds leaves comments out, since the first apps cannot draw them. */
  withComments: z.boolean().optional(),
});
export type SearchRequest = z.infer<typeof searchRequest>;

export const searchApi = {
  // A POST keeps the words out of addresses, which proxies and crash reports record.
  search: endpoint({
    method: 'POST',
    path: '/search',
    summary: 'Search the posts, comments, chat and meetups of my groups, newest first',
    query: z.object({ cursor }),
    body: searchRequest,
    response: pageOf(hit),
  }),
};
