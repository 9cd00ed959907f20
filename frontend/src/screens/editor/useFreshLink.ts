import type { Entry } from '@porchlight/common/contracts/calendar';
import { useEffect } from 'react';
import { useEntry } from '../../services/calendar';
import type { DraftLink } from '../../services/stores/drafts';
import { dayOf } from '../../utils/dates';
import { namedEntry, type EntryParams } from '../../utils/routes';
import { useDraftSession, useEditing } from './sessionContext';

/** Readers get the entry's title as it is on publishing, so the writer must see that one and not an older. */
export function useFreshLink(): void {
  const session = useDraftSession();
  const link = useEditing((state) => state.draft.link);
  const entry = useEntry(link && !link.published ? namedEntry(link) : undefined).data;
  useEffect(() => {
    if (!link || !entry) return;
    const [title, date] = [entry.title, dayOf(entry.start)];
    if (title !== link.title || date !== link.date) void session.change({ link: { ...link, title, date } });
  }, [session, link, entry]);
}

export const linkTo = ({ title, start }: Pick<Entry, 'title' | 'start'>, name: EntryParams): DraftLink => ({
  ...name,
  title,
  date: dayOf(start),
});
