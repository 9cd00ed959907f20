import type { Post } from '@porchlight/common/contracts/posts';
import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { confirm, showFault, showToast } from '../../../components/feedback';
import { IconButton } from '../../../components/IconButton';
import { MenuSheet } from '../../../components/MenuSheet';
import { useSession } from '../../../contexts/session';
import { useWords } from '../../../contexts/words';
import { useDiscardEdits } from '../../../features/drafts/useDiscardDraft';
import { useGroup } from '../../../services/groups';
import { useDeletePost } from '../../../services/posts';

/** The author edits and deletes, and the group's owner deletes. Other readers get no menu. */
export function PostMenu({ post, onDeleted }: { post: Post; onDeleted(): void }): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const { groupId, id: postId } = post;
  const isAuthor = useSession().userId === post.author?.userId;
  const isOwner = useGroup(groupId).data?.role === 'owner';
  const deletion = useDeletePost(groupId);
  const discardEdits = useDiscardEdits(groupId);
  const [open, setOpen] = useState(false);
  if (!isAuthor && !isOwner) return null;

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: t('blog.post.deleteTitle'),
      message: t('blog.post.deleteMessage'),
      action: t('general.delete'),
      danger: true,
    });
    if (!sure) return;
    try {
      await deletion.mutateAsync(postId);
      await discardEdits(postId);
      showToast(t('blog.post.deleted'));
      if (navigation.isFocused()) onDeleted();
    } catch (error) {
      showFault(error);
    }
  }

  return (
    <>
      <IconButton
        glyph={EllipsisVertical}
        label={t('general.more')}
        disabled={deletion.isPending}
        onPress={() => setOpen(true)}
      />
      <MenuSheet
        open={open}
        onClose={() => setOpen(false)}
        title={post.title}
        items={[
          isAuthor && {
            label: t('blog.post.edit'),
            glyph: SquarePen,
            onPress: () => navigation.navigate('PostEditor', { groupId, postId }),
          },
          { label: t('blog.post.delete'), glyph: Trash, danger: true, onPress: () => void remove() },
        ]}
      />
    </>
  );
}
