import type { MailTopic } from '@porchlight/common/contracts/mail';
import type { NotificationKind } from '@porchlight/common/contracts/notifications';
import { HOUR, MINUTE } from '@porchlight/common/durations';
import { screenPath, THREAD_ANCHOR } from '@porchlight/common/rules/screenPaths';
import { isNotNull, not, sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import { chatMessages } from '../models/chat';
import { commentReads, photoComments } from '../models/comments';
import { flashPhotos } from '../models/flash';
import { memberships, profiles } from '../models/groups';
import { notificationBatches as batches, pollViews, type RemindedOccurrence } from '../models/notifications';
import { attendance, polls } from '../models/polls';
import { postHearts, posts } from '../models/posts';
import { awaitsAnswer, mayAttend } from '../services/polls/conditions';
import { withParts } from '../services/posts/columns';
import { chatReadUpTo, isByAnother, isFlashUnseen, isMessageUnseen, isPostUnseen } from '../services/unread';
import { isShown, profilesBlockedBy } from '../services/visibility';

/** News joins a burst when it comes within this long of the last. */
export const BURST_GAP = 10 * MINUTE;

/** The warning comes this long before the first photo goes, and counts those that follow within as long again. */
export const FLASH_WARNING_HOURS = 2;

/** A reminder that is this late is still given, even if its event has begun. */
export const REMINDER_GRACE = HOUR;

export type Now = Date | Placeholder;

/** The records that the selected batch stands for. They are counted when it is read, so deletions show. */
export interface Items {
  /** A table with its `where`. */
  from(now: Now): SQL;
  at: SQLWrapper;
  /** Whether the recipient has seen this item where it happened. */
  isSeen?: SQL;
  /** The profile behind an item, where a batch mixes several people's. */
  actorProfileId?: SQLWrapper;
  photoId?: SQLWrapper;
}

export interface Target {
  groupId: string;
  pollId: string | null;
  postId: string | null;
  /** Of the first item that is still unseen. */
  photoId: string | null;
  eventId: string | null;
  occurrence: RemindedOccurrence | null;
}

export interface KindRules {
  /** The screen to open. Every released app must know it; they ignore query parameters that they don't. */
  path(target: Target): string;
  /** Makes news on one subject gather in one row, for this long before its push. */
  gathersFor?: number;
  /** The wait starts again with each item, and the push ends the burst. */
  waitsForQuiet?: boolean;
  /** Where it changes the recipient's own plans, it comes even from someone whom they blocked. */
  passesBlocks?: boolean;
  /** Without it, a batch stands for one thing. */
  items?: Items;
  /** Its text says when and where its poll or meetup is. */
  saysWhen?: boolean;
  /** It is never pushed. */
  isQuiet?: boolean;
  /** Without one, it waits for the digest. */
  mailTopic?: MailTopic;
  /** For a kind without items: whether the recipient has seen it where it happened. */
  isSeen?: SQL;
}

export const personBehind = (profileId: SQLWrapper): SQL =>
  sql`(select writer.user_id from ${profiles} writer where writer.id = ${profileId})`;

/** Goes after `from`, for `blockedByRecipient`. "offset 0" has the blocks read once. */
export const recipientBlocks: SQL = sql`(
  select ${profilesBlockedBy(batches.recipientId)} as blocked_profile_ids offset 0) as recipient_blocks`;

export const blockedByRecipient: SQL = sql`recipient_blocks.blocked_profile_ids`;

const inBurst = (at: SQLWrapper): SQL => sql`${at} between ${batches.firstAt} and ${batches.lastAt}`;

// A deleted account leaves null on both sides.
const byActor = (profileId: SQLWrapper): SQL =>
  sql`${personBehind(profileId)} is not distinct from ${personBehind(batches.actorProfileId)}`;

const profilesOf = (userId: SQLWrapper): SQL =>
  sql`array(select writer.id from ${profiles} writer where writer.user_id = ${userId})`;

/** The condition is over the user's comment, `own`. */
const hasCommented = (userId: SQLWrapper, condition: SQL): SQL =>
  sql`exists (select from ${photoComments} own where ${condition} and own.profile_id = any(${profilesOf(userId)}))`;

/** Whether a user wrote a post, or one of its parts. */
export const isWriterOf = (postId: SQLWrapper | string, userId: SQLWrapper): SQL => sql`exists (
  select from ${posts} written
  where written.id = any(${withParts(postId)}) and ${personBehind(sql`written.author_profile_id`)} = ${userId})`;

/** Whether a user hears of a comment made on a post at some moment: they are a writer, or were in its thread. */
export const followsThread = (
  postId: SQLWrapper | string,
  userId: SQLWrapper,
  at: SQLWrapper | Date,
): SQL => sql`(
  ${isWriterOf(postId, userId)}
  or ${hasCommented(userId, sql`own.post_id = any(${withParts(postId)}) and own.created_at <= ${at}`)})`;

/** Whether a user hears of the selected comment: they shared its flash photo, or had commented on it. */
export const followsFlashComment = (userId: SQLWrapper): SQL => sql`(
  ${personBehind(sql`(select shared.uploader_profile_id from ${flashPhotos} shared
    where shared.id = ${photoComments.flashPhotoId})`)} = ${userId}
  or ${hasCommented(
    userId,
    sql`own.flash_photo_id = ${photoComments.flashPhotoId} and own.created_at <= ${photoComments.createdAt}`,
  )})`;

/** `covers` says whether a read marker or a reply is in a place that shows the selected comment. */
const commentItems = (isInBatch: (now: Now) => SQL, covers: (other: SQLWrapper) => SQL): Items => ({
  from: (now) => sql`${photoComments} where ${inBurst(photoComments.createdAt)}
    and ${byActor(photoComments.profileId)} and ${isInBatch(now)}`,
  at: photoComments.createdAt,
  photoId: sql`coalesce(${photoComments.postPhotoId}, ${photoComments.flashPhotoId})`,
  isSeen: sql`(exists (select from ${commentReads}
      where ${covers(commentReads)} and ${commentReads.userId} = ${batches.recipientId}
        and ${commentReads.seenAt} >= ${photoComments.createdAt})
    or ${hasCommented(batches.recipientId, sql`${covers(sql`own`)} and own.created_at > ${photoComments.createdAt}`)})`,
});

const livePhotos = (now: Now): SQL =>
  sql`${flashPhotos} where ${flashPhotos.groupId} = ${batches.groupId} and ${flashPhotos.expiresAt} > ${now}
    and ${isShown(flashPhotos.uploaderProfileId, blockedByRecipient)}`;

const toPoll = ({ groupId, pollId }: Target): string => screenPath('Poll', { groupId, pollId });
const toPost = ({ groupId, postId }: Target): string => screenPath('Post', { groupId, postId });
const toComments = ({ groupId, postId, photoId }: Target): string =>
  screenPath('Post', { groupId, postId, ...(photoId ? { photoId } : { anchor: THREAD_ANCHOR }) });
const toFlash = ({ groupId, photoId }: Target): string =>
  screenPath('Group', { groupId, section: 'flash', photoId });

const aboutPoll: KindRules = { path: toPoll, saysWhen: true };

const askingRules: KindRules = {
  ...aboutPoll,
  isSeen: not(awaitsAnswer(batches.pollId, batches.recipientId, batches.firstAt)),
};

const hasOpenedSince = sql`exists (select from ${pollViews}
  where ${pollViews.pollId} = ${batches.pollId} and ${pollViews.userId} = ${batches.recipientId}
    and ${pollViews.revision} >= ${batches.revision})`;

const hasAnsweredSince = sql`exists (select from ${attendance}
  where ${attendance.pollId} = ${batches.pollId} and ${attendance.userId} = ${batches.recipientId}
    and ${attendance.updatedAt} > ${batches.firstAt})`;

const settlingRules: KindRules = {
  ...aboutPoll,
  passesBlocks: true,
  mailTopic: 'meetups',
  isSeen: sql`(${hasOpenedSince} or ${hasAnsweredSince})`,
};

/** Counts nothing once the meetup is cancelled, or the recipient can't go. */
const whileAttending: Items = {
  from: () => sql`${polls} where ${polls.id} = ${batches.pollId} and ${polls.state} = 'confirmed'
    and ${mayAttend(batches.pollId, batches.recipientId)}`,
  at: polls.createdAt,
};

const publishingRules: KindRules = {
  path: toPost,
  isSeen: not(isPostUnseen(batches.postId, batches.recipientId)),
};

/** All SQL here is written over the selected batch. */
export const kindRules: Record<NotificationKind, KindRules> = {
  newPoll: {
    ...aboutPoll,
    mailTopic: 'polls',
    isSeen: isNotNull(chatReadUpTo(batches.pollId, batches.recipientId)),
  },
  deadlineNear: { ...askingRules, mailTopic: 'polls' },
  newDates: askingRules,
  nudge: { ...askingRules, mailTopic: 'polls' },
  deadlinePassed: {
    ...aboutPoll,
    isSeen: sql`exists (select from ${polls} where ${polls.id} = ${batches.pollId} and ${polls.state} <> 'open')`,
  },
  confirmed: {
    ...settlingRules,
    // A repeat's date, which nobody confirmed, may have been opened weeks before it is announced.
    isSeen: sql`(${batches.actorProfileId} is not null and ${hasOpenedSince} or ${hasAnsweredSince})`,
  },
  changed: settlingRules,
  cancelled: settlingRules,
  meetupReminder: { ...aboutPoll, mailTopic: 'meetupReminders', items: whileAttending },
  morningAfter: { path: toPoll, isQuiet: true, items: whileAttending },
  eventReminder: {
    path: ({ eventId, occurrence }) =>
      screenPath('Entry', {
        kind: 'personal',
        entryId: eventId,
        occurrenceStart: occurrence?.occurrenceStart,
      }),
    mailTopic: 'eventReminders',
  },
  chat: {
    path: toPoll,
    gathersFor: MINUTE,
    items: {
      from: () => sql`${chatMessages}
        where ${chatMessages.groupId} = ${batches.groupId} and ${inBurst(chatMessages.sentAt)}
          and ${chatMessages.pollId} = ${batches.pollId} and ${chatMessages.event} is null
          and ${isShown(chatMessages.profileId, blockedByRecipient)}
          and ${isByAnother(chatMessages.profileId, { groupId: batches.groupId, userId: batches.recipientId })}`,
      at: chatMessages.sentAt,
      actorProfileId: chatMessages.profileId,
      isSeen: not(isMessageUnseen(batches.pollId, batches.recipientId)),
    },
  },
  newPost: publishingRules,
  newPart: publishingRules,
  hearts: {
    path: toPost,
    gathersFor: BURST_GAP,
    waitsForQuiet: true,
    items: {
      from: () => sql`${postHearts} where ${postHearts.postId} = ${batches.postId}
        and ${inBurst(postHearts.createdAt)} and ${postHearts.userId} <> ${batches.recipientId}
        and ${isShown(postHearts.profileId, blockedByRecipient)}`,
      at: postHearts.createdAt,
      actorProfileId: postHearts.profileId,
    },
  },
  comments: {
    path: toComments,
    gathersFor: BURST_GAP,
    waitsForQuiet: true,
    items: commentItems(
      () => sql`${photoComments.postId} = any(${withParts(batches.postId)})
        and ${followsThread(batches.postId, batches.recipientId, photoComments.createdAt)}`,
      (other) => sql`(${other}.post_photo_id = ${photoComments.postPhotoId}
        or ${other}.post_id = ${batches.postId} and ${other}.post_photo_id is null)`,
    ),
  },
  flash: {
    path: toFlash,
    gathersFor: 2 * MINUTE,
    items: {
      from: (now) =>
        sql`${livePhotos(now)} and ${inBurst(flashPhotos.createdAt)} and ${byActor(flashPhotos.uploaderProfileId)}`,
      at: flashPhotos.createdAt,
      isSeen: not(isFlashUnseen(batches.groupId, batches.recipientId)),
    },
  },
  flashComments: {
    path: toFlash,
    gathersFor: BURST_GAP,
    waitsForQuiet: true,
    items: commentItems(
      (now) => sql`${photoComments.flashPhotoId} in (select ${flashPhotos.id} from ${livePhotos(now)})
        and ${followsFlashComment(batches.recipientId)}`,
      (other) => sql`${other}.flash_photo_id = ${photoComments.flashPhotoId}`,
    ),
  },
  flashExpiring: {
    path: toFlash,
    items: {
      from: (now) => sql`${livePhotos(now)}
        and ${flashPhotos.expiresAt} <= ${batches.firstAt} + make_interval(hours => ${2 * FLASH_WARNING_HOURS})
        and ${personBehind(flashPhotos.uploaderProfileId)} <> ${batches.recipientId}`,
      at: flashPhotos.createdAt,
    },
  },
  newMember: {
    path: ({ groupId }) => screenPath('Group', { groupId, section: 'members' }),
    gathersFor: 2 * MINUTE,
    items: {
      from: () => sql`${memberships} joiner
        where joiner.group_id = ${batches.groupId} and ${inBurst(sql`joiner.joined_at`)}
          and joiner.user_id <> ${batches.recipientId} and ${isShown(sql`joiner.first_profile_id`, blockedByRecipient)}`,
      at: sql`joiner.joined_at`,
      actorProfileId: sql`joiner.first_profile_id`,
    },
  },
  groupDeleted: { path: () => screenPath('Groups') },
  groupRestored: { path: ({ groupId }) => screenPath('Group', { groupId }) },
};
