import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Layer } from '../../components/Layer';
import { Screen } from '../../components/Screen';
import { useMonthsKeptAround } from '../../services/calendar';
import { useCalendarChoice } from '../../services/calendarChoices';
import { monthOf, useToday } from '../../utils/days';
import { AgendaView } from './agenda/AgendaView';
import { CalendarHeader } from './CalendarHeader';
import { CalendarToolbar } from './CalendarToolbar';
import { DayView } from './day/DayView';
import { GroupPickerSheet } from './GroupPickerSheet';
import { MonthView } from './month/MonthView';
import { useChosenDay } from './useChosenDay';
import { useWritePost } from './useWritePost';

/** A change of months draws this a second time, which the screen is spared. */
function MonthsKeptAround({ month }: { month: string }): ReactNode {
  useMonthsKeptAround(useDeferredValue(month));
  return null;
}

export function CalendarScreen(): ReactNode {
  const today = useToday();
  const [view] = useCalendarChoice('view');
  const { day, jumps, goToDay, goToToday, goToMonth, stepDays, stepMonths, followMonth } =
    useChosenDay(today);
  const [write, groupQuestion] = useWritePost();
  const drawn = useDeferredValue<typeof view | null>(view, null);
  // The month takes longest to draw, so it waits as it was beneath the other views.
  const [monthDay, setMonthDay] = useState<string>();
  if (drawn === 'month' && monthDay !== day) setMonthDay(day);
  const isAway = view === 'month' ? monthOf(day) !== monthOf(today) : day !== today;

  return (
    <Screen>
      <CalendarHeader day={day} names={view === 'day' ? 'day' : 'month'} onJump={goToMonth} />
      <CalendarToolbar
        onStep={view === 'day' ? stepDays : stepMonths}
        onToday={isAway ? goToToday : undefined}
      />
      <View style={styles.view}>
        {monthDay && (
          <Layer shown={drawn === 'month'}>
            <MonthView
              day={monthDay}
              shown={drawn === 'month'}
              onChoose={goToDay}
              onStep={stepMonths}
              onWrite={write}
            />
          </Layer>
        )}
        {drawn === 'day' && <DayView day={day} onChoose={goToDay} onStep={stepDays} onWrite={write} />}
        {drawn === 'agenda' && (
          <AgendaView key={jumps} startDay={day} onJump={goToDay} onReach={followMonth} onWrite={write} />
        )}
      </View>
      <MonthsKeptAround month={monthOf(day)} />
      <GroupPickerSheet {...groupQuestion} />
    </Screen>
  );
}

const styles = StyleSheet.create({ view: { flex: 1, overflow: 'hidden' } });
