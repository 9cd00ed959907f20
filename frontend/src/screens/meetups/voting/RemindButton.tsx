import type { Member } from '@porchlight/common/contracts/members';
import type { Poll } from '@porchlight/common/contracts/polls';
import { REMINDER_GAP } from '@porchlight/common/rules/polls';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineError } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useSession } from '../../../contexts/session';
import { useRemind } from '../../../services/polls';
import { useDates } from '../../../utils/dates';
import { useNow } from '../../../utils/serverClock';

const MAX_NAMES = 2;

/** Nudges those who have not answered a poll or a meetup. */
export function RemindButton({ poll, unanswered }: { poll: Poll; unanswered: Member[] }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const now = useNow();
  const myId = useSession().userId;
  const reminding = useRemind(poll.id);
  const names = unanswered.filter(({ userId }) => userId !== myId).map(({ profile }) => profile.nickname);
  const nextAt = poll.remindedAt ? Date.parse(poll.remindedAt) + REMINDER_GAP : 0;
  if (names.length === 0) return null;
  if (nextAt > now) {
    return (
      <Text role="status" variant="meta" centred>
        {t('meetups.remind.sent', { when: dates.when(nextAt) })}
      </Text>
    );
  }
  return (
    <>
      <InlineError error={reminding.error} />
      <Button
        variant="outlined"
        icon={BellRing}
        label={
          names.length > MAX_NAMES
            ? t('meetups.remind.others')
            : t('meetups.remind.named', { names: names.join(', ') })
        }
        loading={reminding.isPending}
        onPress={() => reminding.mutate()}
      />
    </>
  );
}
