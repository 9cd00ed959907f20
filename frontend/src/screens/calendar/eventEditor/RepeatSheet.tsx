import { frequencies, repeatLimits, type Frequency, type Repeat } from '@porchlight/common/contracts/repeat';
import { monthlyByOf, monthlyChoices, weekdaysOf } from '@porchlight/common/rules/repeatDays';
import RepeatGlyph from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Row';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { Sheet } from '../../../components/Sheet';
import { useDevice } from '../../../contexts/device';
import { useWords } from '../../../contexts/words';
import { describeDayOfMonth, describeInterval } from '../../../features/events/describeRepeat';
import { numberOf } from '../../../utils/days';
import { capitalised } from '../../../utils/words';
import { RepeatEnding } from './RepeatEnding';
import { Stepper } from './Stepper';
import { WeekdayToggles } from './WeekdayToggles';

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
  const { t } = useWords();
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
            words={describeInterval(repeat)}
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
                  label={capitalised(describeDayOfMonth(repeat, monthlyBy, day))}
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
      <Banner glyph={RepeatGlyph} text={words} />
      <Button label={t('general.done')} onPress={sheet.onClose} />
    </Sheet>
  );
}
