import type { Author } from '@porchlight/common/contracts/author';
import { personalColour } from '@porchlight/common/contracts/groups';
import { avatarColour } from '@porchlight/common/rules/avatars';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { nameOf } from '../../utils/text';
import { Photo } from '../photos/Photo';

interface Props extends Pick<ComponentProps<typeof Avatar>, 'size' | 'style'> {
  /** Null for a deleted account. */
  author: Pick<Author, 'nickname' | 'avatarMediaId' | 'colourIndex'> | null;
}

export function ProfileAvatar({ author, size = 32, style }: Props): ReactNode {
  const { t } = useTranslation();
  const colour = author?.colourIndex === undefined ? undefined : avatarColour(author.colourIndex);
  return (
    <Avatar name={nameOf(author, t)} size={size} colour={author ? colour : personalColour} style={style}>
      {!!author?.avatarMediaId && <Photo mediaId={author.avatarMediaId} width={size} height={size} />}
    </Avatar>
  );
}
