import type { Entry } from '@porchlight/common/contracts/calendar';
import { eventLimits } from '@porchlight/common/contracts/events';
import { randomUUID } from 'expo-crypto';
import { useCallback, useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { showToast } from '../../components/feedback';
import { InlineError } from '../../components/InlineError';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useWords } from '../../contexts/words';
import { useEventWrites, type OccurrenceName } from '../../services/events';
import { useWrite } from '../../services/useWrite';
import { dayOf, useDates } from '../../utils/dates';
import { Fault } from '../../utils/faults';
import { DayPicker } from '../monthGrid/DayPicker';

interface Props {
  entry: OccurrenceName & Pick<Entry, 'title' | 'start' | 'end' | 'allDay'>;
  open: boolean;
  onClose(): void;
}

export function CopyToDaysSheet({ entry, open, onClose }: Props): ReactNode {
  const { t } = useWords();
  const dates = useDates();
  const { copy } = useEventWrites();
  // Each day gets its id when it is picked, so that a retry copies nothing twice.
  const [copies, setCopies] = useState<{ id: string; day: string }[]>([]);
  const copying = useWrite({ mutationFn: () => copy(entry, copies), onSuccess: onClose });
  const count = copies.length;
  const tooMany =
    count > eventLimits.copiesAtOnce && new Fault('tooMany', 400, { limit: eventLimits.copiesAtOnce });

  const toggle = useCallback((day: string) => {
    const id = randomUUID();
    setCopies((picked) =>
      picked.some((other) => other.day === day)
        ? picked.filter((other) => other.day !== day)
        : [...picked, { id, day }],
    );
  }, []);

  function finish(): void {
    if (!copying.isSuccess) return;
    showToast(t('events.copy.done', { count }));
    setCopies([]);
    copying.reset();
  }

  return (
    <Sheet open={open} onClose={onClose} onGone={finish} title={t('events.copy.title')}>
      <Text kind="meta" numberOfLines={2}>
        {entry.title} · {entry.allDay ? t('events.allDay') : dates.hours(entry.start, entry.end)}
      </Text>
      <DayPicker chosen={copies.map(({ day }) => day)} onToggle={toggle} openAt={dayOf(entry.start)} />
      <InlineError error={tooMany || copying.error} />
      <Button
        label={count ? t('events.copy.action', { count }) : t('events.copy.pick')}
        disabled={!count || !!tooMany}
        busy={copying.isPending}
        onPress={() => copying.mutate()}
      />
    </Sheet>
  );
}
