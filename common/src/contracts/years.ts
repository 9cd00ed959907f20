import { z } from 'zod';
import { author } from './author';
import { endpoint } from './endpoint';
import { day, id, zone } from './fields';
import { picture } from './media';
import { photoCropping } from './postBody';
import { postPreview } from './posts';

export const yearLimits = { photos: 12, photosOfPost: 4, meetups: 400 } as const;

const yearQuery = z.object({ groupId: id, year: z.coerce.number().int().min(1000).max(9998), zone });
export type YearQuery = z.infer<typeof yearQuery>;

const groupYear = z.object({
  counts: z.object({ meetups: z.int(), posts: z.int(), photos: z.int(), hearts: z.int() }),
  /** The best loved first, by their post's hearts and their own comments. */
  photos: z.array(picture.extend({ ...photoCropping.shape, id, postId: id, postTitle: z.string() })),
  /** The members who came to a meetup or wrote, each with the best-loved post that they had a hand in. */
  faces: z.array(z.object({ author, meetups: z.int(), posts: z.int(), postId: id.nullable() })),
  /** Those that have begun, earliest first. */
  meetups: z.array(
    z.object({ pollId: id, title: z.string(), date: day, went: z.int(), post: postPreview.nullable() }),
  ),
  /** The nearest years that have a post or a meetup. */
  previous: z.int().nullable(),
  next: z.int().nullable(),
});
export type GroupYear = z.infer<typeof groupYear>;

export const yearsApi = {
  get: endpoint({
    method: 'GET',
    path: '/posts/year',
    summary: "A group's year: its meetups, faces and best-loved photos",
    query: yearQuery,
    response: groupYear,
  }),
};
