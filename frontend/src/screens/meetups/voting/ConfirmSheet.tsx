import { answer, type Poll } from '@porchlight/common/contracts/polls';
import { comingOptions, leadingOptions } from '@porchlight/common/rules/polls';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineError } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { Sheet } from '../../../components/Sheet';
import { describeOption } from '../../../features/meetups/optionLabels';
import { useConfirmPoll } from '../../../services/polls';
import { useDates } from '../../../utils/dates';
import { useNow } from '../../../utils/serverClock';

function ConfirmChoices({ poll }: { poll: Poll }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const now = useNow();
  const confirming = useConfirmPoll();
  const options = comingOptions(poll.options, now);
  // Picked once on opening, so that a vote arriving meanwhile cannot change what is confirmed.
  const [pickedId, setPickedId] = useState((leadingOptions(options, now)[0] ?? options[0])?.id);
  const picked = options.find(({ id }) => id === pickedId);
  return (
    <>
      <SettingsCard footnote={t('meetups.confirm.note')}>
        {options.map((option) => {
          const tally = answer.options
            .map((one) => `${t(`meetups.answers.${one}`)} ${option.counts[one]}`)
            .join(' · ');
          return (
            <SettingsRow
              key={option.id}
              label={describeOption(option, dates, t)}
              detail={[option.place, tally].filter(Boolean).join('\n')}
              chosen={option === picked}
              onPress={() => setPickedId(option.id)}
            />
          );
        })}
      </SettingsCard>
      <InlineError error={confirming.error} />
      <Button
        label={t('meetups.confirm.action')}
        disabled={!picked}
        loading={confirming.isPending}
        onPress={() =>
          picked && confirming.mutate({ id: poll.id, revision: poll.revision, optionId: picked.id })
        }
      />
    </>
  );
}

interface Props {
  poll: Poll;
  open: boolean;
  onClose(): void;
}

export function ConfirmSheet({ poll, open, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet open={open} onClose={onClose} title={t('meetups.confirm.title')}>
      <ConfirmChoices poll={poll} />
    </Sheet>
  );
}
