import type { MeetupRepeat, Poll } from '@porchlight/common/contracts/polls';
import { monthlyChoices } from '@porchlight/common/rules/repeatDays';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineError } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { Sheet } from '../../../components/Sheet';
import { describeRule } from '../../../features/calendar/eventLabels';
import { useRepeatMeetup } from '../../../services/polls';

const rulesFor = (day: string): MeetupRepeat[] => [
  { frequency: 'weekly' },
  { frequency: 'weekly', interval: 2 },
  ...monthlyChoices(day).map((monthlyBy) => ({ frequency: 'monthly' as const, monthlyBy })),
];

const keyOf = ({ frequency, interval = 1, monthlyBy = 'date' }: MeetupRepeat): string =>
  `${frequency} ${interval} ${monthlyBy}`;

interface Props {
  poll: Poll;
  /** The meetup's first day in its own zone, whose clock the repeat keeps. */
  day: string;
  onClose(): void;
}

function RepeatChoices({ poll, day, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const saving = useRepeatMeetup(poll.id);
  const [chosenKey, choose] = useState(keyOf(poll.repeat ?? { frequency: 'weekly' }));
  const [wasRepeating] = useState(!!poll.repeat);
  const rules = rulesFor(day);
  const chosen = rules.find((rule) => keyOf(rule) === chosenKey);
  return (
    <>
      <SettingsCard footnote={t(wasRepeating ? 'meetup.repeat.replaces' : 'meetup.repeat.note')}>
        {rules.map((rule) => (
          <SettingsRow
            key={keyOf(rule)}
            label={describeRule(rule, day, t)}
            chosen={rule === chosen}
            onPress={() => choose(keyOf(rule))}
          />
        ))}
      </SettingsCard>
      <InlineError error={saving.error} />
      <Button
        label={t('general.save')}
        disabled={!chosen}
        loading={saving.isPending}
        onPress={() =>
          chosen && saving.mutate({ ...chosen, until: poll.repeat?.until }, { onSuccess: onClose })
        }
      />
    </>
  );
}

export function RepeatSheet({ open, ...choices }: Props & { open: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet open={open} onClose={choices.onClose} title={t('events.repeat.title')}>
      <RepeatChoices {...choices} />
    </Sheet>
  );
}
