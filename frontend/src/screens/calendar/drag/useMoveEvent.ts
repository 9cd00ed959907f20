import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showError } from '../../../components/feedback';
import { whenOf } from '../../../features/calendar/entryLabels';
import { askScope, offerUndo } from '../../../features/calendar/eventActions';
import { useWrite } from '../../../services/client/useWrite';
import { useEventWrites } from '../../../services/events';
import { useDates } from '../../../utils/dates';
import { addDays } from '../../../utils/days';
import { byStart, isEditable, toShown, type ShownEntry } from '../../../utils/shownEntry';

export const withSpan = (entry: ShownEntry, from: number, to: number): ShownEntry =>
  toShown({ ...entry, start: new Date(from).toISOString(), end: new Date(to).toISOString() });

/** Keeps its hours by the clock on the wall, as the editor does. */
export function movedByDays(entry: ShownEntry, days: number): ShownEntry {
  if (days === 0) return entry;
  if (entry.allDay)
    return toShown({ ...entry, start: addDays(entry.start, days), end: addDays(entry.end, days) });
  const from = dayjs(entry.from).add(days, 'day').valueOf();
  const to = dayjs(entry.to).add(days, 'day').valueOf();
  // A start that the clocks skip moves on, and may pass the end.
  return withSpan(entry, from, to > from ? to : from + entry.to - entry.from);
}

export interface Move {
  entry: ShownEntry;
  moved: ShownEntry;
}

export interface EventMoves {
  /** The entries given, with each dropped event in its new place until that is saved or refused. */
  entries: ShownEntry[];
  canMove(entry: ShownEntry): boolean;
  move(move: Move): void;
}

/** Saves a dragged event, asking how much of a series, and offers to undo. */
export function useMoveEvent(saved: ShownEntry[]): EventMoves {
  const { t } = useTranslation();
  const dates = useDates();
  const writes = useEventWrites();
  const [pending, setPending] = useState<ShownEntry[]>([]);
  const pendingOf = (entry: ShownEntry): ShownEntry | undefined =>
    pending.find(({ key }) => key === entry.key);

  const { mutate } = useWrite({
    async mutationFn({ entry, moved }: Move) {
      const scope = entry.repeats
        ? await askScope({ title: t('events.scope.editTitle') }, 'outlined')
        : 'all';
      if (!scope) return;
      const { editId } = await writes.move(entry, scope, { start: moved.start, end: moved.end });
      const isSeveral = entry.repeats && scope !== 'this';
      const done = isSeveral
        ? t('events.changedSeveral')
        : t('calendar.moved', { when: whenOf(moved, dates) });
      if (editId) offerUndo(done, () => writes.undoEdit(editId), t('events.undone'));
    },
    onError: (error) => showError(error),
    onSettled: (_reply, _error, { moved }) => setPending((all) => all.filter((one) => one !== moved)),
  });

  return {
    entries: pending.length ? saved.map((entry) => pendingOf(entry) ?? entry).sort(byStart) : saved,
    canMove: (entry) => isEditable(entry) && !pendingOf(entry),
    move({ entry, moved }) {
      if (moved.from === entry.from && moved.to === entry.to) return;
      setPending((all) => [...all, moved]);
      mutate({ entry, moved });
    },
  };
}
