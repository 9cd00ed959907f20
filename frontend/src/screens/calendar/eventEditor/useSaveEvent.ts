import type { EntryDetail } from '@porchlight/common/contracts/calendar';
import type { EventChanges, Scope } from '@porchlight/common/contracts/events';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useWords } from '../../../contexts/words';
import { askScope } from '../../../features/events/askScope';
import { useEventWrites } from '../../../services/events';
import { changesOf, fieldsOf, type EventValues } from './eventValues';

interface Saving {
  save(values: EventValues): Promise<void>;
  isPending: boolean;
  error: unknown;
}

export function useSaveEvent(
  initial: EventValues,
  edited: EntryDetail | undefined,
  onSaved: (entry: EntryDetail) => void,
): Saving {
  const { t } = useWords();
  const writes = useEventWrites();
  const sentId = useRef<string>(undefined);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (write: () => Promise<EntryDetail>) => write(),
  });
  const send = (write: () => Promise<EntryDetail>): void =>
    mutate(write, { onSuccess: (entry) => onSaved(entry) });

  async function create(values: EventValues): Promise<EntryDetail> {
    const isRetry = sentId.current !== undefined;
    const created = await writes.create({ ...fieldsOf(values), id: (sentId.current ??= randomUUID()) });
    // An earlier try may have been stored with its reply lost, and the user may have typed on since.
    return isRetry ? writes.update(created, 'all', fieldsOf(values)) : created;
  }

  function scopeFor({ repeat }: EventChanges): Promise<Scope | undefined> {
    const title = t('events.scope.editTitle');
    if (repeat === undefined) return askScope({ title }, 'outlined');
    return askScope({ title, message: repeat ? undefined : t('events.scope.endsRepeat') }, 'outlined', [
      'following',
      'all',
    ]);
  }

  async function save(values: EventValues): Promise<void> {
    if (!edited) return send(() => create(values));
    const changes = changesOf(values, initial);
    if (Object.keys(changes).length === 0) return onSaved(edited);
    const scope = edited.repeats ? await scopeFor(changes) : 'all';
    if (scope) send(() => writes.update(edited, scope, changes));
  }

  return { save, isPending, error };
}
