import type { EntryDetail } from '@porchlight/common/contracts/calendar';
import type { EventChanges } from '@porchlight/common/contracts/events';
import type { Context } from '../../context';
import { storiesOf } from '../calendar/eventsInWindow';
import { detailOf } from '../calendar/personalEntry';
import { readTiming } from '../repeats/planning';
import { momentOf } from '../repeats/wallClock';
import type { Viewer } from '../sessions';
import { changedDetails, changesFrom, standingAlone, withException } from './details';
import { editSeries } from './editSeries';
import { locate, scopeOf, type Located } from './locate';
import { changeCalendar, ownEventsIn, saveEvents } from './store';

export function editEvent(
  context: Context,
  viewer: Viewer,
  id: string,
  input: EventChanges,
): Promise<EntryDetail> {
  return changeCalendar(context, viewer.id, async (tx) => {
    const located = await locate(ownEventsIn(tx, viewer.id), id, input.occurrenceStart);
    const { event, slot } = located;
    const current = standingAlone(event, slot);
    const details = changedDetails(current, input);
    const timing = readTiming({
      allDay: input.allDay ?? current.allDay,
      start: input.start ?? momentOf(current.start, current.allDay),
      end: input.end ?? momentOf(current.end, current.allDay),
    });

    const scope = scopeOf(located, input);
    let edited: Located;
    if (scope === 'this') {
      const changes = changesFrom(event, slot, { ...current, ...details, ...timing });
      edited = { event: withException(event, slot, changes), slot };
      await saveEvents(tx, [edited.event]);
    } else {
      edited = await editSeries(
        tx,
        located,
        { details, timing, zone: input.zone, repeat: input.repeat },
        scope,
      );
    }
    return detailOf(edited, await storiesOf(tx, edited.event.id));
  });
}
