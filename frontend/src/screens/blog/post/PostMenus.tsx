import type { Post, PostPart } from '@porchlight/common/contracts/posts';
import { appPath, screenPath } from '@porchlight/common/rules/screenPaths';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Share2 from 'lucide-react-native/icons/share-2';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, copyText, showError, showToast } from '../../../components/feedback';
import { IconButton } from '../../../components/IconButton';
import { useDevice } from '../../../contexts/device';
import { useSession } from '../../../contexts/session';
import { useDiscardEdits } from '../../../features/posts/useDrafts';
import { ContentMenu } from '../../../features/safety/ContentMenu';
import { useGroup } from '../../../services/groups';
import { useDeletePost, useManagePost, type PostSetting } from '../../../services/posts';
import { nameOf } from '../../../utils/text';

/** The link opens for members only. */
export function ShareButton({ post: { groupId, id: postId, title } }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const { serverUrl, share } = useDevice();
  const link = serverUrl + appPath(screenPath('Post', { groupId, postId }));
  const send = (): Promise<void> =>
    share ? share(`${title}\n${link}`) : copyText(link, t('blog.post.linkCopied'));
  return (
    <IconButton icon={Share2} label={t('blog.post.share')} onPress={() => void send().catch(showError)} />
  );
}

interface PostActions {
  isOwner: boolean;
  wrote(written: Post | PostPart): boolean;
  edit(postId: string): void;
  change(setting: PostSetting, done: string): Promise<void>;
  /** Asks first. */
  remove(
    postId: string,
    words: Record<'title' | 'message' | 'done', string>,
    onDeleted?: () => void,
  ): Promise<void>;
}

function usePostActions(post: Post): PostActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { groupId } = post;
  const { userId } = useSession();
  const manage = useManagePost(post);
  const deletion = useDeletePost(groupId);
  const discardEdits = useDiscardEdits(groupId);
  return {
    isOwner: useGroup(groupId).data?.role === 'owner',
    wrote: ({ author }) => author?.userId === userId,
    edit: (postId) => navigation.navigate('PostEditor', { groupId, postId }),
    change: (setting, done) => manage.mutateAsync(setting).then(() => showToast(done), showError),
    async remove(postId, { done, ...question }, onDeleted) {
      if (!(await confirm({ ...question, action: t('general.delete'), danger: true }))) return;
      try {
        await deletion.mutateAsync(postId);
        await discardEdits(postId);
      } catch (error) {
        return showError(error);
      }
      showToast(done);
      if (navigation.isFocused()) onDeleted?.();
    },
  };
}

/** The first writer edits, closes and deletes. The group's owner pins and deletes. */
export function PostMenu({ post, onGone }: { post: Post; onGone(): void }): ReactNode {
  const { t } = useTranslation();
  const { isOwner, wrote, edit, change, remove } = usePostActions(post);
  const { id, closed, pinned } = post;
  const deletion = {
    title: t('blog.post.deleteTitle'),
    message: t(post.parts.length ? 'blog.post.deleteKeepsParts' : 'blog.post.deleteMessage'),
    done: t('blog.post.deleted'),
  };
  return (
    <ContentMenu
      subject={{ kind: 'post', id, author: post.author, quote: post.title }}
      onBlocked={onGone}
      label={t('general.more')}
      title={post.title}
      items={[
        wrote(post) && { label: t('blog.post.edit'), icon: SquarePen, onPress: () => edit(id) },
        isOwner && {
          label: t(pinned ? 'blog.post.unpin' : 'blog.post.pin'),
          icon: pinned ? PinOff : Pin,
          onPress: () =>
            void change({ pinned: !pinned }, t(pinned ? 'blog.post.nowUnpinned' : 'blog.post.nowPinned')),
        },
        wrote(post) && {
          label: t(closed ? 'blog.part.open' : 'blog.part.close'),
          icon: closed ? LockOpen : Lock,
          onPress: () =>
            void change({ closed: !closed }, t(closed ? 'blog.part.nowOpen' : 'blog.part.nowClosed')),
        },
        (wrote(post) || isOwner) && {
          label: t('blog.post.delete'),
          icon: Trash,
          danger: true,
          onPress: () => void remove(id, deletion, onGone),
        },
      ]}
    />
  );
}

/** Its writer edits and deletes, the post's first writer detaches, and the group's owner deletes. */
export function PartMenu({ post, part }: { post: Post; part: PostPart }): ReactNode {
  const { t } = useTranslation();
  const { isOwner, wrote, edit, change, remove } = usePostActions(post);
  const name = nameOf(part.author, t);
  const deletion = {
    title: t('blog.part.deleteTitle'),
    message: t('blog.post.deleteMessage'),
    done: t('blog.part.deleted'),
  };

  async function detach(): Promise<void> {
    const question = { title: t('blog.part.detachTitle'), message: t('blog.part.detachMessage') };
    if (await confirm({ ...question, action: t('blog.part.detach') }))
      await change({ partId: part.id }, t('blog.part.detached'));
  }

  return (
    <ContentMenu
      subject={{ kind: 'post', id: part.id, author: part.author }}
      label={t('blog.part.options', { name })}
      title={t('blog.part.signature', { name })}
      items={[
        wrote(part) && { label: t('blog.part.edit'), icon: SquarePen, onPress: () => edit(part.id) },
        wrote(post) && { label: t('blog.part.detach'), icon: Unlink, onPress: () => void detach() },
        (wrote(part) || isOwner) && {
          label: t('blog.part.delete'),
          icon: Trash,
          danger: true,
          onPress: () => void remove(part.id, deletion),
        },
      ]}
    />
  );
}
