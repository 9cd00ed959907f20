import type { Poll } from '@porchlight/common/contracts/polls';
import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { useWords } from '../../../contexts/words';
import { toGroup } from '../../../utils/routes';

/** What comes after a meetup: its photos and its story or, if it was called off, another try. */
export function Afterwards({
  poll: { id, groupId, state },
  start,
}: {
  poll: Poll;
  start: string;
}): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  if (state === 'cancelled') {
    return (
      <Button
        look="quiet"
        glyph={Repeat}
        label={t('meetups.planAgain')}
        onPress={() => navigation.navigate('PollEditor', { groupId, againPollId: id })}
      />
    );
  }
  return (
    <SettingsCard>
      <SettingsRow
        glyph={Zap}
        label={t('flash.add')}
        onPress={() => navigation.navigate(...toGroup(groupId, 'flash'))}
      />
      <SettingsRow
        glyph={SquarePen}
        label={t('meetups.writePost')}
        onPress={() =>
          navigation.navigate('PostEditor', { groupId, kind: 'meetup', entryId: id, occurrenceStart: start })
        }
      />
    </SettingsCard>
  );
}
