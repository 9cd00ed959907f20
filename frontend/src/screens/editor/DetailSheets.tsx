import type { Entry } from '@porchlight/common/contracts/calendar';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Unlink from 'lucide-react-native/icons/unlink';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DateTimeField } from '../../components/DateTimeField';
import { MenuSheet } from '../../components/MenuSheet';
import { Sheet } from '../../components/Sheet';
import { EntryPickerSheet } from '../../features/calendar/EntryPickerSheet';
import { useEntry } from '../../services/calendar';
import { titleFromEntry, type DraftLink } from '../../services/stores/drafts';
import { dayOf, useDates } from '../../utils/dates';
import { namedEntry, type EntryParams } from '../../utils/routes';
import { useDraftSession, useEditing, usePageEvents, useSyncedCommand } from './sessionContext';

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

/** Words the chips below the title, and opens what they stand for: the post's date and its calendar entry. */
export function DetailSheets(): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const session = useDraftSession();
  const date = useEditing((state) => state.draft.date);
  const link = useEditing((state) => state.draft.link);
  const [open, setOpen] = useState<'date' | 'linked' | 'entry'>();
  const close = (): void => setOpen(undefined);

  const mainTitle = useEditing(({ draft }) => draft.partOf && draft.title);
  useSyncedCommand({
    type: 'setPartHeading',
    heading: mainTitle && t('blog.part.yours', { title: mainTitle }),
  });

  useFreshLink();
  const entry = link && `${link.title} · ${dates.day(link.date)}`;
  useSyncedCommand({
    type: 'setDetails',
    details: {
      date: { text: dates.date(date), label: t('editor.date.change', { date: dates.date(date) }) },
      entry: {
        text: entry ?? t('editor.entry.add'),
        label: entry ? t('editor.entry.linked', { entry }) : t('editor.entry.add'),
        linked: !!link,
      },
    },
  });

  usePageEvents((event) => {
    if (event.type !== 'detailPressed') return;
    session.send({ type: 'blur' });
    setOpen(event.detail === 'entry' && link ? 'linked' : event.detail);
  });

  function choose(chosen: DraftLink): void {
    void session.change({ link: chosen, date: chosen.date });
    session.send({ type: 'suggestTitle', title: titleFromEntry(chosen) });
    close();
  }

  return (
    <>
      <Sheet open={open === 'date'} onClose={close} title={t('editor.date.title')}>
        <DateTimeField
          mode="date"
          label={t('editor.date.field')}
          value={date}
          onChange={(day) => void session.change({ date: day })}
        />
        <Button label={t('general.done')} onPress={close} />
      </Sheet>
      <MenuSheet
        open={open === 'linked'}
        onClose={close}
        title={link?.title ?? ''}
        items={[
          { icon: CalendarDays, label: t('editor.entry.change'), onPress: () => setOpen('entry') },
          {
            icon: Unlink,
            label: t('editor.entry.remove'),
            onPress: () => void session.change({ link: null }),
          },
        ]}
      />
      <EntryPickerSheet
        groupId={session.draft.groupId}
        open={open === 'entry'}
        onClose={close}
        onChoose={(chosen, name) => choose(linkTo(chosen, name))}
      />
    </>
  );
}
