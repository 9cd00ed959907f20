import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { ask } from '../../components/feedback';
import { joinFacts, whenOf } from '../../features/calendarEntries/entryWords';
import { translator } from '../../utils/language';
import { paramsOf, type ShownEntry } from '../../utils/shownEntry';

function showPhoneEntry(entry: ShownEntry): void {
  const origin = translator.t('calendar.phone.readOnly', { calendar: entry.calendarName ?? '' });
  void ask({
    title: entry.title,
    message: `${joinFacts(whenOf(entry), entry.place)}\n\n${origin}`,
    choices: [],
    cancelLabel: translator.t('general.close'),
  });
}

/** An entry opens its page, and an open option its vote. */
export function useOpenEntry(): (entry: ShownEntry) => void {
  const navigation = useNavigation();
  return useCallback(
    (entry) => {
      const params = paramsOf(entry);
      if (params) navigation.navigate('Entry', params);
      else if (entry.groupId) navigation.navigate('Poll', { groupId: entry.groupId, pollId: entry.id });
      else showPhoneEntry(entry);
    },
    [navigation],
  );
}
