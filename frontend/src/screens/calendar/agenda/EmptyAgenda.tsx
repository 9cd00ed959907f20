import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { useWords } from '../../../contexts/words';

export function EmptyAgenda(): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <EmptyState
      glyph={CalendarDays}
      text={t('calendar.agenda.empty')}
      action={{ label: t('calendar.addHere'), onPress: () => navigation.navigate('EventEditor') }}
    />
  );
}
