import type { Entry } from '@porchlight/common/contracts/calendar';
import { MINUTE } from '@porchlight/common/durations';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '../../../components/Screen';
import { useUnsent } from '../../../services/outbox/useOutbox';
import { lengthOf } from '../../../utils/days';
import { useNow } from '../../../utils/serverClock';
import { toShown } from '../../../utils/shownEntry';
import { useSend } from '../pendingWrites';
import { AttendanceButtons } from './Attendance';
import { DetailRow } from './DetailRow';
import { MeetupCover } from './MeetupCover';
import { MeetupPosts } from './MeetupPosts';

/** As much of a meetup's page as its calendar entry can fill, when the rest was never fetched. */
export function OfflineMeetup({ groupId, entry }: { groupId: string; entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const shown = toShown(entry);
  const { id, title, start, place, allDay, from, to, myAnswer } = shown;
  const poll = { id, groupId, title, options: [] };
  const option = {
    start: new Date(from).toISOString(),
    place,
    durationMin: (to - from) / MINUTE,
    ...(allDay && { day: start, days: lengthOf(shown) }),
  };
  const send = useSend(poll);
  const waiting = useUnsent('attendance', id).findLast(({ refusal }) => !refusal);
  return (
    <ScrollBody gap={12}>
      <MeetupCover poll={poll} option={option} stage={to > now ? 'confirmed' : 'past'} now={now} />
      {to > now && (
        <AttendanceButtons
          mine={waiting?.answer ?? myAnswer ?? undefined}
          isPending={!!waiting}
          onAnswer={(answer) => send({ kind: 'attendance', answer, seen: option })}
        />
      )}
      <DetailRow icon={CloudOff} text={t('meetup.restWhenOnline')} />
      <MeetupPosts poll={poll} option={option} />
    </ScrollBody>
  );
}
