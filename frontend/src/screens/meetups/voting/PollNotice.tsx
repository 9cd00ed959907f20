import type { Poll } from '@porchlight/common/contracts/polls';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { useWords } from '../../../contexts/words';
import { CalendarAccessBanner } from '../../../features/deviceCalendar/CalendarAccessBanner';
import { useGroup } from '../../../services/groups';
import { space } from '../../../theme/scales';
import type { Stage } from '../pollStatus';

/** Says why voting has stopped, or what keeps a confirmed meetup off the device's calendar. */
export function PollNotice({ poll, stage }: { poll: Poll; stage: Stage }): ReactNode {
  const { t } = useWords();
  const isOwner = useGroup(poll.groupId).data?.role === 'owner';
  if (stage === 'confirmed') return <CalendarAccessBanner meetup={poll} style={styles.notice} />;
  if (stage === 'cancelled')
    return <Banner glyph={CalendarX} text={t('meetups.notice.cancelled')} style={styles.notice} />;
  return (
    stage === 'closed' && (
      <Banner
        glyph={Lock}
        text={t(isOwner ? 'meetups.notice.closedOwner' : 'meetups.notice.closed')}
        style={styles.notice}
      />
    )
  );
}

const styles = StyleSheet.create({ notice: { marginTop: space.sm, marginBottom: -space.sm } });
