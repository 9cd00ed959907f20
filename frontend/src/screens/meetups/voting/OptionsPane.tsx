import { pollLimits, type Answer, type Poll, type PollOption } from '@porchlight/common/contracts/polls';
import { clashesOf } from '@porchlight/common/rules/clash';
import { comingOptions, leadingOptions, takesVotes } from '@porchlight/common/rules/polls';
import { useNavigation } from '@react-navigation/native';
import { useIsFetching } from '@tanstack/react-query';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Repeat from 'lucide-react-native/icons/repeat';
import {
  Fragment,
  useEffect,
  useRef,
  useState,
  type ComponentProps,
  type ReactNode,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { Button } from '../../../components/Button';
import { Footer } from '../../../components/Screen';
import { useSession } from '../../../contexts/session';
import { isChecked, useMySchedule } from '../../../features/meetups/useMySchedule';
import { space } from '../../../theme/scales';
import { useNow } from '../../../utils/serverClock';
import { useSend, useWithMyVotes } from '../pendingWrites';
import { stageOf, titlesOf } from '../pollStatus';
import { DayStrip } from './DayStrip';
import { OptionCard } from './OptionCard';
import { PollNote, StageNotice } from './PollNotices';
import { QuickAnswers } from './QuickAnswers';
import { Voters } from './Voters';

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

interface Props {
  saved: Poll;
  /** Roomy pins my day under the options; tight scrolls it with them; the last two make way for the chat. */
  fit: 'roomy' | 'tight' | 'oneOption' | 'none';
}

/** The options, and my day around the focused one. */
export function OptionsPane({ saved, fit }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  const now = useNow();
  const { poll, pendingOptionIds } = useWithMyVotes(saved);
  const send = useSend(poll);
  const schedule = useMySchedule(poll.options);
  const isChecking =
    useIsFetching({ queryKey: ['calendar'], predicate: ({ state }) => state.data === undefined }) > 0;

  const stage = stageOf(poll, now);
  const { id: pollId, groupId, options } = poll;
  const coming = comingOptions(options, now);
  const leaders = poll.state === 'open' ? leadingOptions(options, now) : [];

  const [focusedId, focusOn] = useState('');
  const focused = options.find(({ id }) => id === focusedId) ?? coming[0] ?? options[0];
  const { scroller, item } = useKeptInView(focusedId);
  const isTight = fit === 'tight';
  const vote = (optionId: string, answer: Answer): void => {
    // Where my day scrolls with the options, moving it would pull the buttons from under the thumb.
    if (!isTight) focusOn(optionId);
    send({ kind: 'vote', optionId, answer });
  };
  if (!focused) return null;

  function standingOf(option: PollOption): ComponentProps<typeof OptionCard>['standing'] {
    if (poll.state !== 'open') return undefined;
    if (!coming.includes(option)) return 'past';
    if (leaders.includes(option)) return leaders.length > 1 ? 'tied' : 'best';
    return stage === 'voting' && option.askedAt && !option.answers[userId] ? 'newDate' : undefined;
  }
  function cardOf(option: PollOption): ReactNode {
    const mayHappen = poll.state === 'open' && coming.includes(option);
    return (
      <OptionCard
        option={option}
        standing={standingOf(option)}
        clashes={mayHappen ? titlesOf(clashesOf(option, schedule.entries, poll.id)) : ''}
        isUnchecked={mayHappen && !isChecking && !isChecked(option, schedule)}
        isFocused={option === focused}
        isPending={pendingOptionIds.includes(option.id)}
        onFocus={focusOn}
        onVote={stage === 'voting' && mayHappen ? vote : undefined}
      />
    );
  }

  const myDay =
    stage === 'cancelled' || stage === 'past' ? (
      <Button
        variant="quiet"
        icon={Repeat}
        label={t('meetups.planAgain')}
        onPress={() => navigation.navigate('PollEditor', { groupId, againPollId: pollId })}
      />
    ) : (
      <DayStrip pollId={pollId} option={focused} schedule={schedule} isChecking={isChecking} />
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
        <StageNotice poll={poll} stage={stage} />
        {!!poll.note && <PollNote note={poll.note} />}
        <Voters poll={poll} stage={stage} />
        {stage === 'voting' && <QuickAnswers poll={poll} options={coming} schedule={schedule} />}
        {options.map((option) => (
          <Fragment key={option.id}>
            <View ref={option === focused ? item : undefined} collapsable={false}>
              {cardOf(option)}
            </View>
            {isTight && option === focused && myDay}
          </Fragment>
        ))}
        {takesVotes(poll, now) && options.length < pollLimits.options && (
          <Button
            compact
            variant="plain"
            icon={CalendarPlus}
            label={t('meetups.suggestDate')}
            onPress={() => navigation.navigate('PollEditor', { groupId, pollId })}
          />
        )}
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
});
