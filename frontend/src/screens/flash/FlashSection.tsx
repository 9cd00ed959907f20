import type { Author } from '@porchlight/common/contracts/author';
import { flashApi, type FlashPhoto } from '@porchlight/common/contracts/flash';
import type { Group } from '@porchlight/common/contracts/groups';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import Camera from 'lucide-react-native/icons/camera';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Row } from '../../components/Row';
import { Footer } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/session';
import { useMarkSeen } from '../../features/notifications/useMarkSeen';
import { call } from '../../services/client/api';
import { useFlashRolls } from '../../services/flash';
import { useUploads } from '../../services/transfers/uploads';
import { space } from '../../theme/scales';
import type { GroupsTabRoutes } from '../../utils/routes';
import { FlashGrid } from './FlashGrid';
import { FlashViewer } from './FlashViewer';
import { SelectionBar } from './SelectionBar';
import { UploadBar } from './UploadBar';
import { useFlashActions } from './useFlashActions';

interface Selection {
  /** Undefined while no selection is being made. */
  ids?: ReadonlySet<string>;
  begin(): void;
  /** Begins a selection if need be. */
  toggle(id: string): void;
  end(): void;
}

function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const toggle = (id: string): void => {
    setIds((before) => {
      const after = new Set(before);
      return after.delete(id) ? after : after.add(id);
    });
  };
  const end = (): void => setIds(undefined);
  return { ids, toggle, end, begin: () => setIds(new Set()) };
}

type GroupScreen = StackScreenProps<GroupsTabRoutes, 'Group'>;

const SKELETON = [32, 136, 136];

export function FlashSection({ group: { id: groupId, ownerId } }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const query = useFlashRolls(groupId);
  const { data: rolls, hasNextPage, isFetchingNextPage, fetchNextPage } = query;
  const pages = { hasNextPage, isFetchingNextPage, fetchNextPage };
  const photos = rolls?.flatMap((roll) => roll.photos) ?? [];
  const uploadIds = useUploads(
    useShallow((uploads) =>
      Object.values(uploads)
        .filter((upload) => upload.purpose === 'flash' && upload.groupId === groupId)
        .map(({ mediaId }) => mediaId)
        .filter((mediaId) => !photos.some((photo) => photo.mediaId === mediaId)),
    ),
  );
  const navigation = useNavigation<GroupScreen['navigation']>();
  const openId = useRoute<GroupScreen['route']>().params.photoId;
  const setOpenId = (photoId?: string): void => navigation.setParams({ photoId });
  const selection = useSelection();
  // Starting a selection redraws every tile, so the bar below answers first.
  const tickedIds = useDeferredValue(selection.ids);
  const pressTile = selection.ids ? selection.toggle : (id: string) => setOpenId(id);
  useMarkSeen(rolls?.[0]?.lastSharedAt, (upTo) => call(flashApi.markSeen, { body: { groupId, upTo } }));

  const uploaderOf = (photo: FlashPhoto): Author | null =>
    rolls?.find(({ uploader }) => uploader.id === photo.uploaderProfileId)?.uploader ?? null;
  const isMine = (photo: FlashPhoto): boolean => uploaderOf(photo)?.userId === userId;
  const canKeep = (photo: FlashPhoto): boolean => photo.allowsPosts || isMine(photo);
  const canRemove = (photo: FlashPhoto): boolean => ownerId === userId || isMine(photo);
  const actions = useFlashActions(groupId, uploaderOf, selection.end);

  function drawFooter(): ReactNode {
    if (actions.keep.isPending) {
      return (
        <Row style={styles.keeping}>
          <Spinner />
          <Text tone="muted">{t('flash.keeping')}</Text>
        </Row>
      );
    }
    if (!selection.ids || !photos.length)
      return <UploadBar groupId={groupId} onSelect={photos.length ? selection.begin : undefined} />;
    const selected = photos.filter(({ id }) => selection.ids?.has(id));
    return (
      <SelectionBar
        photos={selected}
        actions={actions}
        areMine={selected.every(isMine)}
        canKeep={selected.every(canKeep)}
        canRemove={selected.every(canRemove)}
        onEnd={selection.end}
      />
    );
  }

  return (
    <>
      <View style={styles.body}>
        <Loaded query={query} skeleton={SKELETON}>
          {(loaded) =>
            loaded.length || uploadIds.length ? (
              <FlashGrid
                {...pages}
                groupId={groupId}
                rolls={loaded}
                uploadIds={uploadIds}
                selectedIds={tickedIds}
                onPress={pressTile}
                onToggle={selection.toggle}
              />
            ) : (
              <ScrollView contentContainerStyle={styles.empty}>
                <EmptyState icon={Camera} text={t('flash.empty')} />
              </ScrollView>
            )
          }
        </Loaded>
      </View>
      <Footer style={styles.footer}>{drawFooter()}</Footer>
      <FlashViewer
        groupId={groupId}
        photos={photos}
        pages={pages}
        openId={openId}
        actions={actions}
        uploaderOf={uploaderOf}
        canKeep={canKeep}
        canRemove={canRemove}
        onClose={() => setOpenId(undefined)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  empty: { flexGrow: 1 },
  footer: { gap: space.xs, paddingTop: space.xs },
  keeping: { minHeight: 96, justifyContent: 'center' },
});
