import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import type { IconComponent } from '../../components/Icon';
import { narrows, type Filtered } from './BlogFilters';

interface Props extends Filtered {
  icon: IconComponent;
  /** For a blog that is empty without any filter. */
  text: string;
}

export function EmptyBlog({ groupId, filter, onFilter, icon, text }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (narrows(filter)) {
    const showAll = { label: t('blog.showAll'), onPress: () => onFilter({}) };
    return <EmptyState icon={icon} text={t('blog.noMatch')} action={showAll} />;
  }
  const write = { label: t('blog.newPost'), onPress: () => navigation.navigate('PostEditor', { groupId }) };
  return <EmptyState icon={icon} text={text} action={write} />;
}
