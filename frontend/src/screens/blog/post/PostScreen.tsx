import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Header } from '../../../components/Header';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { useParamState } from '../../../components/useParamState';
import { PaletteProvider, useAppPalette } from '../../../contexts/palette';
import { PhotoViewer } from '../../../features/photoViewer/PhotoViewer';
import { listedPost, usePost } from '../../../services/posts';
import { paletteOf } from '../../../theme/palettes';
import { isMissing } from '../../../utils/faults';
import { toGroup, type ScreenProps } from '../../../utils/routes';
import { PostMenu } from './PostMenu';
import { PostReader } from './PostReader';

export function PostScreen({ navigation, route }: ScreenProps<'Post'>): ReactNode {
  const { groupId, postId } = route.params;
  const client = useQueryClient();
  const appPalette = useAppPalette();
  const query = usePost(groupId, postId);
  const post = isMissing(query.error) ? undefined : query.data;
  // The card that was tapped knows the look, so the screen wears it while the post loads.
  const look = (post ?? listedPost(client, groupId, postId))?.look;

  const [photoId, showPhoto, keeper] = useParamState(route.params.photoId, (id) =>
    navigation.setParams({ photoId: id }),
  );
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
        {keeper}
      </Screen>
    </PaletteProvider>
  );
}
