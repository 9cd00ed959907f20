import type { Author } from '@porchlight/common/contracts/author';
import type { FlashPhoto } from '@porchlight/common/contracts/flash';
import BookPlus from 'lucide-react-native/icons/book-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import type { Pages } from '../../components/List';
import { useSession } from '../../contexts/session';
import { PhotoViewer } from '../../features/photos/viewer/PhotoViewer';
import { ContentMenu } from '../../features/safety/ContentMenu';
import { describeTimeLeft } from '../../utils/dates';
import { useNow } from '../../utils/serverClock';
import { nameOf } from '../../utils/text';
import type { FlashActions } from './useFlashActions';

interface Props {
  groupId: string;
  photos: FlashPhoto[];
  pages: Pages;
  openId: string | undefined;
  actions: FlashActions;
  uploaderOf(photo: FlashPhoto): Author | null;
  canKeep(photo: FlashPhoto): boolean;
  canRemove(photo: FlashPhoto): boolean;
  onClose(): void;
}

export function FlashViewer({
  actions: { keep, remove },
  uploaderOf,
  canKeep,
  canRemove,
  ...viewer
}: Props): ReactNode {
  const { t } = useTranslation();
  const minute = useNow();
  const { userId } = useSession();
  const isMine = (photo: FlashPhoto): boolean => uploaderOf(photo)?.userId === userId;
  return (
    <PhotoViewer
      {...viewer}
      kind="flash"
      describe={(photo) => ({
        title: nameOf(uploaderOf(photo), t),
        subtitle: describeTimeLeft(photo.expiresAt, minute, t),
      })}
      actions={(photo, leave) => (
        <>
          {isMine(photo) && (
            <IconButton icon={Trash} label={t('general.remove')} onPress={() => remove.mutate([photo])} />
          )}
          {canKeep(photo) && (
            <IconButton
              icon={BookPlus}
              label={t('flash.keep')}
              onPress={() => leave(() => keep.mutate([photo]))}
            />
          )}
          {!isMine(photo) && (
            <ContentMenu
              subject={{ kind: 'flashPhoto', id: photo.id, author: uploaderOf(photo) }}
              label={t('safety.photoOptions')}
              title={t('safety.photoOptions')}
              items={[
                canRemove(photo) && {
                  label: t('general.remove'),
                  icon: Trash,
                  danger: true,
                  onPress: () => remove.mutate([photo]),
                },
              ]}
            />
          )}
        </>
      )}
    />
  );
}
