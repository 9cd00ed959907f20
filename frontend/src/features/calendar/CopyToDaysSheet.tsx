import type { Entry } from '@porchlight/common/contracts/calendar';
import { eventLimits, eventsApi } from '@porchlight/common/contracts/events';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { InlineError } from '../../components/Banner';
import { Button } from '../../components/Button';
import { showToast } from '../../components/feedback';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { call } from '../../services/client/api';
import { useEventWrites, type OccurrenceName } from '../../services/events';
import { dayOf, useDates } from '../../utils/dates';
import { AppError, isMissing } from '../../utils/errors';
import { useRecordForm } from '../forms/useRecordForm';
import { DayPicker } from './DayPicker';

// Each day gets its id when it is picked, so that a retry copies nothing twice.
const schema = z.object({ copies: z.array(z.object({ id: z.string(), day: z.string() })) });

interface Props {
  entry: OccurrenceName & Pick<Entry, 'title' | 'start' | 'end' | 'allDay'>;
  open: boolean;
  onClose(): void;
}

export function CopyToDaysSheet({ entry, open, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { copy } = useEventWrites();
  const { form, write, submit } = useRecordForm({
    schema,
    values: { copies: [] },
    open,
    create: ({ copies }) => copy(entry, copies).then(() => copies),
    async update(wanted, _, { unanswered }) {
      // An earlier try may have reached days that were taken off since.
      const dropped = new Set(unanswered.flatMap(({ copies }) => copies.map(({ id }) => id)));
      for (const { id } of wanted) dropped.delete(id);
      for (const id of dropped)
        await call(eventsApi.remove, { params: { id }, query: {} }).catch((error: unknown) => {
          if (!isMissing(error)) throw error;
        });
      return wanted;
    },
    onSaved: onClose,
  });
  const { value: copies, onChange: setCopies } = useController({
    control: form.control,
    name: 'copies',
  }).field;
  const count = copies.length;
  const tooMany =
    count > eventLimits.copiesAtOnce && new AppError('tooMany', 400, { limit: eventLimits.copiesAtOnce });

  const toggle = (day: string): void => {
    const others = copies.filter((other) => other.day !== day);
    setCopies(others.length < count ? others : [...copies, { id: randomUUID(), day }]);
  };

  return (
    <Sheet
      open={open}
      onClose={onClose}
      onGone={() => write.isSuccess && showToast(t('events.copy.done', { count }))}
      title={t('events.copy.title')}
    >
      <Text variant="meta" numberOfLines={2}>
        {entry.title} · {entry.allDay ? t('events.allDay') : dates.hours(entry.start, entry.end)}
      </Text>
      <DayPicker chosen={copies.map(({ day }) => day)} onToggle={toggle} openAt={dayOf(entry.start)} />
      <InlineError error={tooMany || write.error} />
      <Button
        label={count ? t('events.copy.action', { count }) : t('events.copy.pick')}
        disabled={!count || !!tooMany}
        loading={write.isPending}
        onPress={submit}
      />
    </Sheet>
  );
}
