import type { Entry, EntryDetail } from '@porchlight/common/contracts/calendar';
import { IDEMPOTENCY_HEADER } from '@porchlight/common/contracts/endpoint';
import {
  eventsApi,
  type DeletedEvent,
  type EditedEvent,
  type EventChanges,
  type EventCopies,
  type NewEvent,
  type Scope,
} from '@porchlight/common/contracts/events';
import { useInfiniteQuery, useQueryClient, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { deviceZone } from '../utils/dates';
import { monthsKey } from './calendar';
import { call } from './client/api';
import { allItems, byCursor, refresh, type DataKey } from './client/queries';

export type OccurrenceName = Pick<Entry, 'id' | 'occurrenceStart'>;

interface EventWrites {
  create(event: NewEvent): Promise<EntryDetail>;
  /** Of several tries with one `key`, the first to arrive is stored, and all get its reply. */
  update(occurrence: OccurrenceName, scope: Scope, changes: EventChanges, key?: string): Promise<EditedEvent>;
  /** Shows the saved event in the stored months at once, and can always be undone. */
  move(occurrence: OccurrenceName, scope: Scope, times: Pick<Entry, 'start' | 'end'>): Promise<EditedEvent>;
  undoEdit(editId: string): Promise<unknown>;
  remove(occurrence: OccurrenceName, scope: Scope): Promise<{ deletionId: string }>;
  restore(deletionId: string): Promise<unknown>;
  erase(deletionId: string): Promise<unknown>;
  eraseAll(upTo: string): Promise<unknown>;
  copy(occurrence: OccurrenceName, copies: EventCopies['copies']): Promise<unknown>;
}

/** Plain functions rather than mutations, since an undo outlives the screen that deleted. */
export function useEventWrites(): EventWrites {
  const client = useQueryClient();
  const shown = <Reply>(reply: Reply): Reply => {
    void refresh(client, ['calendar']);
    return reply;
  };
  const edit: EventWrites['update'] = ({ id, occurrenceStart }, scope, changes, key) =>
    call(
      eventsApi.update,
      { params: { id }, body: { ...changes, occurrenceStart, scope, viewerZone: deviceZone() } },
      key ? { headers: { [IDEMPOTENCY_HEADER]: key } } : {},
    );
  return {
    create: (body) => call(eventsApi.create, { body }).then(shown),
    update: (...request) => edit(...request).then(shown),
    async move({ id, occurrenceStart }, scope, times) {
      const saved = await edit({ id, occurrenceStart }, scope, { ...times, undoable: true });
      client.setQueriesData<Entry[]>({ queryKey: monthsKey }, (entries) =>
        entries?.map((entry) =>
          entry.id === id && entry.occurrenceStart === occurrenceStart ? saved : entry,
        ),
      );
      return shown(saved);
    },
    undoEdit: (id) => call(eventsApi.undoEdit, { params: { id } }).then(shown),
    remove: ({ id, occurrenceStart }, scope) =>
      call(eventsApi.remove, { params: { id }, query: { occurrenceStart, scope } }).then(shown),
    restore: (id) => call(eventsApi.restore, { params: { id } }).then(shown),
    erase: (id) => call(eventsApi.erase, { params: { id } }).then(shown),
    eraseAll: (upTo) => call(eventsApi.eraseAll, { query: { upTo } }).then(shown),
    copy: ({ id, occurrenceStart }, copies) =>
      call(eventsApi.copy, { params: { id }, body: { occurrenceStart, zone: deviceZone(), copies } }).then(
        shown,
      ),
  };
}

export const useDeletedEvents = (): UseInfiniteQueryResult<DeletedEvent[]> =>
  useInfiniteQuery({
    queryKey: ['calendar', null, 'deleted'] satisfies DataKey,
    queryFn: ({ pageParam }) => call(eventsApi.deleted, { query: { cursor: pageParam } }),
    select: allItems<DeletedEvent>,
    ...byCursor,
  });
