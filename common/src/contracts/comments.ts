import { z } from 'zod';
import { author } from './author';
import { endpoint } from './endpoint';
import { fieldError } from './errors';
import { byId, id, instant, prose } from './fields';
import { cursor, pageOf } from './paging';

export const COMMENT_LENGTH = 500;

/** A post's photo or a flash photo: exactly one of the two. */
const commentedPhoto = z
  .object({ postPhotoId: id.optional(), flashPhotoId: id.optional() })
  .refine(({ postPhotoId, flashPhotoId }) => !postPhotoId !== !flashPhotoId, {
    path: ['postPhotoId'],
    error: fieldError('badValue'),
  });
export type CommentedPhoto = z.infer<typeof commentedPhoto>;

const photoComment = z.object({
  id,
  postPhotoId: id.nullable(),
  postId: id.nullable(),
  flashPhotoId: id.nullable(),
  profileId: id.nullable(),
  author: author.nullable(),
  text: z.string(),
  createdAt: instant,
});
export type PhotoComment = z.infer<typeof photoComment>;

const newComment = commentedPhoto.safeExtend({ id: id.optional(), text: prose(1, COMMENT_LENGTH) });
export type NewComment = z.infer<typeof newComment>;

export const commentsApi = {
  create: endpoint({
    method: 'POST',
    path: '/photo-comments',
    summary: 'Comment on a photo',
    body: newComment,
    response: photoComment,
    status: 201,
  }),
  list: endpoint({
    method: 'GET',
    path: '/photo-comments',
    summary: "A photo's comments, newest first",
    query: commentedPhoto.safeExtend({ cursor }),
    response: pageOf(photoComment),
  }),
  markSeen: endpoint({
    method: 'PUT',
    path: '/photo-comments/seen',
    summary: "Note that I have seen a photo's comments up to a moment",
    body: commentedPhoto.safeExtend({ upTo: instant }),
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/photo-comments/:id',
    summary: 'Delete a comment',
    params: byId,
  }),
};
