import type { Group } from '@porchlight/common/contracts/groups';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { useWords } from '../../contexts/words';

export function NewPostButton({ group }: { group: Group }): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <IconButton
      glyph={Plus}
      label={t('blog.newPost')}
      onPress={() => navigation.navigate('PostEditor', { groupId: group.id })}
    />
  );
}
