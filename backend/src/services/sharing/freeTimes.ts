import type { Page } from '@porchlight/common/contracts/paging';
import { sharingLimits, type FreeTimesQuery, type MemberTimes } from '@porchlight/common/contracts/sharing';
import { DAY, MINUTE } from '@porchlight/common/durations';
import type { Span } from '@porchlight/common/rules/clash';
import { mergeSpans } from '@porchlight/common/rules/freeTimes';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { literal, prepared, type RowOf } from '../../database/sql';
import { createPause, type Pause } from '../../lib/timing';
import { eventExceptions, personalEvents, phoneBusyTimes } from '../../models/events';
import type { Changes, Exception, Recurrence, Timing } from '../../models/eventShapes';
import { memberships } from '../../models/groups';
import { meetupSeries, pollOptions, polls } from '../../models/polls';
import { inAccessibleGroup, listWithAccess } from '../access';
import { boundsOf, isInSpan, reachesSpan } from '../calendar/eventsInWindow';
import { attendanceOf, optionHasNotEnded } from '../polls/conditions';
import { occurrencesIn, slotsNear, timingAt, windowOf, type Window } from '../repeats/occurrences';
import { RuleLimitError } from '../repeats/slots';
import { instantOf, momentOf } from '../repeats/wallClock';
import type { Viewer } from '../sessions';
import { isShown } from '../visibility';

const MAX_ENTRIES = sharingLimits.entriesPerMember;

type TimingRow = [allDay: boolean, start: number, end: number];
type EventRow = [...TimingRow, series?: { id: string; busy: boolean; recurrence: Recurrence }];
type RepeatRow = [allDay: boolean, recurrence: Recurrence, lastSlot: number, madeAhead: number[]];
type ExceptionRow = [eventId: string, slot: number, changes: Changes | null];

/** As text, so that a large group's is parsed member by member, with pauses. */
const listOf = (rows: SQL): SQL<string> =>
  sql`to_json(array(${rows} limit ${literal(MAX_ENTRIES + 1)}))::text`;

// No title, place or note is read.
const ownEvents = sql`(
  select coalesce(json_agg(json), '[]')::text as events, array_agg(id) filter (where repeats) as series_ids from (
    select id, recurrence is not null as repeats, case when recurrence is null then json_build_array(all_day, start, "end")
      else json_build_array(all_day, 0, 0, json_build_object('id', id, 'busy', busy, 'recurrence', recurrence)) end as json
    from ${personalEvents}
    where ${and(eq(personalEvents.userId, memberships.userId), reachesSpan)} and (busy or recurrence is not null)
    limit ${literal(MAX_ENTRIES + 1)}) event) own`;

const exceptions = listOf(sql`select json_build_array(event_id, slot, changes - '{title,place,note}'::text[])
  from ${eventExceptions} where event_id = any(own.series_ids) and ${isInSpan}`);

const optionStart = sql`(extract(epoch from coalesce(
  ${pollOptions.day}::timestamp at time zone 'UTC', ${pollOptions.start})) * 1000)::bigint`;

const meetups = listOf(sql`select json_build_array(${pollOptions.day} is not null, ${optionStart},
    ${optionStart} + coalesce(${pollOptions.days}::bigint * ${literal(DAY)}, ${pollOptions.durationMin}::bigint * ${literal(MINUTE)}))
  from ${memberships} theirs
  join ${pollOptions} on ${pollOptions.groupId} = theirs.group_id
  where theirs.user_id = ${memberships.userId}
    and ${optionHasNotEnded(sql.placeholder('meetupsFrom'))} and ${pollOptions.start} < ${sql.placeholder('meetupsTo')}
    and (select ${polls.state} = 'confirmed' and ${polls.confirmedOptionId} = ${pollOptions.id}
      from ${polls} where ${polls.id} = ${pollOptions.pollId})
    and (${pollOptions.pollId}, theirs.group_id) is distinct from (${sql.placeholder('except')}::uuid, ${memberships.groupId})
    and ${attendanceOf(pollOptions.pollId, memberships.userId)} is distinct from 'no'`);

const repeats =
  listOf(sql`select json_build_array(${meetupSeries.allDay}, ${meetupSeries.recurrence}, ${meetupSeries.lastSlot},
    array(select ${polls.seriesSlot} from ${polls}
      where ${polls.seriesId} = ${meetupSeries.id} and ${polls.seriesSlot} > ${meetupSeries.lastSlot}))
  from ${memberships} theirs join ${meetupSeries} on ${meetupSeries.groupId} = theirs.group_id
  where theirs.user_id = ${memberships.userId}`);

const phones = listOf(sql`select jsonb_path_query(spans, '$[*] ? (@.to > $from && @.from < $to)',
    jsonb_build_object('from', ${sql.placeholder('from')}::bigint, 'to', ${sql.placeholder('to')}::bigint))
  from ${phoneBusyTimes} where ${phoneBusyTimes.userId} = ${memberships.userId}`);

const sharingMembers = prepared('busy_times_of_group', (db) =>
  db
    .select({
      userId: memberships.userId,
      events: sql<string>`own.events`,
      exceptions,
      meetups,
      repeats,
      phones,
    })
    .from(memberships)
    .crossJoinLateral(ownEvents)
    .where(
      and(
        inAccessibleGroup(memberships.groupId),
        memberships.sharesFreeTimes,
        isShown(memberships.firstProfileId),
      ),
    )
    .orderBy(memberships.joinedAt, memberships.userId),
);

/** A calendar that is too crowded to read through is busy throughout, since nobody may pass for free unchecked. */
async function busySpansOf(
  member: RowOf<typeof sharingMembers>,
  window: Window,
  zone: string,
  pause: Pause,
): Promise<Span[]> {
  const rows: EventRow[] = [...JSON.parse(member.events), ...JSON.parse(member.meetups)];
  const exceptionRows: ExceptionRow[] = JSON.parse(member.exceptions);
  const spans: Span[] = JSON.parse(member.phones);
  if (Math.max(rows.length, exceptionRows.length, spans.length) > MAX_ENTRIES) return [window];

  const exceptionsOf = new Map<string, Exception[]>();
  for (const [id, slot, changes] of exceptionRows)
    if (!exceptionsOf.get(id)?.push({ slot, changes })) exceptionsOf.set(id, [{ slot, changes }]);
  const add = ({ allDay, start, end }: Timing): number =>
    spans.push(
      allDay ? { from: instantOf(start, zone), to: instantOf(end, zone) } : { from: start, to: end },
    );

  for (const [allDay, start, end, series] of rows) {
    if (!series) {
      add({ allDay, start, end });
      continue;
    }
    const { id, busy, recurrence } = series;
    const exceptions = exceptionsOf.get(id);
    if (exceptions) {
      for (const { timing, changes } of occurrencesIn({ allDay, start, end, recurrence, exceptions }, window))
        if (changes?.busy ?? busy) add(timing);
    } else if (busy) {
      for (const slot of slotsNear(recurrence, window)) add(timingAt(recurrence, allDay, slot));
    }
    if (spans.length > MAX_ENTRIES) return [window];
    await pause();
  }
  // A repeating meetup also takes the dates that have not been made yet.
  for (const [allDay, recurrence, lastSlot, madeAhead] of JSON.parse(member.repeats) as RepeatRow[]) {
    for (const slot of slotsNear(recurrence, window)) {
      if (slot <= lastSlot || madeAhead.includes(slot)) continue;
      add(
        allDay ? { allDay, start: slot, end: slot + recurrence.length } : timingAt(recurrence, allDay, slot),
      );
    }
    await pause();
  }
  return spans;
}

/** One query reads the whole group, and the membership with it. */
export async function listFreeTimes(
  context: Context,
  viewer: Viewer,
  groupId: string,
  { from, to, zone, except }: FreeTimesQuery,
): Promise<Page<MemberTimes>> {
  const window = windowOf(Date.parse(from), Date.parse(to), zone);
  const members = await listWithAccess(context, viewer, groupId, sharingMembers, {
    ...boundsOf(window),
    except: except ?? null,
    // Whole days are stored as they fall in the poll's zone, which is under two days from any other.
    meetupsFrom: momentOf(window.from - 2 * DAY),
    meetupsTo: momentOf(window.to + 2 * DAY),
  });

  const pause = createPause();
  const items: MemberTimes[] = [];
  for (const member of members) {
    const spans = await busySpansOf(member, window, zone, pause).catch((error: unknown) => {
      if (error instanceof RuleLimitError) return [window];
      throw error;
    });
    const busy = mergeSpans(spans, window).map((span) => ({
      start: momentOf(span.from),
      end: momentOf(span.to),
    }));
    items.push({ userId: member.userId, busy });
    await pause();
  }
  return { items, nextCursor: null };
}
