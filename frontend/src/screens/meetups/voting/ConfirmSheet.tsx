import { answer, type Poll } from '@porchlight/common/contracts/polls';
import { spanOfOption } from '@porchlight/common/rules/clash';
import { leadingOptions } from '@porchlight/common/rules/polls';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineError } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { Sheet } from '../../../components/Sheet';
import { useConfirmPoll } from '../../../services/polls';
import { useDates } from '../../../utils/dates';
import { useNow } from '../../../utils/serverClock';

interface Props {
  poll: Poll;
  open: boolean;
  onClose(): void;
}

export function ConfirmSheet({ poll, open, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const confirming = useConfirmPoll(poll.id);
  const [pickedId, setPickedId] = useState<string>();
  // Picked once on opening, so that a vote arriving meanwhile cannot change what the owner confirms.
  const suggested = leadingOptions(poll.options, useNow())[0] ?? poll.options[0];
  if (open && !pickedId && suggested) setPickedId(suggested.id);

  function forget(): void {
    setPickedId(undefined);
    confirming.reset();
  }

  return (
    <Sheet open={open} onClose={onClose} onGone={forget} title={t('meetups.confirm.title')}>
      <SettingsCard footnote={t('meetups.confirm.note')}>
        {/* While the sheet is gone, a vote need not word these rows. */}
        {pickedId &&
          poll.options.map((option) => {
            const tally = answer.options
              .map((one) => `${t(`meetups.answers.${one}`)} ${option.counts[one]}`)
              .join(' · ');
            return (
              <SettingsRow
                key={option.id}
                label={dates.when(option.start, spanOfOption(option).to)}
                detail={[option.place, tally].filter(Boolean).join('\n')}
                chosen={option.id === pickedId}
                onPress={() => setPickedId(option.id)}
              />
            );
          })}
      </SettingsCard>
      <InlineError error={confirming.error} />
      <Button
        label={t('meetups.confirm.action')}
        loading={confirming.isPending}
        onPress={() => pickedId && confirming.mutate(pickedId)}
      />
    </Sheet>
  );
}
