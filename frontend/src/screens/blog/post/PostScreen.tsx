import type { Post } from '@porchlight/common/contracts/posts';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, showError, showToast } from '../../../components/feedback';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Loaded } from '../../../components/Loaded';
import { MenuSheet } from '../../../components/MenuSheet';
import { Screen } from '../../../components/Screen';
import { PaletteProvider, useAppPalette } from '../../../contexts/palette';
import { useSession } from '../../../contexts/session';
import { PhotoViewer } from '../../../features/photos/viewer/PhotoViewer';
import { useDiscardEdits } from '../../../features/posts/useDrafts';
import { useGroup } from '../../../services/groups';
import { listedPost, useDeletePost, usePost } from '../../../services/posts';
import { paletteOf } from '../../../theme/palettes';
import { isMissing } from '../../../utils/errors';
import { toGroup, type ScreenProps } from '../../../utils/routes';
import { PostReader } from './PostReader';

/** The author edits and deletes, and the group's owner deletes. Other readers get no menu. */
function PostMenu({ post, onDeleted }: { post: Post; onDeleted(): void }): ReactNode {
  const { t } = useTranslation();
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
      showError(error);
    }
  }

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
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
            icon: SquarePen,
            onPress: () => navigation.navigate('PostEditor', { groupId, postId }),
          },
          { label: t('blog.post.delete'), icon: Trash, danger: true, onPress: () => void remove() },
        ]}
      />
    </>
  );
}

export function PostScreen({ navigation, route }: ScreenProps<'Post'>): ReactNode {
  const { groupId, postId, photoId } = route.params;
  const client = useQueryClient();
  const appPalette = useAppPalette();
  const query = usePost(groupId, postId);
  const post = isMissing(query.error) ? undefined : query.data;
  // The card that was tapped knows the look, so the screen has it while the post loads.
  const look = (post ?? listedPost(client, groupId, postId))?.look;

  const showPhoto = (id?: string): void => navigation.setParams({ photoId: id });
  const leave = (): void =>
    navigation.canGoBack() ? navigation.goBack() : navigation.navigate(...toGroup(groupId, 'blog'));

  return (
    <PaletteProvider value={look ? paletteOf(look.colours) : appPalette}>
      <Screen>
        <Header onBack={leave}>{post && <PostMenu post={post} onDeleted={leave} />}</Header>
        <Loaded query={query} skeleton={[38, 32, 78, 240]}>
          {(loaded) => <PostReader key={loaded.id} post={loaded} onOpenPhoto={showPhoto} />}
        </Loaded>
        {post && (
          <PhotoViewer
            groupId={groupId}
            kind="post"
            photos={post.photos}
            openId={photoId}
            onClose={() => showPhoto(undefined)}
            describe={() => ({ title: post.title })}
          />
        )}
      </Screen>
    </PaletteProvider>
  );
}
