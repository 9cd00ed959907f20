import type { Group } from '@porchlight/common/contracts/groups';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';

export function NewPostButton({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      glyph={Plus}
      label={t('blog.newPost')}
      onPress={() => navigation.navigate('PostEditor', { groupId: group.id })}
    />
  );
}
