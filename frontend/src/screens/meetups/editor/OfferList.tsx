import { fieldFault } from '@porchlight/common/contracts/errors';
import { newOption, pollLimits, type PollOption } from '@porchlight/common/contracts/polls';
import { optionFaults } from '@porchlight/common/rules/polls';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Caption } from '../../../components/Caption';
import { Card } from '../../../components/Card';
import { useWords } from '../../../contexts/words';
import { useMySchedule } from '../../../features/meetups/useMySchedule';
import { useNow } from '../../../utils/serverClock';
import { OptionWords } from '../OptionWords';
import { OfferCard } from './OfferCard';
import { endOf, optionOf, type Offer, type Setting } from './plan';

interface Props {
  /** Options that people may have voted on, which stay as they are. */
  existing: PollOption[];
  offers: Offer[];
  usual: Setting;
  onChange(offers: Offer[]): void;
  /** Gives the new offer's id, unless the poll is full. */
  onAdd(offer: Omit<Offer, 'id'>): string | undefined;
}

export function OfferList({ existing, offers, usual, onChange, onAdd }: Props): ReactNode {
  const { t } = useWords();
  const [openId, setOpenId] = useState<string>();
  const options = offers.map((offer) => optionOf(offer, usual));
  const { entries } = useMySchedule(options);
  const brokenRules = optionFaults(options, existing, useNow());
  const faults = options.map((option, index) =>
    option.durationMin < pollLimits.shortestMin
      ? fieldFault('optionTooShort', pollLimits.shortestMin)
      : (brokenRules[index] ?? newOption.safeParse(option).error?.issues[0]?.message),
  );
  const used = existing.length + offers.length;
  if (used === 0) return null;
  return (
    <>
      <Caption>{t('meetups.editor.options', { used, most: pollLimits.options })}</Caption>
      {existing.map((option) => (
        <Card key={option.id} style={styles.existing}>
          <OptionWords option={option} />
        </Card>
      ))}
      {offers.map((offer, index) => (
        <OfferCard
          key={offer.id}
          offer={offer}
          usual={usual}
          myEntries={entries}
          fault={faults[index]}
          isOpen={offer.id === openId}
          onToggle={() => setOpenId(offer.id === openId ? undefined : offer.id)}
          onChange={(changes) =>
            onChange(offers.map((other) => (other === offer ? { ...offer, ...changes } : other)))
          }
          onRepeat={() => setOpenId(onAdd({ ...offer, time: endOf({ ...usual, ...offer }).time }))}
          onRemove={() => onChange(offers.filter((other) => other !== offer))}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ existing: { padding: 13 } });
