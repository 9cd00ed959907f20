import type { Author } from '@porchlight/common/contracts/author';
import { personalColour } from '@porchlight/common/contracts/groups';
import { avatarColour } from '@porchlight/common/rules/avatars';
import { memo, type ComponentProps, type ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { nameOf } from '../../utils/text';
import { Photo } from '../photos/Photo';

interface Props extends Pick<ComponentProps<typeof Avatar>, 'size' | 'style'> {
  /** Null for a deleted account. */
  author: Pick<Author, 'nickname' | 'avatarMediaId' | 'colourIndex'> | null;
}

export const ProfileAvatar = memo(function ProfileAvatar({ author, size = 32, style }: Props): ReactNode {
  const colour = author?.colourIndex === undefined ? undefined : avatarColour(author.colourIndex);
  return (
    <Avatar name={nameOf(author)} size={size} colour={author ? colour : personalColour} style={style}>
      {!!author?.avatarMediaId && <Photo mediaId={author.avatarMediaId} width={size} height={size} />}
    </Avatar>
  );
});
