import type { EditedEvent, EventChanges } from '@porchlight/common/contracts/events';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import type { StoredEvent } from '../../models/eventShapes';
import { linkedPostsOf } from '../calendar/eventsInWindow';
import { detailOf } from '../calendar/personalEntry';
import { readTiming } from '../repeats/recurrence';
import { momentOf } from '../repeats/wallClock';
import type { Viewer } from '../sessions';
import { changedDetails, changesFrom, standingAlone, withException } from './details';
import { editSeries, type EditResult } from './editSeries';
import { requireEditable } from './followed';
import { locate, type Located } from './locate';
import { postLinksOf, relink } from './postLinks';
import { loadSeries, saveChanges, scopeOf, selectParts } from './series';
import { changeCalendar, enforceLimits, ownEventsIn } from './store';
import { recordEdit } from './undoEdit';

async function applyChanges(
  tx: Queries,
  series: StoredEvent[],
  located: Located,
  input: EventChanges,
): Promise<EditResult> {
  const { event, slot } = located;
  const current = standingAlone(event, slot);
  const details = changedDetails(current, input);
  const timing = readTiming({
    allDay: input.allDay ?? current.allDay,
    start: input.start ?? momentOf(current.start, current.allDay),
    end: input.end ?? momentOf(current.end, current.allDay),
  });

  const scope = scopeOf(event, input);
  if (scope === 'this') {
    const changed = withException(
      event,
      slot,
      changesFrom(event, slot, { ...current, ...details, ...timing }),
    );
    return { saved: [changed], removedIds: [], relinks: [], edited: { event: changed, slot } };
  }
  const { zone, viewerZone, repeat } = input;
  const ids = series.map(({ id }) => id);
  const links = await postLinksOf(tx, event.userId, ids);
  return editSeries(
    selectParts(series, located, scope),
    located,
    { details, timing, zone, viewerZone, repeat },
    links,
  );
}

export function editEvent(
  context: Context,
  viewer: Viewer,
  id: string,
  input: EventChanges,
): Promise<EditedEvent> {
  return changeCalendar(context, viewer.id, async (tx) => {
    const now = context.clock.now();
    const located = await locate(ownEventsIn(tx, viewer.id), id, input.occurrenceStart);
    const { event } = located;
    await requireEditable(tx, event);
    const series = await loadSeries(tx, event);
    const { saved, removedIds, relinks, edited } = await applyChanges(tx, series, located, input);

    await saveChanges(tx, now, saved, removedIds);
    for (const [link, occurrence] of relinks) await relink(tx, link, occurrence);
    const savedIds = saved.map((part) => part.id);
    const touched = new Set([...savedIds, ...removedIds]);
    const before = series.filter((part) => touched.has(part.id));
    if (touched.size > before.length || (edited.event.recurrence && !event.recurrence))
      await enforceLimits(tx, viewer.id);

    const after = [...series.filter((part) => !touched.has(part.id)), ...saved];
    const parts = after.flatMap(({ recurrence }) => recurrence ?? []);
    const detail = detailOf(edited, await linkedPostsOf(tx, edited.event.id), parts);
    if (!event.recurrence && !input.undoable) return detail;
    const linksBefore = relinks.map(([link]) => link);
    return { ...detail, editId: await recordEdit(tx, now, event, { before, linksBefore, savedIds }) };
  });
}
