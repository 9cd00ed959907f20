import type { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { count, countDistinct, and, desc, eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../database/sql';
import { found } from '../../lib/errors';
import { media } from '../../models/media';
import { postPhotos, posts } from '../../models/posts';
import { requireAccess, viewerValues } from '../access';
import { getGroup } from '../groups/groups';
import type { Viewer } from '../sessions';
import { isPostShown } from '../visibility';
import { bookOf, chapterOf, fillsVolume, type Chapter } from './book';
import { frontPage, listingOf, type Listing, type Volume } from './frontPage';
import { readerOf } from './page';
import { postPage } from './postPage';
import { readSavedPost } from './savedPost';
import { ExportFonts } from './fonts';
import { stylesheet } from './stylesheet';
import { missingPhotosEntry, photoBytes, photoEntry, startExport, type ZipEntry } from './zip';

/** Usual sizes once compressed, for the estimate. */
const PAGE_BYTES = 3_500;
const FONT_BYTES = 300_000;

async function* blogEntries(
  context: Context,
  viewer: Viewer,
  group: { id: string; name: string },
  zone: string,
): AsyncGenerator<ZipEntry> {
  const reader = readerOf(viewer.language, zone);
  const fonts = new ExportFonts();
  const volumes: Volume[] = [];
  const chapters: Chapter[] = [];
  const listings: Listing[] = [];
  const missing = new Set<string>();
  const newestFirst = await context.db
    .select({ id: posts.id })
    .from(posts)
    .where(and(eq(posts.groupId, group.id), isNull(posts.partOf), isPostShown()))
    .orderBy(desc(posts.date), desc(posts.createdAt), desc(posts.id))
    .execute(viewerValues(viewer));

  function bindVolume(): ZipEntry {
    const path = volumes.length ? `book-${volumes.length + 1}.html` : 'book.html';
    const { span, page } = bookOf(group.name, chapters.splice(0), reader);
    volumes.push({ path, span });
    return { path, content: page };
  }

  for (const [index, { id }] of newestFirst.entries()) {
    // Someone who is removed during a long download gets no more of it.
    await requireAccess(context, viewer, { groupId: group.id });
    const post = await readSavedPost(context.db, viewer, id);
    if (!post) continue;
    const folder = `posts/${post.date}-${newestFirst.length - index}`;
    fonts.add(post.look);
    for (const photo of post.photos) {
      const path = `${folder}/${photo.file}`;
      yield* photoEntry(context, path, photo.picture, missing);
      photo.isMissing = missing.has(path);
    }
    listings.push(listingOf(post, folder, reader));
    yield { path: `${folder}/index.html`, content: postPage(post, group.name, reader) };
    await setImmediate();
    chapters.push(chapterOf(post, folder, reader));
    if (fillsVolume(chapters)) yield bindVolume();
  }
  if (chapters.length) yield bindVolume();
  yield* missingPhotosEntry(viewer, missing);
  yield {
    path: 'index.html',
    content: frontPage(group.name, listings, volumes, context.clock.now(), reader),
  };
  yield { path: 'style.css', content: fonts.rules() + stylesheet };
  yield* fonts.entries();
}

export async function exportBlog(
  context: Context,
  viewer: Viewer,
  groupId: string,
  zone: string,
): Promise<Readable> {
  const { name } = await getGroup(context, viewer, groupId);
  return startExport(
    context,
    viewer,
    blogEntries(context, viewer, { id: groupId, name: String(name) }, zone),
  );
}

const extentOfBlog = prepared('extent_of_blog', (db) => {
  const inGroup = and(eq(posts.groupId, sql.placeholder('groupId')), isPostShown());
  const photos = db
    .select({ photoBytes })
    .from(posts)
    .innerJoin(postPhotos, eq(postPhotos.postId, posts.id))
    .innerJoin(media, eq(media.id, postPhotos.mediaId))
    .where(inGroup);
  return db
    .select({
      pages: count(),
      otherFonts: countDistinct(sql`nullif(${posts.look} ->> 'font', 'roboto')`),
      photos: sql`${photos}`.mapWith(Number),
    })
    .from(posts)
    .where(inGroup);
});

export async function measureBlog(
  context: Context,
  viewer: Viewer,
  groupId: string,
): Promise<{ bytes: number }> {
  await requireAccess(context, viewer, { groupId });
  const [extent] = await extentOfBlog(context.db).execute({ groupId, ...viewerValues(viewer) });
  const { pages, otherFonts, photos } = found(extent);
  return { bytes: photos + pages * PAGE_BYTES + (1 + otherFonts) * FONT_BYTES };
}
