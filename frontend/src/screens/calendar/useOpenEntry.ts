import { useNavigation } from '@react-navigation/native';
import { confirm } from '../../components/feedback';
import { whenOf } from '../../features/calendar/entryLabels';
import { dateFormats } from '../../utils/dates';
import { i18n } from '../../utils/i18n';
import { paramsOf, type ShownEntry } from '../../utils/shownEntry';
import { joinFacts } from '../../utils/text';

/** True when the user wants to write about it. */
function showPhoneEntry(entry: ShownEntry): Promise<boolean> {
  const origin = i18n.t('calendar.phone.readOnly', { calendar: entry.calendarName ?? '' });
  return confirm({
    title: entry.title,
    message: `${joinFacts(whenOf(entry, dateFormats()), entry.place)}\n\n${origin}`,
    action: i18n.t('calendar.write.action'),
    cancelLabel: i18n.t('general.close'),
  });
}

/** An event opens its page, and a meetup or an open option its poll. */
export function useOpenEntry(onWrite: (entry: ShownEntry) => void): (entry: ShownEntry) => void {
  const navigation = useNavigation();
  return (entry) => {
    const params = paramsOf(entry);
    if (entry.groupId) navigation.navigate('Poll', { groupId: entry.groupId, pollId: entry.id });
    else if (params) navigation.navigate('Entry', params);
    else void showPhoneEntry(entry).then((writes) => writes && onWrite(entry));
  };
}
