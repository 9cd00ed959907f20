import { day as dayField } from '@porchlight/common/contracts/fields';
import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { useDevice } from '../../contexts/device';
import { useMonthsKeptAround } from '../../services/calendar';
import { useCalendarChoice } from '../../services/stores/calendarChoices';
import { addDays, addMonths, canShow, firstDayOf, monthOf, useToday, weekOf } from '../../utils/days';
import type { TabRoutes } from '../../utils/routes';
import { AgendaView } from './agenda/AgendaView';
import { CalendarHeader } from './CalendarHeader';
import { CalendarToolbar } from './CalendarToolbar';
import { GroupPickerSheet, useWritePost } from './GroupPickerSheet';
import { MonthView } from './month/MonthView';
import { NewEntrySheet, useNewEntry } from './NewEntrySheet';
import { TimelineView } from './timeline/TimelineView';

/** Browsers limit how often the address may change, so it waits for a pause. */
const ADDRESS_DELAY = 400;

interface Moves {
  goToDay(day: string): void;
  goToToday(): void;
  goToMonth(month: string): void;
  stepDays(by: number): void;
  stepMonths(by: number): void;
  /** Notes the month that the agenda has scrolled to, which is no jump. */
  followMonth(month: string): void;
}

interface ChosenDay extends Moves {
  day: string;
  /** Counts the moves that the user asked for. */
  jumps: number;
}

/** The day that all views share. It is today until the user, or a link, names another. */
function useChosenDay(today: string): ChosenDay {
  const { params } = useRoute<RouteProp<TabRoutes, 'Calendar'>>();
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Calendar'>>();
  const [chosen, setChosen] = useState<{ day?: string; jumps: number }>({ jumps: 0 });
  const [followedLink, setFollowedLink] = useState<typeof params>();

  const dayIn = (month: string): string => (month === monthOf(today) ? today : firstDayOf(month));
  const move = (to: (day: string) => string, jump = 1): void =>
    setChosen((before) => {
      const day = to(before.day ?? today);
      if (!canShow(day) || (!jump && day === (before.day ?? today))) return before;
      return { day: day === today ? undefined : day, jumps: before.jumps + jump };
    });
  const moves: Moves = {
    goToDay: (day) => move(() => day),
    goToToday: () => move(() => today),
    goToMonth: (month) => move(() => dayIn(month)),
    stepDays: (by) => move((day) => addDays(day, by)),
    stepMonths: (by) => move((day) => dayIn(addMonths(monthOf(day), by))),
    followMonth: (month) => move((day) => (monthOf(day) === month ? day : dayIn(month)), 0),
  };

  // The address names the day, so that a reload keeps it.
  useEffect(() => {
    if (chosen.day === params?.date) return;
    const timer = setTimeout(() => navigation.setParams({ date: chosen.day }), ADDRESS_DELAY);
    return () => clearTimeout(timer);
  }, [navigation, chosen.day, params?.date]);

  if (params !== followedLink) {
    setFollowedLink(params);
    const linked = dayField.safeParse(params?.date).data;
    if (linked && linked !== chosen.day) moves.goToDay(linked);
  }
  return { ...moves, day: chosen.day ?? today, jumps: chosen.jumps };
}

export function CalendarScreen(): ReactNode {
  const today = useToday();
  const [view] = useCalendarChoice('view');
  const { day, jumps, goToDay, goToToday, goToMonth, stepDays, stepMonths, followMonth } =
    useChosenDay(today);
  const [write, groupQuestion] = useWritePost();
  const [startEntry, newEntry] = useNewEntry();
  useMonthsKeptAround(monthOf(day));
  const period = view === 'agenda' ? 'month' : view;
  const steps = { day: stepDays, week: (by: number) => stepDays(7 * by), month: stepMonths };
  const showsToday = {
    month: monthOf(day) === monthOf(today),
    week: weekOf(day, useDevice().firstWeekday()).includes(today),
    day: day === today,
    agenda: day === today,
  };

  return (
    <Screen wide>
      <CalendarHeader
        day={day}
        names={view === 'day' ? 'day' : 'month'}
        onJump={goToMonth}
        onAdd={() => startEntry({ date: day })}
      />
      <CalendarToolbar
        day={day}
        period={period}
        onStep={steps[period]}
        onToday={showsToday[view] ? undefined : goToToday}
      />
      <View style={styles.view}>
        {view === 'month' && <MonthView day={day} onChoose={goToDay} onStep={stepMonths} onWrite={write} />}
        {(view === 'day' || view === 'week') && (
          <TimelineView
            key={view}
            period={view}
            day={day}
            onChoose={goToDay}
            onStep={stepDays}
            onCreate={startEntry}
            onWrite={write}
          />
        )}
        {view === 'agenda' && (
          <AgendaView key={jumps} startDay={day} onJump={goToDay} onReach={followMonth} onWrite={write} />
        )}
      </View>
      <NewEntrySheet {...newEntry} />
      <GroupPickerSheet {...groupQuestion} />
    </Screen>
  );
}

const styles = StyleSheet.create({ view: { flex: 1, overflow: 'hidden' } });
