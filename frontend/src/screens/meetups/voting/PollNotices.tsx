import type { Poll } from '@porchlight/common/contracts/polls';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { LinkedText } from '../../../components/LinkedText';
import { usePollRights } from '../../../features/meetups/pollActions';
import { space } from '../../../theme/scales';
import type { Stage } from '../pollStatus';

const SHORT_NOTE = { characters: 140, lines: 3 };

/** A long note starts folded, so that the options stay in view. */
export function PollNote({ note }: { note: string }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setExpanded] = useState(false);
  const isLong = note.length > SHORT_NOTE.characters || note.split('\n').length > SHORT_NOTE.lines;
  return (
    <Card style={[styles.notice, styles.note]}>
      <LinkedText
        text={note}
        variant="meta"
        tone="text"
        numberOfLines={isLong && !isExpanded ? 2 : undefined}
        style={styles.text}
      />
      {isLong && (
        <IconButton
          icon={isExpanded ? ChevronUp : ChevronDown}
          size={18}
          tone="muted"
          label={t('meetups.wholeNote')}
          aria-expanded={isExpanded}
          onPress={() => setExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Card>
  );
}

/** Says why voting has stopped. */
export function StageNotice({ poll, stage }: { poll: Poll; stage: Stage }): ReactNode {
  const { t } = useTranslation();
  const { maySettle } = usePollRights(poll.groupId, poll);
  if (stage === 'cancelled' || stage === 'past')
    return <Banner icon={CalendarX} text={t(`meetups.notice.${stage}`)} style={styles.notice} />;
  return (
    stage === 'closed' && (
      <Banner
        icon={Lock}
        text={t(maySettle ? 'meetups.notice.closedOwner' : 'meetups.notice.closed')}
        style={styles.notice}
      />
    )
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: space.sm, marginBottom: -space.sm },
  note: { flexDirection: 'row', alignItems: 'flex-start', paddingHorizontal: 12, paddingVertical: 10 },
  text: { flex: 1 },
  toggle: { marginVertical: -space.xs, marginRight: -space.sm },
});
