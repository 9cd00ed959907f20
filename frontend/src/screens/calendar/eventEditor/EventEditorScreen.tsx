import type { EntryDetail } from '@porchlight/common/contracts/calendar';
import { CommonActions } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/feedback';
import { Header } from '../../../components/Header';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { offerUndo } from '../../../features/calendar/eventActions';
import { useEntry } from '../../../services/calendar';
import { useEventWrites } from '../../../services/events';
import { useDates } from '../../../utils/dates';
import type { EntryParams, ScreenProps } from '../../../utils/routes';
import { EventEditor } from './EventEditor';
import { blankValues, duplicateOf, valuesOf } from './eventValues';
import type { SavedEvent } from './useSaveEvent';
import { firstWhen } from './when';

const paramsOf = ({ id, occurrenceStart }: EntryDetail): EntryParams => ({
  kind: 'personal',
  entryId: id,
  occurrenceStart,
});

export function EventEditorScreen({ navigation, route }: ScreenProps<'EventEditor'>): ReactNode {
  const { eventId, copyOf, occurrenceStart = '', date, start, end } = route.params ?? {};
  const { t } = useTranslation();
  const dates = useDates();
  const { undoEdit } = useEventWrites();
  const entryId = eventId ?? copyOf;
  const query = useEntry(entryId ? { kind: 'personal', entryId, occurrenceStart } : undefined);

  // The form starts from one fresh copy, and no later fetch takes what was typed away.
  const [source, setSource] = useState<EntryDetail>();
  if (!source && query.data && !query.isPlaceholderData && !query.isFetching && !query.error)
    setSource(query.data);
  const initial = useMemo(() => {
    if (!entryId) return blankValues(firstWhen({ date, start, end }));
    return source && (eventId ? valuesOf(source) : duplicateOf(source));
  }, [entryId, eventId, source, date, start, end]);

  const title = t(eventId ? 'events.editTitle' : 'events.newTitle');
  const cameFromEntry = (): boolean => navigation.getState().routes.at(-2)?.name === 'Entry';

  // The entry's page shows the occurrence by its new name, which an undo takes back.
  async function undo(editId: string, saved: EntryDetail, original: EntryDetail): Promise<void> {
    await undoEdit(editId);
    const page = navigation.getState().routes.findLast(({ params }) => isEqual(params, paramsOf(saved)));
    if (page) navigation.dispatch({ ...CommonActions.setParams(paramsOf(original)), source: page.key });
  }

  function leaveSaved(saved: SavedEvent): void {
    const { editId, scope } = saved;
    if (!eventId) showToast(t('events.added', { day: dates.day(saved.start) }));
    else if (editId && scope && source) {
      const done = t(scope === 'this' ? 'events.changedOne' : 'events.changedSeveral');
      offerUndo(done, () => undo(editId, saved, source), t('events.undone'));
    }
    if (cameFromEntry()) navigation.popTo('Entry', paramsOf(saved));
    else navigation.goBack();
  }

  return (
    <Screen>
      {initial ? (
        <EventEditor
          title={title}
          initial={initial}
          edited={eventId ? source : undefined}
          onClose={navigation.goBack}
          onSaved={leaveSaved}
          onDeleted={() => navigation.pop(cameFromEntry() ? 2 : 1)}
        />
      ) : (
        <>
          <Header closes title={title} onBack={navigation.goBack} />
          <Loaded
            query={{ data: undefined, error: query.error, refetch: query.refetch }}
            skeleton={[46, 50, 46, 46, 200]}
          >
            {() => null}
          </Loaded>
        </>
      )}
    </Screen>
  );
}
