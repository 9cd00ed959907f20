import { commentsApi } from '@porchlight/common/contracts/comments';
import { postsApi } from '@porchlight/common/contracts/posts';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { addComment, listComments, markCommentsSeen, removeComment } from '../services/comments';
import { findMemory, outlineBlog } from '../services/posts/archive';
import { listBlogPhotos, listPosts, listPostsOfEntry } from '../services/posts/lists';
import { publishPost } from '../services/posts/publish';
import { getPost } from '../services/posts/read';
import { editPost, markPostRead, removePost, setHeart } from '../services/posts/write';
import { serve } from './serve';

export function postRoutes(app: FastifyInstance, context: Context): void {
  serve(app, postsApi.create, ({ viewer, body }) => publishPost(context, viewer, body));
  serve(app, postsApi.list, ({ viewer, query }) => listPosts(context, viewer, query));
  serve(app, postsApi.photos, ({ viewer, query }) => listBlogPhotos(context, viewer, query));
  serve(app, postsApi.outline, ({ viewer, query }) => outlineBlog(context, viewer, query));
  serve(app, postsApi.memory, ({ viewer, query }) => findMemory(context, viewer, query));
  serve(app, postsApi.ofEntry, ({ viewer, query }) => listPostsOfEntry(context, viewer, query));
  serve(app, postsApi.get, ({ viewer, params }) => getPost(context, viewer, params.id));
  serve(app, postsApi.update, ({ viewer, params, body }) => editPost(context, viewer, params.id, body));
  serve(app, postsApi.remove, ({ viewer, params }) => removePost(context, viewer, params.id));
  serve(app, postsApi.markRead, ({ viewer, params }) => markPostRead(context, viewer, params.id));
  serve(app, postsApi.giveHeart, ({ viewer, params }) => setHeart(context, viewer, params.id, true));
  serve(app, postsApi.takeHeartBack, ({ viewer, params }) => setHeart(context, viewer, params.id, false));
}

export function commentRoutes(app: FastifyInstance, context: Context): void {
  serve(app, commentsApi.create, ({ viewer, body }) => addComment(context, viewer, body));
  serve(app, commentsApi.list, ({ viewer, query }) => listComments(context, viewer, query));
  serve(app, commentsApi.markSeen, ({ viewer, body }) => markCommentsSeen(context, viewer, body));
  serve(app, commentsApi.remove, ({ viewer, params }) => removeComment(context, viewer, params.id));
}
