import { repeatLimits, type Repeat } from '@porchlight/common/contracts/repeat';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { DateTimeField } from '../../../components/DateTimeField';
import { Segmented } from '../../../components/Segmented';
import { Text } from '../../../components/Text';
import { useWords } from '../../../contexts/words';
import { dayOf } from '../../../utils/dates';
import { Stepper } from './Stepper';

const endings = ['never', 'until', 'count'] as const;
const usualMonths = { daily: 1, weekly: 3, monthly: 12, yearly: 60 };
const USUAL_COUNT = 10;

interface Props {
  repeat: Repeat;
  day: string;
  onChange(repeat: Repeat): void;
}

export function RepeatEnding({ repeat, day, onChange }: Props): ReactNode {
  const { t } = useWords();
  const { until, count, ...endless } = repeat;
  const usual = {
    never: {},
    until: { until: until ?? dayOf(dayjs(day).add(usualMonths[repeat.frequency], 'month')) },
    count: { count: count ?? USUAL_COUNT },
  };
  return (
    <>
      <Text kind="caption">{t('events.repeat.ends')}</Text>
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
