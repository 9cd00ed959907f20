import { frequencies, repeatLimits, type Frequency, type Repeat } from '@porchlight/common/contracts/repeat';
import { monthlyByOf, monthlyChoices, weekdaysOf } from '@porchlight/common/rules/repeatDays';
import dayjs from 'dayjs';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { DateTimeField } from '../../../components/DateTimeField';
import { Row } from '../../../components/Row';
import { Segmented } from '../../../components/Segmented';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useDevice } from '../../../contexts/device';
import { themedStyles } from '../../../contexts/palette';
import { describeDayOfMonth, describeInterval } from '../../../features/calendar/eventLabels';
import { radius, TOUCH_SIZE } from '../../../theme/scales';
import { dayOf, useDates } from '../../../utils/dates';
import { addDays, numberOf } from '../../../utils/days';
import { capitalised } from '../../../utils/text';
import { Stepper } from '../../../components/Stepper';

const A_SUNDAY = '2024-01-07';

interface WeekdayTogglesProps {
  chosen: number[];
  onChange(weekdays: number[]): void;
}

/** At least one day stays chosen. */
function WeekdayToggles({ chosen, onChange }: WeekdayTogglesProps): ReactNode {
  const styles = useStyles();
  const dates = useDates();
  const firstWeekday = useDevice().firstWeekday();
  return (
    <Row gap={0} style={styles.week}>
      {Array.from({ length: 7 }, (_, column) => {
        const weekday = (firstWeekday + column) % 7;
        const sample = addDays(A_SUNDAY, weekday);
        const on = chosen.includes(weekday);
        const next = on ? chosen.filter((other) => other !== weekday) : [...chosen, weekday];
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={on}
            label={dates.weekday(sample)}
            onPress={() => next.length > 0 && onChange(next)}
            style={styles.target}
          >
            <View style={[styles.disc, on && styles.on]}>
              <Text variant="label" tone={on ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.4}>
                {dates.weekdayLetter(sample)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const endings = ['never', 'until', 'count'] as const;
const usualMonths = { daily: 1, weekly: 3, monthly: 12, yearly: 60 };
const USUAL_COUNT = 10;

interface RepeatEndingProps {
  repeat: Repeat;
  day: string;
  onChange(repeat: Repeat): void;
}

function RepeatEnding({ repeat, day, onChange }: RepeatEndingProps): ReactNode {
  const { t } = useTranslation();
  const { until, count, ...endless } = repeat;
  const usual = {
    never: {},
    until: { until: until ?? dayOf(dayjs(day).add(usualMonths[repeat.frequency], 'month')) },
    count: { count: count ?? USUAL_COUNT },
  };
  return (
    <>
      <Text variant="caption">{t('events.repeat.ends')}</Text>
      <Segmented
        as="radio"
        label={t('events.repeat.ends')}
        options={endings.map((value) => ({ value, label: t(`events.repeat.ending.${value}`) }))}
        value={until ? 'until' : count ? 'count' : 'never'}
        onChange={(ending) => onChange({ ...endless, ...usual[ending] })}
      />
      {until !== undefined && (
        <DateTimeField
          mode="date"
          label={t('events.repeat.lastDay')}
          value={until}
          error={until < day ? t('errors.repeatEndsEarly') : undefined}
          onChange={(next) => onChange({ ...endless, until: next })}
        />
      )}
      {count !== undefined && (
        <Stepper
          label={t('events.repeat.countLabel')}
          words={t('events.repeat.times', { count })}
          value={count}
          most={repeatLimits.count}
          onChange={(next) => onChange({ ...endless, count: next })}
        />
      )}
    </>
  );
}

interface Props {
  open: boolean;
  onClose(): void;
  repeat: Repeat | null;
  /** The event has a rule that cannot be shown here. Any choice replaces it. */
  isImported: boolean;
  /** The day that the rule starts from. */
  day: string;
  words: string;
  onChange(repeat: Repeat | null): void;
}

const SHORTEST_MONTH = 28;

export function RepeatSheet({ repeat, isImported, day, words, onChange, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const weekStart = useDevice().firstWeekday();

  function choose(frequency: Frequency): void {
    if (frequency !== repeat?.frequency)
      onChange({ frequency, weekStart, until: repeat?.until, count: repeat?.count });
  }

  function gapsOfDate({ frequency }: Repeat): string | undefined {
    if (frequency === 'yearly') return day.endsWith('-02-29') ? t('events.repeat.leapYearsOnly') : undefined;
    return numberOf(day) > SHORTEST_MONTH ? t('events.repeat.skipsShortMonths') : undefined;
  }

  return (
    <Sheet {...sheet} title={t('events.repeat.title')}>
      <Row wrap>
        <Chip
          label={t('events.repeat.none')}
          chosen={!repeat && !isImported}
          onPress={() => onChange(null)}
        />
        {frequencies.map((frequency) => (
          <Chip
            key={frequency}
            label={t(`events.repeat.frequency.${frequency}`)}
            chosen={frequency === repeat?.frequency}
            onPress={() => choose(frequency)}
          />
        ))}
      </Row>
      {repeat && (
        <>
          <Stepper
            label={t('events.repeat.intervalLabel')}
            words={describeInterval(repeat, t)}
            value={repeat.interval ?? 1}
            most={repeatLimits.interval}
            onChange={(interval) => onChange({ ...repeat, interval })}
          />
          {repeat.frequency === 'weekly' && (
            <WeekdayToggles
              chosen={weekdaysOf(repeat, day)}
              onChange={(weekdays) => onChange({ ...repeat, weekdays })}
            />
          )}
          {(repeat.frequency === 'monthly' || repeat.frequency === 'yearly') && (
            <SettingsCard>
              {monthlyChoices(day).map((monthlyBy) => (
                <SettingsRow
                  key={monthlyBy}
                  label={capitalised(describeDayOfMonth(repeat, monthlyBy, day, t))}
                  detail={monthlyBy === 'date' ? gapsOfDate(repeat) : undefined}
                  chosen={monthlyBy === monthlyByOf(repeat, day)}
                  onPress={() => onChange({ ...repeat, monthlyBy })}
                />
              ))}
            </SettingsCard>
          )}
          <RepeatEnding repeat={repeat} day={day} onChange={onChange} />
        </>
      )}
      <Banner icon={RepeatIcon} text={words} />
      <Button label={t('general.done')} onPress={sheet.onClose} />
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  // The first and last discs line up with the sheet's other controls.
  week: { marginHorizontal: -4, justifyContent: 'space-between' },
  target: {
    flex: 1,
    maxWidth: 48,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    padding: 4,
    borderRadius: radius.pill,
  },
  disc: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.fill,
  },
  on: { backgroundColor: palette.accent },
}));
