import type { Group } from '@porchlight/common/contracts/groups';
import { useNavigation } from '@react-navigation/native';
import { ask, confirm } from '../../components/feedback';
import { whenOf } from '../../features/calendar/entryLabels';
import { useGroups } from '../../services/groups';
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

/** Gives the group to plan something with, if any. */
function showBirthday(
  { title: name, start, groupIds }: ShownEntry,
  myGroups: Group[] = [],
): Promise<string | undefined> {
  const groups = myGroups.filter(({ id }) => groupIds?.includes(id));
  return ask({
    title: i18n.t('sharing.birthday.of', { name }),
    message: dateFormats().longDay(start),
    choices: groups.map(({ id, name: group }) => ({
      answer: id,
      label:
        groups.length > 1 ? i18n.t('sharing.birthday.planWith', { group }) : i18n.t('sharing.birthday.plan'),
      variant: groups.length > 1 ? 'outlined' : 'filled',
    })),
    cancelLabel: i18n.t('general.close'),
  });
}

/** An event or a post opens its page, and a meetup or an open option its poll. */
export function useOpenEntry(onWrite: (entry: ShownEntry) => void): (entry: ShownEntry) => void {
  const navigation = useNavigation();
  const groups = useGroups().data;

  async function planBirthday(entry: ShownEntry): Promise<void> {
    const groupId = await showBirthday(entry, groups);
    if (groupId) navigation.navigate('PollEditor', { groupId, date: entry.start, birthdayOf: entry.id });
  }

  return (entry) => {
    const params = paramsOf(entry);
    if (entry.kind === 'birthday') void planBirthday(entry);
    else if (entry.kind === 'post' && entry.groupId)
      navigation.navigate('Post', { groupId: entry.groupId, postId: entry.id });
    else if (entry.groupId) navigation.navigate('Poll', { groupId: entry.groupId, pollId: entry.id });
    else if (params) navigation.navigate('Entry', params);
    else void showPhoneEntry(entry).then((writes) => writes && onWrite(entry));
  };
}
