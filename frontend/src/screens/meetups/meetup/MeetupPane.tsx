import type { Poll, PollOption } from '@porchlight/common/contracts/polls';
import { clashesOf } from '@porchlight/common/rules/clash';
import { isPast } from '@porchlight/common/rules/polls';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Vote from 'lucide-react-native/icons/vote';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../contexts/device';
import { useSession } from '../../../contexts/session';
import { CalendarAccessBanner } from '../../../features/calendar/CalendarAccessBanner';
import { describeInterval } from '../../../features/calendar/eventLabels';
import { useSaveMeetupFile } from '../../../features/calendar/useSaveMeetupFile';
import { describeOption } from '../../../features/meetups/optionLabels';
import { useMySchedule } from '../../../features/meetups/useMySchedule';
import { useMembers } from '../../../services/groups';
import { space } from '../../../theme/scales';
import { useDates } from '../../../utils/dates';
import { toGroup } from '../../../utils/routes';
import { useNow } from '../../../utils/serverClock';
import { useSend, useWithMyAttendance } from '../pendingWrites';
import { stageOf, titlesOf } from '../pollStatus';
import { VoteGrid } from '../voting/VoteGrid';
import { AttendanceButtons, Attendees } from './Attendance';
import { DetailRow } from './DetailRow';
import { MeetupCover } from './MeetupCover';
import { MeetupPosts } from './MeetupPosts';
import { MeetupReminders } from './MeetupReminders';

function ClashNotice({ pollId, option }: { pollId: string; option: PollOption }): ReactNode {
  const { t } = useTranslation();
  const titles = titlesOf(clashesOf(option, useMySchedule([option]).entries, pollId));
  return !!titles && <Banner icon={TriangleAlert} text={t('meetups.overlaps', { titles })} />;
}

/** Nothing for a date that was set without a vote. */
function HowWeVoted({ poll }: { poll: Poll }): ReactNode {
  const { t } = useTranslation();
  const members = useMembers(poll.groupId).data ?? [];
  const [open, setOpen] = useState(false);
  const options = poll.options.filter(({ answers }) => Object.keys(answers).length > 0);
  if (options.length === 0) return null;
  return (
    <>
      <DetailRow icon={Vote} text={t('meetup.howWeVoted')} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title={t('meetup.howWeVoted')}>
        <VoteGrid poll={{ ...poll, options }} members={members} />
      </Sheet>
    </>
  );
}

interface Props {
  saved: Poll;
  /** The confirmed one. */
  option: PollOption;
  /** It makes way for the raised chat. */
  isFolded: boolean;
  /** There is room for its title and time even then. */
  keepsTitle: boolean;
}

export function MeetupPane({ saved, option, isFolded, keepsTitle }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const now = useNow();
  const { calendar } = useDevice();
  const saveFile = useSaveMeetupFile();
  const send = useSend(saved);
  const { poll, isPending } = useWithMyAttendance(saved);
  const { id, groupId, note, repeat } = poll;
  const mine = poll.attendance[useSession().userId];
  const stage = stageOf(poll, now);
  return (
    <>
      {isFolded && keepsTitle && (
        <View style={styles.folded}>
          <Text role="heading" aria-level={1} variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {poll.title}
          </Text>
          <Text variant="meta" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {describeOption(option, dates, t)}
          </Text>
        </View>
      )}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.pane, isFolded && styles.away]}
        contentContainerStyle={styles.content}
      >
        <MeetupCover poll={poll} option={option} stage={stage} now={now} />
        {stage === 'confirmed' && (
          <>
            <AttendanceButtons
              mine={mine}
              isPending={isPending}
              onAnswer={(answer) => send({ kind: 'attendance', answer, seen: option })}
            />
            {mine !== 'no' && <ClashNotice pollId={id} option={option} />}
            <CalendarAccessBanner />
          </>
        )}
        {stage === 'cancelled' && (
          <>
            <Banner icon={CalendarX} text={t('meetups.notice.cancelled')} />
            <Button
              variant="quiet"
              icon={CalendarPlus}
              label={t('meetups.planAgain')}
              onPress={() => navigation.navigate('PollEditor', { groupId, againPollId: id })}
            />
          </>
        )}
        <View style={styles.rows}>
          {stage !== 'cancelled' && (
            <Attendees poll={poll} isOver={stage === 'past'} mayRemind={!isPast(option, now)} />
          )}
          {!!note && <DetailRow icon={NotebookText} text={note} />}
          {stage === 'confirmed' && !!mine && mine !== 'no' && !isPast(option, now) && (
            <MeetupReminders poll={saved} isAllDay={!!option.day} />
          )}
          {repeat && <DetailRow icon={Repeat} text={describeInterval(repeat, t)} />}
          {stage === 'confirmed' && !calendar && (
            <DetailRow
              icon={CalendarPlus}
              text={t('calendar.access.addByFile')}
              onPress={() => void saveFile(poll)}
            />
          )}
          <HowWeVoted poll={poll} />
          {stage === 'past' && (
            <DetailRow
              icon={Zap}
              text={t('flash.add')}
              onPress={() => navigation.navigate(...toGroup(groupId, 'flash'))}
            />
          )}
          {stage !== 'cancelled' && <MeetupPosts poll={poll} option={option} />}
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  pane: { flexGrow: 0, flexShrink: 1 },
  away: { display: 'none' },
  content: { gap: 12, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  rows: { marginTop: -space.xs },
  folded: { paddingHorizontal: space.gutter, paddingBottom: 10 },
});
