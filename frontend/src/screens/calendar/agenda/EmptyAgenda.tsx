import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';

export function EmptyAgenda(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      glyph={CalendarDays}
      text={t('calendar.agenda.empty')}
      action={{ label: t('calendar.addHere'), onPress: () => navigation.navigate('EventEditor') }}
    />
  );
}
