import type { EntryDetail } from '@porchlight/common/contracts/calendar';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../../components/IconButton';
import { MenuSheet } from '../../../components/MenuSheet';
import { useWords } from '../../../contexts/words';
import { CopyToDaysSheet } from '../../../features/events/CopyToDaysSheet';
import { useDeleteEvent } from '../../../features/events/useDeleteEvent';

export function PersonalActions({ entry }: { entry: EntryDetail }): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const deletion = useDeleteEvent(entry, () => navigation.isFocused() && navigation.goBack());
  const [sheet, setSheet] = useState<'menu' | 'copy'>();
  const close = (): void => setSheet(undefined);
  const { id, occurrenceStart } = entry;

  return (
    <>
      <IconButton
        glyph={Pencil}
        size={22}
        label={t('general.edit')}
        onPress={() => navigation.navigate('EventEditor', { eventId: id, occurrenceStart })}
      />
      <IconButton glyph={EllipsisVertical} label={t('general.more')} onPress={() => setSheet('menu')} />
      <MenuSheet
        open={sheet === 'menu'}
        onClose={close}
        title={entry.title}
        items={[
          {
            glyph: Copy,
            label: t('calendar.entry.duplicate'),
            onPress: () => navigation.navigate('EventEditor', { copyOf: id, occurrenceStart }),
          },
          { glyph: CalendarPlus, label: t('calendar.entry.copyToDays'), onPress: () => setSheet('copy') },
          { glyph: Trash, label: t('general.delete'), danger: true, onPress: deletion.start },
        ]}
      />
      <CopyToDaysSheet entry={entry} open={sheet === 'copy'} onClose={close} />
    </>
  );
}
