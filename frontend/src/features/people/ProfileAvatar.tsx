import type { Author } from '@porchlight/common/contracts/author';
import { personalColour } from '@porchlight/common/contracts/groups';
import { memo, type ComponentProps, type ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { nameOf } from '../../utils/nameOf';
import { Photo } from '../photos/Photo';

interface Props extends Pick<ComponentProps<typeof Avatar>, 'size' | 'style'> {
  /** Null for a deleted account. */
  author: Pick<Author, 'nickname' | 'avatarMediaId'> | null;
}

export const ProfileAvatar = memo(function ProfileAvatar({ author, size = 32, style }: Props): ReactNode {
  return (
    <Avatar name={nameOf(author)} size={size} colour={author ? undefined : personalColour} style={style}>
      {!!author?.avatarMediaId && <Photo mediaId={author.avatarMediaId} width={size} height={size} />}
    </Avatar>
  );
});
