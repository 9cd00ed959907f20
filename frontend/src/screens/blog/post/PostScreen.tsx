import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore } from 'zustand';
import { copyText, showToast } from '../../../components/feedback';
import { Header } from '../../../components/Header';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { PaletteProvider, useAppPalette } from '../../../contexts/palette';
import type { UnsentStore } from '../../../features/comments/useSending';
import { PhotoViewer } from '../../../features/photos/viewer/PhotoViewer';
import { HeaderOverCover } from '../../../features/posts/HeaderOverCover';
import { listedPost, usePost } from '../../../services/posts';
import { paletteOf } from '../../../theme/palettes';
import { isMissing } from '../../../utils/errors';
import { toGroup, type ScreenProps } from '../../../utils/routes';
import { nameOf } from '../../../utils/text';
import { PostMenu, ShareButton } from './PostMenus';
import { photosWithParts, PostReader } from './PostReader';

export function PostScreen({ navigation, route }: ScreenProps<'Post'>): ReactNode {
  const { groupId, postId, photoId, anchor } = route.params;
  const { t } = useTranslation();
  const client = useQueryClient();
  const appPalette = useAppPalette();
  // A part's address opens its post, at that part.
  const partOf = usePost(groupId, postId).data?.partOf;
  const query = usePost(groupId, partOf ?? postId);
  const isGone = isMissing(query.error);
  const post = isGone ? undefined : query.data;
  // The card that was tapped knows the look, so the screen has it while the post loads.
  const look = (post ?? listedPost(client, groupId, postId))?.look;

  const [unsent] = useState((): UnsentStore => createStore(() => ({})));
  useEffect(() => {
    const text = Object.values(unsent.getState())[0]?.text.trim();
    if (!isGone || !text) return;
    showToast(t('blog.thread.notSent'), {
      label: t('blog.thread.copy'),
      onPress: () => void copyText(text, t('blog.thread.copied')),
    });
  }, [isGone, unsent, t]);

  const showPhoto = (id?: string): void => navigation.setParams({ photoId: id });
  const leave = (): void =>
    navigation.canGoBack() ? navigation.goBack() : navigation.navigate(...toGroup(groupId, 'blog'));

  return (
    <PaletteProvider value={look ? paletteOf(look.colours) : appPalette}>
      <Screen>
        <HeaderOverCover
          header={
            <Header onBack={leave}>
              {post && <ShareButton post={post} />}
              {post && <PostMenu post={post} onGone={leave} />}
            </Header>
          }
        >
          <Loaded query={query} skeleton={[38, 32, 78, 240]}>
            {(loaded) => (
              <PostReader
                key={loaded.id}
                post={loaded}
                anchor={partOf ? postId : anchor}
                unsent={unsent}
                isCovered={!!photoId}
                onOpenPhoto={showPhoto}
              />
            )}
          </Loaded>
        </HeaderOverCover>
        {post && (
          <PhotoViewer
            groupId={groupId}
            kind="post"
            photos={photosWithParts(post)}
            openId={photoId}
            onClose={() => showPhoto(undefined)}
            describe={({ credit }) => ({
              title: post.title,
              subtitle: credit ? t('flash.photoBy', { name: nameOf(credit.author, t) }) : undefined,
            })}
          />
        )}
      </Screen>
    </PaletteProvider>
  );
}
