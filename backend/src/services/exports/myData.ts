import type { Readable } from 'node:stream';
import { and, eq, lte, notExists, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { flashPhotos } from '../../models/flash';
import { groups, memberships } from '../../models/groups';
import { media } from '../../models/media';
import { kindsOff } from '../../models/notifications';
import { getPlan } from '../premium/plans';
import { found } from '../refusal';
import type { Viewer } from '../sessions';
import { wordsIn } from '../translator';
import { getUser } from '../users';
import { calendarEntries } from './calendar';
import { inGroupsOf, recordEntries } from './myRecords';
import { photoBytes, photoEntry, photoFileName } from './photoEntry';
import { startExport } from './startExport';
import type { ZipEntry } from './zip';

/** The usual size of all but the photos once compressed, for the estimate. */
const TEXT_BYTES = 50_000;

function myPhotos({ db, clock }: Context, userId: string): SQL | undefined {
  const expired = db
    .select()
    .from(flashPhotos)
    .where(and(eq(flashPhotos.mediaId, media.id), lte(flashPhotos.expiresAt, clock.now())));
  return and(eq(media.uploaderId, userId), inGroupsOf(userId, media.groupId), notExists(expired));
}

async function accountOf(context: Context, userId: string): Promise<object> {
  const { db } = context;
  const { role, joinedAt, muted } = memberships;
  const silenced = await db.select().from(kindsOff).where(eq(kindsOff.userId, userId));
  return {
    ...(await getUser(context, userId)),
    plan: await getPlan(context, userId),
    notificationsOff: silenced.map(({ kind }) => kind),
    groups: await db
      .select({ id: groups.id, name: groups.name, role, joinedAt, muted })
      .from(memberships)
      .innerJoin(groups, eq(groups.id, memberships.groupId))
      .where(eq(memberships.userId, userId))
      .orderBy(joinedAt),
  };
}

async function* myEntries(context: Context, viewer: Viewer): AsyncGenerator<ZipEntry> {
  yield { path: 'README.txt', content: wordsIn(viewer.language)('exporting.mine.readMe') };
  yield { path: 'account.json', content: JSON.stringify(await accountOf(context, viewer.id), null, 2) };
  yield* calendarEntries(context, viewer.id);
  yield* recordEntries(context, viewer.id);
  const photos = await context.db.select().from(media).where(myPhotos(context, viewer.id));
  for (const photo of photos) yield* photoEntry(context, photoFileName(`photos/${photo.id}`, photo), photo);
}

export const exportMyData = (context: Context, viewer: Viewer): Promise<Readable> =>
  startExport(context, viewer, myEntries(context, viewer));

export async function measureMyData(context: Context, viewer: Viewer): Promise<{ bytes: number }> {
  const [photos] = await context.db
    .select({ bytes: photoBytes })
    .from(media)
    .where(myPhotos(context, viewer.id));
  return { bytes: found(photos).bytes + TEXT_BYTES };
}
