import { fieldError } from '@porchlight/common/contracts/errors';
import { newOption, pollLimits, type PollOption } from '@porchlight/common/contracts/polls';
import { optionErrors } from '@porchlight/common/rules/polls';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Caption } from '../../../components/Text';
import { useMySchedule } from '../../../features/meetups/useMySchedule';
import { useNow } from '../../../utils/serverClock';
import { OptionLabel } from '../OptionLabel';
import { DraftOptionCard } from './DraftOptionCard';
import { endOf, optionOf, type DraftOption, type Setting } from './pollValues';

interface Props {
  /** Options that people may have voted on, which stay as they are. */
  existing: PollOption[];
  offers: DraftOption[];
  usual: Setting;
  onChange(offers: DraftOption[]): void;
  /** Gives the new offer's id, unless the poll is full. */
  onAdd(draftOption: Omit<DraftOption, 'id'>): string | undefined;
}

export function DraftOptionList({ existing, offers, usual, onChange, onAdd }: Props): ReactNode {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string>();
  const options = offers.map((draftOption) => optionOf(draftOption, usual));
  const { entries } = useMySchedule(options);
  const brokenRules = optionErrors(options, existing, useNow());
  const errors = options.map((option, index) =>
    option.durationMin < pollLimits.shortestMin
      ? fieldError('optionTooShort', pollLimits.shortestMin)
      : (brokenRules[index] ?? newOption.safeParse(option).error?.issues[0]?.message),
  );
  const used = existing.length + offers.length;
  if (used === 0) return null;
  return (
    <>
      <Caption>{t('meetups.editor.options', { used, most: pollLimits.options })}</Caption>
      {existing.map((option) => (
        <Card key={option.id} style={styles.existing}>
          <OptionLabel option={option} />
        </Card>
      ))}
      {offers.map((draftOption, index) => (
        <DraftOptionCard
          key={draftOption.id}
          offer={draftOption}
          usual={usual}
          myEntries={entries}
          error={errors[index]}
          isOpen={draftOption.id === openId}
          onToggle={() => setOpenId(draftOption.id === openId ? undefined : draftOption.id)}
          onChange={(changes) =>
            onChange(offers.map((other) => (other === draftOption ? { ...draftOption, ...changes } : other)))
          }
          onRepeat={() =>
            setOpenId(onAdd({ ...draftOption, time: endOf({ ...usual, ...draftOption }).time }))
          }
          onRemove={() => onChange(offers.filter((other) => other !== draftOption))}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ existing: { padding: 13 } });
