import type { Post } from '@porchlight/common/contracts/posts';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import type { PhotoDrawing } from '../../../features/posts/ArticlePhotos';
import { PostArticle } from '../../../features/posts/PostArticle';
import { useEntry } from '../../../services/calendar';
import { useGroup } from '../../../services/groups';
import { useMarkPostRead } from '../../../services/posts';
import { useOnline } from '../../../utils/appState';
import { isMissing } from '../../../utils/errors';
import { namedEntry } from '../../../utils/routes';
import { PhotoButton } from '../PhotoButton';
import { Hearts } from './Hearts';

interface Props {
  post: Post;
  onOpenPhoto(photoId: string): void;
}

export function PostReader({ post, onOpenPhoto }: Props): ReactNode {
  const navigation = useNavigation();
  const me = useGroup(post.groupId).data?.activeProfile;

  const online = useOnline();
  const { mutate: markRead } = useMarkPostRead(post.groupId);
  useEffect(() => {
    if (online) markRead(post.id);
  }, [online, markRead, post.id]);

  const stored = new Map(post.photos.map((photo) => [photo.mediaId, photo]));
  const drawing: PhotoDrawing = {
    shapeOf: ({ mediaId }) => stored.get(mediaId),
    drawPhoto({ mediaId }, { left, top, ...box }) {
      const photo = stored.get(mediaId);
      return photo && <PhotoButton photo={photo} {...box} onOpen={onOpenPhoto} />;
    },
  };

  const { linkedEntryType: kind, linkedEntryId: entryId, linkedOccurrenceStart: occurrenceStart } = post;
  const linked = namedEntry({ kind, entryId, occurrenceStart });
  const entry = isMissing(useEntry(linked).error) ? undefined : linked;
  return (
    <PostArticle
      {...drawing}
      title={post.title}
      date={post.date}
      author={post.author}
      look={post.look}
      body={post.body}
      link={post.link}
      onLinkPress={
        entry &&
        (() =>
          entry.kind === 'meetup'
            ? navigation.navigate('Poll', { groupId: post.groupId, pollId: entry.entryId })
            : navigation.navigate('Entry', entry))
      }
      footer={me && <Hearts post={post} me={me} />}
    />
  );
}
