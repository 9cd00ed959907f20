import type { Readable } from 'node:stream';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../database/sql';
import { found } from '../../lib/errors';
import { translatorFor } from '../../lib/i18n';
import { drafts } from '../../models/drafts';
import { flashPhotos } from '../../models/flash';
import { groups, memberships } from '../../models/groups';
import { media } from '../../models/media';
import { kindsOff, mailRecipients } from '../../models/notifications';
import { users } from '../../models/users';
import { listDrafts } from '../drafts';
import { listFollows } from '../follows/follows';
import { photoRecord } from '../media/integrity';
import { getPremiumStatus } from '../premium/status';
import type { Viewer } from '../sessions';
import { getSharing } from '../sharing/choices';
import { listPhoneTimes } from '../sharing/phoneTimes';
import { getUser } from '../users';
import { calendarEntries, deletedEventsEntry } from './calendar';
import { inGroupsOf, recordEntries } from './myRecords';
import { missingPhotosEntry, photoBytes, photoEntry, photoFileName, startExport, type ZipEntry } from './zip';

/** The usual size of all but the photos once compressed, for the estimate. */
const TEXT_BYTES = 50_000;

const me = sql.placeholder('userId');

const isMyPhoto = and(
  eq(media.uploaderId, me),
  inGroupsOf(me, media.groupId),
  sql`(${media.purpose} <> 'flash' or ${sql.placeholder('now')} < (
    select ${flashPhotos.expiresAt} from ${flashPhotos} where ${flashPhotos.mediaId} = ${media.id}))`,
);

const myPhotos = prepared('my_photos', (db) =>
  db
    .select({ ...photoRecord, format: media.format })
    .from(media)
    .where(isMyPhoto),
);

const bytesOfMyPhotos = prepared('bytes_of_my_photos', (db) =>
  db.select({ photoBytes }).from(media).where(isMyPhoto),
);

async function accountOf(context: Context, userId: string): Promise<object> {
  const { db } = context;
  const { role, joinedAt, muted } = memberships;
  const silenced = await db.select().from(kindsOff).where(eq(kindsOff.userId, userId));
  const [mailing] = await db
    .select({ zone: users.zone, dateLocale: users.dateLocale, mailsOff: mailRecipients.topicsOff })
    .from(users)
    .leftJoin(mailRecipients, eq(mailRecipients.userId, users.id))
    .where(eq(users.id, userId));
  return {
    ...(await getUser(context, userId)),
    ...mailing,
    plan: await getPremiumStatus(context, userId),
    notificationsOff: silenced.map(({ kind }) => kind),
    groups: await db
      .select({ id: groups.id, name: groups.name, role, joinedAt, muted })
      .from(memberships)
      .innerJoin(groups, eq(groups.id, memberships.groupId))
      .where(eq(memberships.userId, userId))
      .orderBy(joinedAt),
  };
}

async function* sharingEntries(context: Context, viewer: Viewer): AsyncGenerator<ZipEntry> {
  const { phoneCounts: _ofThisSession, ...choices } = await getSharing(context, viewer);
  const phoneBusyTimes = await listPhoneTimes(context, viewer);
  yield { path: 'sharing.json', content: JSON.stringify({ ...choices, phoneBusyTimes }, null, 2) };
  const { items } = await listFollows(context, viewer);
  yield { path: 'followed-calendars.json', content: JSON.stringify(items, null, 2) };
}

async function* draftEntries(context: Context, viewer: Viewer): AsyncGenerator<ZipEntry> {
  for (const { id } of (await listDrafts(context, viewer)).items) {
    const [draft] = await context.db
      .select({ content: drafts.content })
      .from(drafts)
      .where(eq(drafts.id, id));
    if (draft?.content) yield { path: `drafts/${id}.json`, content: draft.content };
  }
}

async function* myEntries(context: Context, viewer: Viewer): AsyncGenerator<ZipEntry> {
  yield { path: 'README.txt', content: translatorFor(viewer.language)('exporting.mine.readMe') };
  yield { path: 'account.json', content: JSON.stringify(await accountOf(context, viewer.id), null, 2) };
  yield* calendarEntries(context, viewer.id);
  yield deletedEventsEntry(context, viewer.id);
  yield* sharingEntries(context, viewer);
  yield* recordEntries(context, viewer.id);
  yield* draftEntries(context, viewer);
  const photos = await myPhotos(context.db).execute({ userId: viewer.id, now: context.clock.now() });
  const missing = new Set<string>();
  for (const photo of photos)
    yield* photoEntry(context, photoFileName(`photos/${photo.id}`, photo), photo, missing);
  yield* missingPhotosEntry(viewer, missing);
}

export const exportMyData = (context: Context, viewer: Viewer): Promise<Readable> =>
  startExport(context, viewer, myEntries(context, viewer));

export async function measureMyData(context: Context, viewer: Viewer): Promise<{ bytes: number }> {
  const [photos] = await bytesOfMyPhotos(context.db).execute({ userId: viewer.id, now: context.clock.now() });
  return { bytes: found(photos).photoBytes + TEXT_BYTES };
}
