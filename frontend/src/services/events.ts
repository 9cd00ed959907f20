import type { Entry, EntryDetail } from '@porchlight/common/contracts/calendar';
import { IDEMPOTENCY_HEADER } from '@porchlight/common/contracts/endpoint';
import {
  eventsApi,
  type EventChanges,
  type EventCopies,
  type NewEvent,
  type Scope,
} from '@porchlight/common/contracts/events';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { deviceZone } from '../utils/dates';
import { call } from './api';
import { refresh } from './queries';

export type OccurrenceName = Pick<Entry, 'id' | 'occurrenceStart'>;

interface EventWrites {
  create(event: NewEvent): Promise<EntryDetail>;
  /** Of several tries with one `key`, the first to arrive is stored, and all get its reply. */
  update(occurrence: OccurrenceName, scope: Scope, changes: EventChanges, key?: string): Promise<EntryDetail>;
  remove(occurrence: OccurrenceName, scope: Scope): Promise<{ deletionId: string }>;
  restore(deletionId: string): Promise<unknown>;
  copy(occurrence: OccurrenceName, copies: EventCopies['copies']): Promise<unknown>;
}

/** Plain functions rather than mutations, since an undo outlives the screen that deleted. */
export function useEventWrites(): EventWrites {
  const client = useQueryClient();
  return useMemo(() => {
    const shown = <Reply>(reply: Reply): Reply => {
      void refresh(client, ['calendar']);
      return reply;
    };
    return {
      create: (body) => call(eventsApi.create, { body }).then(shown),
      update: ({ id, occurrenceStart }, scope, changes, key) =>
        call(
          eventsApi.update,
          { params: { id }, body: { ...changes, occurrenceStart, scope } },
          key ? { headers: { [IDEMPOTENCY_HEADER]: key } } : {},
        ).then(shown),
      remove: ({ id, occurrenceStart }, scope) =>
        call(eventsApi.remove, { params: { id }, query: { occurrenceStart, scope } }).then(shown),
      restore: (id) => call(eventsApi.restore, { params: { id } }).then(shown),
      copy: ({ id, occurrenceStart }, copies) =>
        call(eventsApi.copy, { params: { id }, body: { occurrenceStart, zone: deviceZone(), copies } }).then(
          shown,
        ),
    };
  }, [client]);
}
