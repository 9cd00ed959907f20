import type { EntryDetail } from '@porchlight/common/contracts/calendar';
import type { EditedEvent, EventChanges, Scope } from '@porchlight/common/contracts/events';
import isEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';
import { askScope } from '../../../features/calendar/eventActions';
import type { AppForm } from '../../../features/forms/useAppForm';
import { useRecordForm, type Submission } from '../../../features/forms/useRecordForm';
import { useEventWrites } from '../../../services/events';
import { changesOf, eventValues, fieldsOf, type EventValues } from './eventValues';

export type SavedEvent = EditedEvent & { scope?: Scope };

export function useSaveEvent(
  initial: EventValues,
  edited: EntryDetail | undefined,
  onSaved: (entry: SavedEvent) => void,
): AppForm<EventValues, EventValues, SavedEvent | undefined> {
  const { t } = useTranslation();
  const writes = useEventWrites();

  function scopeFor({ repeat }: EventChanges): Promise<Scope | undefined> {
    const title = t('events.scope.editTitle');
    if (repeat === undefined) return askScope({ title }, 'outlined');
    return askScope({ title, message: repeat ? undefined : t('events.scope.endsRepeat') }, 'outlined', [
      'following',
      'all',
    ]);
  }

  async function update(
    event: EntryDetail,
    { id, values, unanswered }: Submission<EventValues>,
  ): Promise<SavedEvent | undefined> {
    if (!edited) {
      // A corrected first try starts afresh, where an edit would move the series that it made.
      const once = event.repeats ? await writes.update(event, 'all', { repeat: null }) : event;
      return writes.update(once, 'all', fieldsOf(values));
    }
    const changes = [initial, ...unanswered].reduce<EventChanges>(
      (all, before) => ({ ...all, ...changesOf(values, before) }),
      {},
    );
    if (Object.keys(changes).length === 0) return event;
    const scope = event.repeats ? await scopeFor(changes) : 'all';
    if (!scope) return undefined;
    const saved = await writes.update(event, scope, changes, `${id}-${scope}`);
    // That may be the reply to an earlier try, which names the occurrence where it is now.
    const isCurrent = unanswered.every((earlier) => isEqual(earlier, values));
    // An undo takes back one request, so it is offered only when one made the whole change.
    return isCurrent ? { ...saved, scope } : writes.update(saved, scope, changes);
  }

  return useRecordForm({
    schema: eventValues,
    values: initial,
    edited,
    create: (values, id) => writes.create({ ...fieldsOf(values), id }),
    update: (event, _, submission) => update(event, submission),
    onSaved,
  });
}
