import { personalColour } from '@porchlight/common/contracts/groups';
import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { SettingsCard } from '../../components/SettingsCard';
import { SettingsRow } from '../../components/SettingsRow';
import { Sheet, useAfterSheet } from '../../components/Sheet';
import { momentOfInput } from '../../device/Device';
import { useGroups } from '../../services/groups';
import { useMe } from '../../services/me';
import { useDates } from '../../utils/dates';
import type { TimeSlot } from '../../utils/routes';
import { serverNow } from '../../utils/serverClock';

interface Props {
  open: boolean;
  slot: TimeSlot;
  onClose(): void;
}

/** Starts an event or a poll at a time. It asks whom that is for, unless only a personal event is possible. */
export function useNewEntry(): [start: (slot: TimeSlot) => void, sheet: Props] {
  const navigation = useNavigation();
  const hasGroups = !!useGroups().data?.length;
  const [asked, setAsked] = useState<Omit<Props, 'onClose'>>({ open: false, slot: {} });

  function start(slot: TimeSlot): void {
    const hasBegun = !!slot.start && dayjs(`${slot.date}T${slot.start}`).isBefore(serverNow());
    if (hasGroups && !hasBegun) setAsked({ open: true, slot });
    else navigation.navigate('EventEditor', slot);
  }
  return [start, { ...asked, onClose: () => setAsked({ ...asked, open: false }) }];
}

export function NewEntrySheet({ open, slot, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const navigation = useNavigation();
  const groups = useGroups().data ?? [];
  const myName = useMe().data?.displayName ?? '';
  const { closeThen, onGone } = useAfterSheet(onClose);
  const { date, start, end } = slot;
  const hours = start && end && dates.hours(momentOfInput('time', start), momentOfInput('time', end));

  function choose(groupId?: string): void {
    if (!open) return;
    // The event's title takes the focus, which a sheet holds until it has gone.
    if (!groupId) return closeThen(() => navigation.navigate('EventEditor', slot));
    onClose();
    navigation.navigate('PollEditor', { groupId, ...slot });
  }

  return (
    <Sheet open={open} onClose={onClose} onGone={onGone} title={t('calendar.add.title')}>
      <SettingsCard caption={date && [dates.day(date), hours].filter(Boolean).join(', ')}>
        <SettingsRow
          leading={<Avatar name={myName} colour={personalColour} />}
          label={t('calendar.add.justMe')}
          onPress={() => choose()}
        />
      </SettingsCard>
      <SettingsCard caption={t('calendar.add.withGroup')}>
        {groups.map(({ id, name, colour }) => (
          <SettingsRow
            key={id}
            leading={<Avatar name={name} colour={colour} />}
            label={name}
            onPress={() => choose(id)}
          />
        ))}
      </SettingsCard>
    </Sheet>
  );
}
