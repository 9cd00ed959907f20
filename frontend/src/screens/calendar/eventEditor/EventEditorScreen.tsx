import type { EntryDetail } from '@porchlight/common/contracts/calendar';
import { useMemo, useState, type ReactNode } from 'react';
import { showToast } from '../../../components/feedback';
import { Header } from '../../../components/Header';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { useWords } from '../../../contexts/words';
import { useEntry } from '../../../services/calendar';
import { useDates } from '../../../utils/dates';
import type { ScreenProps } from '../../../utils/routes';
import { EventEditor } from './EventEditor';
import { blankValues, duplicateOf, valuesOf } from './eventValues';
import { firstWhen } from './when';

export function EventEditorScreen({ navigation, route }: ScreenProps<'EventEditor'>): ReactNode {
  const { eventId, copyOf, occurrenceStart = '', date, start } = route.params ?? {};
  const { t } = useWords();
  const dates = useDates();
  const entryId = eventId ?? copyOf;
  const query = useEntry(entryId ? { kind: 'personal', entryId, occurrenceStart } : undefined);

  // The form starts from one fresh copy, and no later fetch takes what was typed away.
  const [source, setSource] = useState<EntryDetail>();
  if (!source && query.data && !query.isPlaceholderData && !query.isFetching && !query.error)
    setSource(query.data);
  const initial = useMemo(() => {
    if (!entryId) return blankValues(firstWhen(date, start));
    return source && (eventId ? valuesOf(source) : duplicateOf(source));
  }, [entryId, eventId, source, date, start]);

  const title = t(eventId ? 'events.editTitle' : 'events.newTitle');
  const cameFromEntry = (): boolean => navigation.getState().routes.at(-2)?.name === 'Entry';

  function leaveSaved(saved: EntryDetail): void {
    if (!eventId) showToast(t('events.added', { day: dates.day(saved.start) }));
    if (!cameFromEntry()) return navigation.goBack();
    navigation.popTo('Entry', {
      kind: 'personal',
      entryId: saved.id,
      occurrenceStart: saved.occurrenceStart,
    });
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
