import {
  calendarApi,
  type Entry,
  type EntryDetail,
  type FoundEntries,
} from '@porchlight/common/contracts/calendar';
import type { Answer } from '@porchlight/common/contracts/polls';
import {
  keepPreviousData,
  skipToken,
  useQueries,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useMemo } from 'react';
import { useDevice } from '../contexts/device';
import { useSession } from '../contexts/session';
import { useOnline } from '../utils/appState';
import { deviceZone } from '../utils/dates';
import { addMonths, canShow, firstDayOf, monthOf, onDay } from '../utils/days';
import type { EntryParams } from '../utils/routes';
import { byStart, toShown, type AnyEntry, type ShownEntry } from '../utils/shownEntry';
import { call } from './client/api';
import { fetchAllPages, type DataKey } from './client/queries';
import { readPhoneEntries } from './deviceCalendar/phoneEntries';
import { useUnsent } from './outbox/useOutbox';
import { fetchPoll } from './polls';
import { useCalendarChoice } from './stores/calendarChoices';

/** Covers the neighbouring days in a month's grid, wherever weeks start and wherever the phone travels. */
const MARGIN_DAYS = 8;

export const monthsKey: DataKey = ['calendar', null, 'month'];

/** Starts the key of all that is read from the device's own calendars. None of it is stored or sent. */
export const deviceCalendarKey: DataKey = ['calendar', null, 'device'];
export const readFromDevice = { networkMode: 'always', retry: false, meta: { memoryOnly: true } } as const;

function windowOf(month: string): [Date, Date] {
  const first = dayjs(firstDayOf(month));
  return [
    first.subtract(MARGIN_DAYS, 'day').toDate(),
    first.add(1, 'month').add(MARGIN_DAYS, 'day').toDate(),
  ];
}

function fetchMonth(month: string): Promise<Entry[]> {
  const [from, to] = windowOf(month);
  const query = { from: from.toISOString(), to: to.toISOString(), zone: deviceZone() };
  return fetchAllPages((cursor) =>
    call(calendarApi.list, { query: { ...query, birthdays: 'true', posts: 'true', cursor } }),
  );
}

const monthQuery = (month: string): { queryKey: DataKey; queryFn(): Promise<Entry[]> } => ({
  queryKey: [...monthsKey, month],
  queryFn: () => fetchMonth(month),
});

/** Keeps a month and those either side up to date, for quick steps and for offline use. */
export function useMonthsKeptAround(month: string): void {
  const months = [0, 1, -1].map((step) => addMonths(month, step)).filter(canShow);
  useQueries({ queries: months.map((one) => ({ ...monthQuery(one), notifyOnChangeProps: [] })) });
}

/** Reaches the months that are not on screen too, which may next be opened offline. */
function changeMonths(client: QueryClient, change: (entry: Entry) => Entry | undefined): void {
  for (const [queryKey, entries = []] of client.getQueriesData<Entry[]>({ queryKey: monthsKey })) {
    const changed = entries.flatMap((entry) => change(entry) ?? []);
    if (entries.every((entry, index) => entry === changed[index])) continue;
    client.setQueryData(queryKey, changed);
    void client.invalidateQueries({ queryKey });
  }
}

export const keepInMonths = (client: QueryClient, stays: (entry: Entry) => boolean): void =>
  changeMonths(client, (entry) => (stays(entry) ? entry : undefined));

/** Takes one post, or else all, out of the stored months. An entry that led to it stays. */
export const dropPostsFromMonths = (client: QueryClient, postId?: string): void =>
  changeMonths(client, (entry) => {
    if (!entry.post || (postId && entry.post.id !== postId)) return entry;
    return entry.kind === 'post' ? undefined : { ...entry, post: undefined, hasStory: false };
  });

export interface CalendarMonth {
  /** By start, with those of the weeks before and after. */
  entries: ShownEntry[];
  /** The posts with a cover that no entry leads to. They are not plans, so only Month shows them. */
  posts: ShownEntry[];
  /** False until the server's entries are on this device. */
  known: boolean;
  error: unknown;
}

const noEntries: AnyEntry[] = [];
type Placed = Pick<CalendarMonth, 'entries' | 'posts'> & { offset: number };
const placed = new WeakMap<AnyEntry[], Placed>();

/** Worked out once for each reply, and again only if the phone has moved to another zone. */
function placeAll(raw = noEntries): Placed {
  const offset = new Date().getTimezoneOffset();
  let known = placed.get(raw);
  if (known?.offset !== offset) {
    const all = raw.map(toShown).sort(byStart);
    const entries = all.filter(({ kind }) => kind !== 'post');
    placed.set(raw, (known = { offset, entries, posts: all.filter(({ kind }) => kind === 'post') }));
  }
  return known;
}

/** Gives a function, since TanStack Query would copy plain data, entry by entry, at every change of month. */
function asMonths(results: UseQueryResult<AnyEntry[]>[]): () => CalendarMonth[] {
  const months = results.map(({ data, error }) => ({
    ...placeAll(data),
    known: data !== undefined,
    error,
  }));
  return () => months;
}

/** A month as it will be once my waiting answers to meetups arrive. */
function withMyAnswers(month: CalendarMonth, answers: Map<string, Answer>): CalendarMonth {
  if (answers.size === 0) return month;
  const entries = month.entries.map((entry) => {
    const myAnswer = answers.get(entry.id);
    return myAnswer ? { ...entry, myAnswer, busy: myAnswer !== 'no' } : entry;
  });
  return { ...month, entries };
}

/** Everything on my calendar in each of these months, the phone's chosen calendars included. */
export function useMonths(months: string[]): CalendarMonth[] {
  const { calendar, serverUrl } = useDevice();
  const { userId } = useSession();
  const [showsPhone] = useCalendarChoice('showsPhoneCalendars');
  const [hidden] = useCalendarChoice('hiddenPhoneCalendars');
  const fromServer = useQueries({ queries: months.map(monthQuery), combine: asMonths });
  const fromPhone = useQueries({
    queries: (showsPhone ? months : []).map((month) => ({
      ...readFromDevice,
      queryKey: [...deviceCalendarKey, month, hidden],
      queryFn: calendar
        ? () => readPhoneEntries(calendar, { serverUrl, userId }, hidden, windowOf(month))
        : skipToken,
    })),
    combine: asMonths,
  });
  const unsent = useUnsent('attendance');
  return useMemo(() => {
    const onPhone = fromPhone();
    const waiting = unsent.filter(({ refusal }) => !refusal);
    const answers = new Map(waiting.map(({ pollId, answer }) => [pollId, answer]));
    return fromServer().map((saved, index) => {
      const month = withMyAnswers(saved, answers);
      const extra = onPhone[index]?.entries;
      return extra?.length ? { ...month, entries: [...month.entries, ...extra].sort(byStart) } : month;
    });
  }, [fromServer, fromPhone, unsent]);
}

export const useMonth = (month: string): CalendarMonth => useMonths([month])[0] as CalendarMonth;

interface EntriesOnDays {
  /** By start, each once. The calendar's filters do not apply. */
  entries: ShownEntry[];
  /** The days that could be checked. Any other may only look free. */
  knownDays: Set<string>;
}

export function useEntriesOn(days: string[]): EntriesOnDays {
  // Callers build the list as they draw, so it is compared as text.
  const listed = [...new Set(days)].sort().join();
  const asked = useMemo(() => {
    const unique = listed ? listed.split(',') : [];
    return { days: unique, months: [...new Set(unique.map(monthOf))] };
  }, [listed]);
  const months = useMonths(asked.months);
  return useMemo(() => {
    const entries = new Map<string, ShownEntry>();
    const knownDays = new Set<string>();
    for (const day of asked.days) {
      const month = months[asked.months.indexOf(monthOf(day))];
      if (month?.known) knownDays.add(day);
      for (const entry of onDay(month?.entries ?? [], day)) entries.set(entry.key, entry);
    }
    return { entries: [...entries.values()].sort(byStart), knownDays };
  }, [asked, months]);
}

function findInMonths(
  client: QueryClient,
  { kind, entryId, occurrenceStart }: EntryParams,
): Entry | undefined {
  return client
    .getQueriesData<Entry[]>({ queryKey: monthsKey })
    .flatMap(([, entries]) => entries ?? [])
    .find(
      (entry) =>
        entry.id === entryId &&
        entry.kind === kind &&
        (kind === 'meetup' || entry.occurrenceStart === occurrenceStart),
    );
}

/** One occurrence. Until it arrives, and offline, what the months hold of it is its placeholder. */
export function useEntry(params: EntryParams | undefined): UseQueryResult<EntryDetail> {
  const client = useQueryClient();
  return useQuery<EntryDetail>({
    queryKey: [
      'calendar',
      null,
      'entry',
      params?.kind,
      params?.entryId,
      params?.occurrenceStart,
    ] satisfies DataKey,
    queryFn: params
      ? () =>
          call(calendarApi.entry, {
            params: { kind: params.kind, id: params.entryId },
            query: { occurrenceStart: params.occurrenceStart },
          })
      : skipToken,
    placeholderData: () => params && findInMonths(client, params),
  });
}

/** The last words' results stay while the next ones load, but not offline, where they would pass for the answer. */
export const useCalendarSearch = (query: string): UseQueryResult<FoundEntries> =>
  useQuery({
    queryKey: ['calendar', null, 'search', query] satisfies DataKey,
    queryFn: ({ signal }) => call(calendarApi.search, { body: { query, zone: deviceZone() } }, { signal }),
    placeholderData: useOnline() ? keepPreviousData : undefined,
    gcTime: 0,
    meta: { memoryOnly: true },
  });

/** The group of a meetup that a link names by its calendar entry alone. */
export function useGroupIdOfMeetup(params: EntryParams): UseQueryResult<string> {
  const client = useQueryClient();
  return useQuery({
    queryKey: ['calendar', null, 'groupOf', params.entryId] satisfies DataKey,
    queryFn: async () => (await fetchPoll(params.entryId)).groupId,
    initialData: () => findInMonths(client, params)?.groupId,
    gcTime: 0,
    meta: { memoryOnly: true },
  });
}

/** What the stored months hold of a meetup. */
export const useMeetupEntry = (pollId: string): Entry | undefined =>
  findInMonths(useQueryClient(), { kind: 'meetup', entryId: pollId, occurrenceStart: '' });
