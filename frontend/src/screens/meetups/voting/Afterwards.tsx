import type { Poll } from '@porchlight/common/contracts/polls';
import { useNavigation } from '@react-navigation/native';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { useWords } from '../../../contexts/words';
import { toGroup } from '../../../utils/routes';

/** What comes after a meetup: its photos and its story. */
export function Afterwards({ poll: { id, groupId }, start }: { poll: Poll; start: string }): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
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
