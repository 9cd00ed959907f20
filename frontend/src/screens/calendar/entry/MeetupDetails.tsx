import { useNavigation } from '@react-navigation/native';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { useWords } from '../../../contexts/words';
import { CalendarAccessBanner } from '../../../features/deviceCalendar/CalendarAccessBanner';
import { useSaveMeetupFile } from '../../../features/events/useSaveMeetupFile';
import { Guests } from './Guests';

interface Props {
  groupId: string;
  pollId: string;
  title: string;
}

export function MeetupDetails({ groupId, pollId, title }: Props): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const saveFile = useSaveMeetupFile();
  return (
    <>
      <CalendarAccessBanner />
      <Guests groupId={groupId} pollId={pollId} answer="yes" />
      <Guests groupId={groupId} pollId={pollId} answer="maybe" />
      <SettingsCard>
        <SettingsRow
          glyph={MessagesSquare}
          label={t('calendar.entry.votesAndChat')}
          onPress={() => navigation.navigate('Poll', { groupId, pollId })}
        />
        <SettingsRow
          glyph={CalendarArrowDown}
          label={t('calendar.entry.saveFile')}
          detail={t('calendar.entry.saveFileDetail')}
          trailing={null}
          onPress={() => void saveFile({ id: pollId, title })}
        />
      </SettingsCard>
    </>
  );
}
