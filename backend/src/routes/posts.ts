import { commentsApi, postCommentsApi } from '@porchlight/common/contracts/comments';
import { postFormat } from '@porchlight/common/contracts/endpoint';
import { postsApi, type Post } from '@porchlight/common/contracts/posts';
import { yearsApi } from '@porchlight/common/contracts/years';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { JsonText } from '../lib/serializable';
import {
  addComment,
  listComments,
  listPostComments,
  markCommentsSeen,
  removeComment,
} from '../services/comments';
import { outlineBlog } from '../services/posts/archive';
import { hasLaterAttrs, inFirstFormat } from '../services/posts/bodyFormat';
import { giveHeart, takeHeartBack } from '../services/posts/hearts';
import { listBlogPhotos, listPosts, listPostsOfEntry } from '../services/posts/lists';
import { findMemory } from '../services/posts/memories';
import { publishPost } from '../services/posts/publish';
import { getPost } from '../services/posts/read';
import { getRelated } from '../services/posts/related';
import {
  detachPart,
  editPost,
  markPostRead,
  removePost,
  setClosed,
  setPinned,
} from '../services/posts/write';
import { getYear } from '../services/posts/years';
import { serve } from './serve';

const usesFirstFormat = ({ headers }: FastifyRequest): boolean => !(Number(headers[postFormat.header]) > 1);

function inFormatOf(
  request: FastifyRequest,
  reply: JsonText<Post>,
  sent?: Post['body'],
): JsonText<Post> | Post {
  if (!usesFirstFormat(request) || (sent && hasLaterAttrs(sent))) return reply;
  const post = JSON.parse(reply.text) as Post;
  return { ...post, body: inFirstFormat(post.body) };
}

export function postRoutes(app: FastifyInstance, context: Context): void {
  serve(app, postsApi.create, async ({ viewer, body }, _, request) =>
    inFormatOf(request, await publishPost(context, viewer, body), body.body),
  );
  serve(app, postsApi.list, ({ viewer, query }) => listPosts(context, viewer, query));
  serve(app, postsApi.photos, ({ viewer, query }) => listBlogPhotos(context, viewer, query));
  serve(app, postsApi.outline, ({ viewer, query }) => outlineBlog(context, viewer, query));
  serve(app, postsApi.memory, ({ viewer, query }) => findMemory(context, viewer, query));
  serve(app, yearsApi.get, ({ viewer, query }) => getYear(context, viewer, query));
  serve(app, postsApi.ofEntry, ({ viewer, query }) => listPostsOfEntry(context, viewer, query));
  serve(app, postsApi.get, async ({ viewer, params }, _, request) =>
    inFormatOf(request, await getPost(context, viewer, params.id)),
  );
  serve(app, postsApi.update, async ({ viewer, params, body }, _, request) =>
    inFormatOf(
      request,
      await editPost(context, viewer, params.id, body, usesFirstFormat(request)),
      body.body,
    ),
  );
  serve(app, postsApi.remove, ({ viewer, params }) => removePost(context, viewer, params.id));
  serve(app, postsApi.related, ({ viewer, params }) => getRelated(context, viewer, params.id));
  serve(app, postsApi.setClosed, ({ viewer, params, body }) =>
    setClosed(context, viewer, params.id, body.closed),
  );
  serve(app, postsApi.detach, ({ viewer, params, body }) =>
    detachPart(context, viewer, params.id, body.partId),
  );
  serve(app, postsApi.setPinned, ({ viewer, params, body }) =>
    setPinned(context, viewer, params.id, body.pinned),
  );
  serve(app, postsApi.markRead, ({ viewer, params }) => markPostRead(context, viewer, params.id));
  serve(app, postsApi.giveHeart, ({ viewer, params }) => giveHeart(context, viewer, params.id));
  serve(app, postsApi.takeHeartBack, ({ viewer, params }) => takeHeartBack(context, viewer, params.id));
}

export function commentRoutes(app: FastifyInstance, context: Context): void {
  serve(app, commentsApi.create, ({ viewer, body }) => addComment(context, viewer, body));
  serve(app, commentsApi.list, ({ viewer, query }) => listComments(context, viewer, query));
  serve(app, commentsApi.markSeen, ({ viewer, body }) => markCommentsSeen(context, viewer, body));
  serve(app, commentsApi.remove, ({ viewer, params }) => removeComment(context, viewer, params.id));
  serve(app, postCommentsApi.create, async ({ viewer, body }) => ({
    ...(await addComment(context, viewer, body)),
    photo: null,
  }));
  serve(app, postCommentsApi.list, ({ viewer, query }) => listPostComments(context, viewer, query));
  serve(app, postCommentsApi.markSeen, ({ viewer, body }) => markCommentsSeen(context, viewer, body));
}
