import type { PhotoAttrs } from '@porchlight/common/contracts/postBody';
import { writersOf, type Post, type PostPhoto } from '@porchlight/common/contracts/posts';
import type { PhotoBox } from '@porchlight/common/rules/photoLayout';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/palette';
import { DraftPhoto } from '../../features/photos/LocalPhoto';
import { PartSignature } from '../../features/posts/PartSignature';
import { PostArticle } from '../../features/posts/PostArticle';
import { useGroup } from '../../services/groups';
import { postKey } from '../../services/posts';
import { nameOf } from '../../utils/text';
import { useBackToClose, useEditing } from './sessionContext';

/** The real post view, laid over the page. */
export function DraftPreview({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { groupId, postId, partOf, title, date, look, body, link, credits } = useEditing(
    (state) => state.draft,
  );
  const activeProfile = useGroup(groupId).data?.activeProfile;
  const published = useQueryClient().getQueryData<Post>(postKey(groupId, postId));
  const author = published?.author ?? activeProfile ?? null;
  useBackToClose(onClose);
  const creditOf = ({ mediaId }: PhotoAttrs): PostPhoto['credit'] =>
    credits?.[mediaId]
      ? { author: credits[mediaId] }
      : published?.photos.find((photo) => photo.mediaId === mediaId)?.credit;
  const drawPhoto = (photo: PhotoAttrs, { left, top, ...frame }: PhotoBox): ReactNode => (
    <DraftPhoto
      {...frame}
      mediaId={photo.mediaId}
      shape={photo}
      label={photo.caption || t('editor.photo.name')}
    />
  );
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: usePalette().ground }]}>
      <PostArticle
        title={title.trim() || t('editor.drafts.untitled')}
        date={date}
        writers={published ? writersOf(published) : [author]}
        head={
          partOf ? (
            <PartSignature author={author} label={t('blog.part.signature', { name: nameOf(author, t) })} />
          ) : undefined
        }
        look={look}
        body={body}
        link={link}
        creditOf={creditOf}
        drawPhoto={drawPhoto}
      />
    </View>
  );
}
