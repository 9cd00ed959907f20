import type { Answer, Poll, PollOption } from '@porchlight/common/contracts/polls';
import { clashesOf } from '@porchlight/common/rules/clash';
import { confirmedOption, leadingOptions, takesVotes } from '@porchlight/common/rules/polls';
import { useNavigation } from '@react-navigation/native';
import { useIsFetching } from '@tanstack/react-query';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Lock from 'lucide-react-native/icons/lock';
import Zap from 'lucide-react-native/icons/zap';
import { Fragment, useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Footer } from '../../../components/Screen';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { CalendarAccessBanner } from '../../../features/calendar/CalendarAccessBanner';
import { daysOfOption, useMySchedule } from '../../../features/meetups/useMySchedule';
import { useGroup } from '../../../services/groups';
import { space } from '../../../theme/scales';
import { toGroup } from '../../../utils/routes';
import { useNow } from '../../../utils/serverClock';
import { useSend, useWithMyVotes } from '../pendingWrites';
import { stageOf, titlesOf, type Stage } from '../pollStatus';
import { DayStrip } from './DayStrip';
import { OptionCard } from './OptionCard';
import { useFollowUps } from './PollHeader';
import { Voters } from './Voters';

/** What comes after a meetup: its photos and its post or, if it was called off, another try. */
function PollOutcome({ poll }: { poll: Poll }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { writePost, planAgain } = useFollowUps(poll);
  if (poll.state === 'cancelled') return <Button variant="quiet" {...planAgain} />;
  return (
    <SettingsCard>
      <SettingsRow
        icon={Zap}
        label={t('flash.add')}
        onPress={() => navigation.navigate(...toGroup(poll.groupId, 'flash'))}
      />
      <SettingsRow {...writePost} />
    </SettingsCard>
  );
}

interface KeptInView {
  scroller: Pick<ScrollViewProps, 'onScroll'> & { ref: RefObject<ScrollView | null> };
  item: RefObject<View | null>;
}

/** When another item is chosen, scrolls just far enough to show its foot. */
function useKeptInView(chosenId: string): KeptInView {
  const ref = useRef<ScrollView>(null);
  const item = useRef<View>(null);
  const scrolled = useRef(0);
  useEffect(() => {
    if (!chosenId) return;
    ref.current?.getNativeScrollRef()?.measureInWindow((_left, top, _width, room) =>
      item.current?.measureInWindow((_x, y, _itemWidth, height) => {
        const distance = y - top + Math.min(0, height - room);
        if (distance > 0) ref.current?.scrollTo({ y: scrolled.current + distance });
      }),
    );
  }, [chosenId]);
  return {
    scroller: { ref, onScroll: ({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y) },
    item,
  };
}

/** Says why voting has stopped, or what keeps a confirmed meetup off the device's calendar. */
function PollNotice({ poll, stage }: { poll: Poll; stage: Stage }): ReactNode {
  const { t } = useTranslation();
  const isOwner = useGroup(poll.groupId).data?.role === 'owner';
  if (stage === 'confirmed') return <CalendarAccessBanner meetup={poll} style={styles.notice} />;
  if (stage === 'cancelled')
    return <Banner icon={CalendarX} text={t('meetups.notice.cancelled')} style={styles.notice} />;
  return (
    stage === 'closed' && (
      <Banner
        icon={Lock}
        text={t(isOwner ? 'meetups.notice.closedOwner' : 'meetups.notice.closed')}
        style={styles.notice}
      />
    )
  );
}

interface Props {
  saved: Poll;
  /** Roomy pins my day under the options; tight scrolls it with them; the last two make way for the chat. */
  fit: 'roomy' | 'tight' | 'oneOption' | 'none';
}

/** The options, and my day around the focused one. */
export function OptionsPane({ saved, fit }: Props): ReactNode {
  const now = useNow();
  const { poll, pendingOptionIds } = useWithMyVotes(saved);
  const send = useSend(poll);
  const schedule = useMySchedule(poll.options);
  const isChecking =
    useIsFetching({ queryKey: ['calendar'], predicate: ({ state }) => state.data === undefined }) > 0;

  const stage = stageOf(poll, now);
  const chosen = confirmedOption(poll);
  // The options that lost make room for the chat. "Who said what" still lists them.
  const options = chosen ? [chosen] : poll.options;
  const leaders = poll.state === 'open' ? leadingOptions(options, now) : [];

  const [focusedId, focusOn] = useState('');
  const focused = options.find(({ id }) => id === focusedId) ?? options[0];
  const { scroller, item } = useKeptInView(focusedId);
  const isTight = fit === 'tight';
  const vote = (optionId: string, answer: Answer): void => {
    // Where my day scrolls with the options, moving it would pull the buttons from under the thumb.
    if (!isTight) focusOn(optionId);
    send({ kind: 'vote', optionId, answer });
  };
  if (!focused) return null;

  const isConfirmed = (option: PollOption): boolean => option === chosen && poll.state === 'confirmed';
  function cardOf(option: PollOption): ReactNode {
    const mayHappen = stage !== 'past' && (poll.state === 'open' || isConfirmed(option));
    const lead = leaders.length > 1 ? 'tied' : 'best';
    return (
      <OptionCard
        option={option}
        standing={isConfirmed(option) ? 'confirmed' : leaders.includes(option) ? lead : undefined}
        clashes={mayHappen ? titlesOf(clashesOf(option, schedule.entries, poll.id)) : ''}
        isUnchecked={
          mayHappen && !isChecking && !daysOfOption(option).every((day) => schedule.knownDays.has(day))
        }
        isFocused={option === focused}
        isPending={pendingOptionIds.includes(option.id)}
        onFocus={focusOn}
        onVote={takesVotes(poll, now) ? vote : undefined}
      />
    );
  }

  const myDay =
    stage === 'cancelled' || (stage === 'past' && isConfirmed(focused)) ? (
      <PollOutcome poll={poll} />
    ) : (
      <DayStrip
        pollId={poll.id}
        start={focused.start}
        durationMin={focused.durationMin}
        isConfirmed={isConfirmed(focused)}
        schedule={schedule}
        isChecking={isChecking}
      />
    );
  return (
    <>
      <ScrollView
        key={poll.state}
        {...scroller}
        keyboardShouldPersistTaps="handled"
        style={[styles.options, (fit === 'oneOption' || fit === 'none') && styles.away]}
        contentContainerStyle={styles.part}
      >
        <PollNotice poll={poll} stage={stage} />
        <Voters poll={poll} isVoting={stage === 'voting'} />
        {options.map((option) => (
          <Fragment key={option.id}>
            <View ref={option === focused ? item : undefined} collapsable={false}>
              {cardOf(option)}
            </View>
            {isTight && option === focused && myDay}
          </Fragment>
        ))}
      </ScrollView>
      {fit === 'roomy' && <Footer style={styles.myDay}>{myDay}</Footer>}
      {fit === 'oneOption' && <View style={[styles.part, styles.pinned]}>{cardOf(focused)}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexGrow: 0, flexShrink: 1 },
  away: { display: 'none' },
  part: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: 10 },
  myDay: { paddingVertical: 10 },
  pinned: { paddingTop: space.sm },
  notice: { marginTop: space.sm, marginBottom: -space.sm },
});
