import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { confirm } from '../../components/feedback';
import { whenOf } from '../../features/calendarEntries/entryWords';
import { translator } from '../../utils/language';
import { paramsOf, type ShownEntry } from '../../utils/shownEntry';
import { joinFacts } from '../../utils/words';

/** True when the user wants to write about it. */
function showPhoneEntry(entry: ShownEntry): Promise<boolean> {
  const origin = translator.t('calendar.phone.readOnly', { calendar: entry.calendarName ?? '' });
  return confirm({
    title: entry.title,
    message: `${joinFacts(whenOf(entry), entry.place)}\n\n${origin}`,
    action: translator.t('calendar.write.action'),
    cancelLabel: translator.t('general.close'),
  });
}

/** An entry opens its page, and an open option its vote. */
export function useOpenEntry(onWrite: (entry: ShownEntry) => void): (entry: ShownEntry) => void {
  const navigation = useNavigation();
  return useCallback(
    (entry) => {
      const params = paramsOf(entry);
      if (params) navigation.navigate('Entry', params);
      else if (entry.groupId) navigation.navigate('Poll', { groupId: entry.groupId, pollId: entry.id });
      else void showPhoneEntry(entry).then((writes) => writes && onWrite(entry));
    },
    [navigation, onWrite],
  );
}
