import type { Group } from '@porchlight/common/contracts/groups';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconButton } from '../../../components/IconButton';
import { useWords } from '../../../contexts/words';

export function NewPollButton({ group }: { group: Group }): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <IconButton
      glyph={Plus}
      label={t('meetups.newPoll')}
      onPress={() => navigation.navigate('PollEditor', { groupId: group.id })}
    />
  );
}
