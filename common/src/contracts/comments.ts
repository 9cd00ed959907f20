import { z } from 'zod';
import { author } from './author';
import { endpoint } from './endpoint';
import { fieldError } from './errors';
import { byId, id, instant, prose } from './fields';
import { picture } from './media';
import { cursor, pageOf } from './paging';
import { photoCropping } from './postBody';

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

/** On the whole post, or on one of its photos. Of a part's photo, `postId` is the part's. */
const postComment = photoComment.extend({ photo: picture.extend(photoCropping.shape).nullable() });
export type PostComment = z.infer<typeof postComment>;

const newPostComment = z.object({ id: id.optional(), postId: id, text: prose(1, COMMENT_LENGTH) });
export type NewPostComment = z.infer<typeof newPostComment>;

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
    summary: 'Delete a comment, on a photo or on a post',
    params: byId,
  }),
};

export const postCommentsApi = {
  create: endpoint({
    method: 'POST',
    path: '/post-comments',
    summary: 'Comment on a whole post',
    body: newPostComment,
    response: postComment,
    status: 201,
  }),
  list: endpoint({
    method: 'GET',
    path: '/post-comments',
    summary: "A post's thread, newest first, with the comments on its own and its parts' photos",
    query: z.object({ postId: id, cursor }),
    response: pageOf(postComment),
  }),
  markSeen: endpoint({
    method: 'PUT',
    path: '/post-comments/seen',
    summary: "Note that I have seen a post's thread up to a moment",
    body: z.object({ postId: id, upTo: instant }),
  }),
};
