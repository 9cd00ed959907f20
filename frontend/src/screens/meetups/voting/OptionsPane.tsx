import type { Answer, Poll, PollOption } from '@porchlight/common/contracts/polls';
import { clashesOf } from '@porchlight/common/rules/clash';
import { confirmedOption, leadingOptions, takesVotes } from '@porchlight/common/rules/polls';
import { useIsFetching } from '@tanstack/react-query';
import { Fragment, memo, useCallback, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Footer } from '../../../components/Footer';
import { daysOfOption, useMySchedule } from '../../../features/meetups/useMySchedule';
import { space } from '../../../theme/scales';
import { useNow } from '../../../utils/serverClock';
import { stageOf, titlesOf } from '../pollStatus';
import { useSend } from '../useSend';
import { useWithMyVotes } from '../useWithMyVotes';
import { Afterwards } from './Afterwards';
import { DayStrip } from './DayStrip';
import { OptionCard } from './OptionCard';
import { PollNotice } from './PollNotice';
import { useKeptInView } from './useKeptInView';
import { Voters } from './Voters';

interface Props {
  saved: Poll;
  /** Roomy pins my day under the options; tight scrolls it with them; the last two make way for the chat. */
  fit: 'roomy' | 'tight' | 'oneOption' | 'none';
}

/** The options, and my day around the focused one. */
export const OptionsPane = memo(function OptionsPane({ saved, fit }: Props): ReactNode {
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
  const leaders = poll.state === 'open' ? leadingOptions(options) : [];

  const [focusedId, focusOn] = useState('');
  const focused = options.find(({ id }) => id === focusedId) ?? options[0];
  const { scroller, item } = useKeptInView(focusedId);
  const isTight = fit === 'tight';
  const vote = useCallback(
    (optionId: string, answer: Answer) => {
      // Where my day scrolls with the options, moving it would pull the buttons from under the thumb.
      if (!isTight) focusOn(optionId);
      send({ kind: 'vote', optionId, answer });
    },
    [isTight, send],
  );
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
      <Afterwards poll={poll} start={focused.start} />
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
});

const styles = StyleSheet.create({
  options: { flexGrow: 0, flexShrink: 1 },
  away: { display: 'none' },
  part: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: 10 },
  myDay: { paddingVertical: 10 },
  pinned: { paddingTop: space.sm },
});
