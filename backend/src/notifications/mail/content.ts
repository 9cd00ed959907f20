import { CALENDAR_TYPE } from '@porchlight/common/contracts/calendarFiles';
import { personalColour } from '@porchlight/common/contracts/groups';
import type { NotificationKind } from '@porchlight/common/contracts/notifications';
import { comingOptions } from '@porchlight/common/rules/polls';
import { screenPath } from '@porchlight/common/rules/screenPaths';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared, type RowOf } from '../../database/sql';
import { addressOfSender, type Mail } from '../../gateways/mailer';
import { translatorFor } from '../../lib/i18n';
import { groups, memberships, profiles } from '../../models/groups';
import { pollOptions, polls } from '../../models/polls';
import { profileInUse } from '../../services/authors';
import { describeTiming, localeOf, timingOfOption, type Reader } from '../../services/dates';
import { isCalendarSynced } from '../../services/devices';
import { writeMeetupMessage } from '../../services/ics/writeFile';
import type { Block } from '../../services/mail/layout';
import { attendanceOf } from '../../services/polls/conditions';
import { momentOf } from '../../services/repeats/wallClock';
import { isShown, profilesBlockedBy } from '../../services/visibility';
import { actorNameOf, newsOf, pathOf, whenAndWhere } from '../text';
import { groupBy, type Pending, type Several } from './pending';
import { appUrl, type Recipient } from './recipients';

const MAX_NAMES = 5;
const MAX_DIGEST_ROWS = 20;

/** What one mail says, before it is laid out. */
export interface Content {
  subject: string;
  blocks: Block[];
  footer: string;
  attachments?: Mail['attachments'];
}

const pollDetails = prepared('poll_for_mail', (db) => {
  const { start, durationMin, day, days, place } = pollOptions;
  const blocked = profilesBlockedBy(sql.placeholder('userId'));
  const going = db
    .select({ name: profiles.nickname })
    .from(memberships)
    .innerJoin(profiles, eq(profiles.id, profileInUse))
    .where(
      and(
        eq(memberships.groupId, polls.groupId),
        eq(attendanceOf(polls.id, memberships.userId), 'yes'),
        isShown(profiles.id, blocked),
      ),
    )
    .orderBy(profiles.nickname);
  return db
    .select({
      id: polls.id,
      title: polls.title,
      note: sql<string>`case when ${isShown(polls.creatorProfileId, blocked)} then ${polls.note} else '' end`,
      zone: polls.zone,
      state: polls.state,
      revision: polls.revision,
      deadline: polls.deadline,
      groupName: groups.name,
      chosen: { start, durationMin, day, days, place },
      going: sql<string[]>`array${going}`,
      myAnswer: attendanceOf(polls.id, sql.placeholder('userId')),
      isSynced: isCalendarSynced(sql.placeholder('userId'), sql.placeholder('now')),
    })
    .from(polls)
    .innerJoin(groups, eq(groups.id, polls.groupId))
    .leftJoin(pollOptions, eq(pollOptions.id, polls.confirmedOptionId))
    .where(eq(polls.id, sql.placeholder('pollId')));
});
type PollDetails = RowOf<typeof pollDetails>;

/** Of a burst about one poll, the first of these names the mail. */
const byWeight: NotificationKind[] = [
  'cancelled',
  'confirmed',
  'changed',
  'meetupReminder',
  'newPoll',
  'nudge',
  'deadlineNear',
];

export const leadOf = (burst: Several<Pending>): Pending =>
  burst.reduce((lead, row) => (byWeight.indexOf(row.kind) <= byWeight.indexOf(lead.kind) ? row : lead));

const paragraphs = (...texts: (string | false | null | undefined)[]): Block[] =>
  texts.flatMap((text) => (text ? { type: 'text', text } : []));

function calendarFile(
  { settings, clock }: Context,
  { userId }: Recipient,
  poll: PollDetails,
): Mail['attachments'] {
  if (!poll.chosen || poll.isSynced) return [];
  const { allDay, start, end } = timingOfOption(poll.chosen);
  const times = { allDay, start: momentOf(start, allDay), end: momentOf(end, allDay) };
  const meetup = { ...poll, ...times, place: poll.chosen.place, busy: poll.myAnswer !== 'no' };
  const method = poll.state === 'cancelled' ? 'CANCEL' : 'PUBLISH';
  return [
    {
      filename: `${poll.title.replace(/[\\/:*?"<>|\p{Bidi_Control}]|^\.+/gu, '').trim() || 'meetup'}.ics`,
      contentType: `${CALENDAR_TYPE}; charset=utf-8; method=${method}`,
      content: writeMeetupMessage(meetup, clock.now(), {
        userId,
        method,
        organizer: addressOfSender(settings.MAIL_FROM),
      }),
    },
  ];
}

function whoIsGoing(going: string[], reader: Reader): string {
  if (going.length === 0) return '';
  const t = translatorFor(reader.language);
  const named =
    going.length > MAX_NAMES + 1
      ? [...going.slice(0, MAX_NAMES), t('mail.others', { number: going.length - MAX_NAMES })]
      : going;
  return t('mail.going', { count: going.length, names: new Intl.ListFormat(localeOf(reader)).format(named) });
}

/** A sentence for each person who changed something. */
function whatChanged(burst: Pending[], reader: Reader): string[] {
  const rows = burst.filter(({ kind }) => kind === 'changed');
  return groupBy(rows, ({ actorName }) => actorName).map((theirs) =>
    newsOf({ ...theirs[0], changes: [...new Set(theirs.flatMap(({ changes }) => changes ?? []))] }, reader),
  );
}

/** One mail for a burst of news about a poll or a meetup, or for a personal reminder. */
export async function newsContent(
  context: Context,
  recipient: Recipient,
  burst: Several<Pending>,
): Promise<Content> {
  const [t, now, lead] = [translatorFor(recipient.language), context.clock.now(), leadOf(burst)];
  const { kind, groupName, pollId } = lead;
  const title = lead.title ?? '';
  const [poll] = pollId
    ? await pollDetails(context.db).execute({ pollId, userId: recipient.userId, now })
    : [];
  const lines = whenAndWhere(lead, recipient);
  const cover = {
    type: 'cover',
    colour: lead.colour ?? personalColour,
    caption: groupName,
    title,
    lines,
  } as const;
  const button = (label: string): Block => ({ type: 'button', label, url: appUrl(context, pathOf(lead)) });
  const about = { title, when: lines[0] };
  if (kind === 'groupDeleted' || kind === 'groupRestored') {
    const news = newsOf(lead, recipient);
    return {
      subject: news,
      blocks: [{ type: 'heading', text: news }, ...paragraphs(t(`mail.${kind}`)), button(t('mail.openApp'))],
      footer: t('mail.because.member', { group: groupName }),
    };
  }
  if (!poll) {
    return {
      subject: t('mail.subjects.reminder', about),
      blocks: [{ ...cover, caption: t('inbox.myCalendar') }, button(t('mail.openEvent'))],
      footer: t('mail.because.reminder'),
    };
  }

  const [news, footer] = [newsOf(lead, recipient), t('mail.because.member', { group: groupName })];
  const attachments = lead.mailTopic === 'meetups' ? calendarFile(context, recipient, poll) : [];
  if (kind === 'cancelled') {
    const hint = attachments?.length ? t('mail.removeByFile') : '';
    return {
      subject: poll.chosen ? t('mail.subjects.cancelled', about) : news,
      blocks: [
        { ...cover, isStruck: true },
        ...paragraphs(t('mail.cancelled', { name: actorNameOf(lead, t) }), hint),
        button(t('mail.openMeetup')),
      ],
      footer,
      attachments,
    };
  }
  if (!poll.chosen) {
    const options = comingOptions(lead.poll?.options ?? [], Number(now)).map((option) =>
      [describeTiming(timingOfOption(option), recipient, poll.zone), option.place].filter(Boolean).join('\n'),
    );
    const closing = { allDay: false, start: Number(poll.deadline), end: Number(poll.deadline) };
    const deadline =
      poll.deadline && t('mail.closes', { when: describeTiming(closing, recipient, poll.zone) });
    return {
      subject: news,
      blocks: [
        { ...cover, lines: options },
        ...paragraphs(news, poll.note, deadline),
        button(t('mail.vote')),
      ],
      footer,
    };
  }

  const settled = kind === 'confirmed' && lead.actorName ? t('mail.settled', { name: lead.actorName }) : '';
  // A confirmation shows the meetup as it is now, but for its repeat.
  const changes =
    kind === 'changed'
      ? burst
      : burst.filter((row) => row.changes?.some((change) => change.startsWith('repeat')));
  const subject = kind === 'confirmed' || kind === 'changed' ? kind : 'reminder';
  return {
    subject: kind === 'nudge' ? news : t(`mail.subjects.${subject}`, about),
    blocks: [
      cover,
      ...paragraphs(
        kind === 'nudge' && news,
        ...whatChanged(changes, recipient),
        `${settled} ${whoIsGoing(poll.going, recipient)}`.trim(),
        poll.note,
      ),
      button(t(poll.myAnswer ? 'mail.openMeetup' : 'mail.answer')),
    ],
    footer,
    attachments,
  };
}

/** The newest of what is unread, group by group. */
export function digestContent(context: Context, reader: Reader, rows: Pending[]): Content {
  const t = translatorFor(reader.language);
  const byGroup = groupBy(rows.slice(-MAX_DIGEST_ROWS).reverse(), ({ groupId }) => groupId);
  const lists = byGroup.map((ofGroup): Block => ({
    type: 'list',
    caption: ofGroup[0].groupName,
    colour: ofGroup[0].colour ?? personalColour,
    items: ofGroup.map((row) => ({
      label: newsOf(row, reader),
      detail: whenAndWhere(row, reader).join(' · '),
      url: appUrl(context, pathOf(row)),
    })),
  }));
  const names = byGroup.slice(0, 3).map(([{ groupName }]) => groupName);
  const number = rows.length - MAX_DIGEST_ROWS;
  return {
    subject: t('mail.subjects.digest', { groups: new Intl.ListFormat(localeOf(reader)).format(names) }),
    blocks: [
      { type: 'heading', text: t('mail.digestHeading') },
      ...lists,
      ...paragraphs(number > 0 && t('mail.moreInInbox', { number })),
      { type: 'button', label: t('mail.openInbox'), url: appUrl(context, screenPath('Inbox')) },
    ],
    footer: t('mail.because.digest'),
  };
}
