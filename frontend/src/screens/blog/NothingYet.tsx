import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import type { Glyph } from '../../components/Icon';
import { useWords } from '../../contexts/words';
import { narrows, type Filtered } from './filtered';

interface Props extends Filtered {
  glyph: Glyph;
  /** For a blog that is empty without any filter. */
  text: string;
}

export function NothingYet({ groupId, filter, onFilter, glyph, text }: Props): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  if (narrows(filter)) {
    const showAll = { label: t('blog.showAll'), onPress: () => onFilter({}) };
    return <EmptyState glyph={glyph} text={t('blog.noMatch')} action={showAll} />;
  }
  const write = { label: t('blog.newPost'), onPress: () => navigation.navigate('PostEditor', { groupId }) };
  return <EmptyState glyph={glyph} text={text} action={write} />;
}
