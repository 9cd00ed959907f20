import type { Poll } from '@porchlight/common/contracts/polls';
import { confirmedOption } from '@porchlight/common/rules/polls';
import { useNavigation } from '@react-navigation/native';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { InlineError } from '../../../components/Banner';
import { confirm } from '../../../components/feedback';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { MenuSheet } from '../../../components/MenuSheet';
import { useSaveMeetupFile } from '../../../features/calendar/useSaveMeetupFile';
import { useDeletePollItem, usePollRights, useSharePoll } from '../../../features/meetups/pollActions';
import { useCancelPoll, useEndRepeat } from '../../../services/polls';
import { space } from '../../../theme/scales';
import { dayOf, useDates } from '../../../utils/dates';
import { dayInZone } from '../../../utils/days';
import { RepeatSheet } from './RepeatSheet';

export function MeetupHeader({ saved: poll }: { saved: Poll }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const navigation = useNavigation();
  const { id: pollId, groupId, title } = poll;
  const option = confirmedOption(poll);
  const day = dayOf(option?.day ?? option?.start ?? poll.createdAt);
  const isOn = poll.state === 'confirmed';
  const repeats = !!poll.repeat;
  const { maySettle } = usePollRights(groupId, poll);
  const mayChange = maySettle && isOn;
  const share = useSharePoll(poll);
  const saveFile = useSaveMeetupFile();
  const cancelling = useCancelPoll(pollId);
  const deleteItem = useDeletePollItem(poll);
  const ending = useEndRepeat(pollId);
  const [sheet, setSheet] = useState<'menu' | 'repeat'>();
  const closeSheet = (): void => setSheet(undefined);
  const cancelLabel = t(repeats ? 'meetup.repeat.skip' : 'meetups.cancel.meetup');
  const destructive = { cancelLabel: t('meetups.cancel.keep'), danger: true };

  async function cancel(): Promise<void> {
    const words = repeats
      ? { title: t('meetup.repeat.skipTitle', { day: dates.day(day) }), message: t('meetup.repeat.skipNote') }
      : { title: t('meetups.cancel.title', { title }), message: t('meetups.cancel.meetupNote') };
    if (await confirm({ ...words, ...destructive, action: cancelLabel })) cancelling.mutate();
  }

  async function endRepeat(): Promise<void> {
    const words = { title: t('meetup.repeat.endTitle'), message: t('meetup.repeat.endNote') };
    if (await confirm({ ...words, ...destructive, action: t('meetup.repeat.end') })) ending.mutate();
  }

  return (
    <>
      <Header onBack={navigation.goBack}>
        {isOn && <IconButton icon={Share2} size={22} label={t('meetups.share.action')} onPress={share} />}
        {mayChange && (
          <IconButton
            icon={Pencil}
            size={22}
            label={t('meetups.changeMeetup')}
            onPress={() => navigation.navigate('PollEditor', { groupId, pollId })}
          />
        )}
        <IconButton icon={EllipsisVertical} label={t('general.more')} onPress={() => setSheet('menu')} />
      </Header>
      <InlineError error={(isOn && cancelling.error) || (repeats && ending.error)} style={styles.error} />
      <RepeatSheet
        poll={poll}
        day={option?.day ?? dayInZone(option?.start ?? poll.createdAt, poll.zone)}
        open={sheet === 'repeat' && isOn}
        onClose={closeSheet}
      />
      <MenuSheet
        open={sheet === 'menu'}
        onClose={closeSheet}
        title={title}
        items={[
          mayChange && { label: t('events.repeat.title'), icon: Repeat, onPress: () => setSheet('repeat') },
          {
            label: t('meetups.planAgain'),
            icon: CalendarPlus,
            onPress: () => navigation.navigate('PollEditor', { groupId, againPollId: pollId }),
          },
          isOn && {
            label: t('calendar.entry.saveFile'),
            icon: CalendarArrowDown,
            onPress: () => saveFile(poll),
          },
          mayChange && { label: cancelLabel, icon: CalendarX, danger: true, onPress: cancel },
          maySettle &&
            repeats && { label: t('meetup.repeat.end'), icon: CalendarOff, danger: true, onPress: endRepeat },
          deleteItem,
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({ error: { marginHorizontal: space.gutter, marginBottom: space.sm } });
