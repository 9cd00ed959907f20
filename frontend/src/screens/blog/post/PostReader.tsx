import { COMMENT_LENGTH, postCommentsApi, type PostComment } from '@porchlight/common/contracts/comments';
import { writersOf, type Post, type PostPart, type PostPhoto } from '@porchlight/common/contracts/posts';
import { THREAD_ANCHOR } from '@porchlight/common/rules/screenPaths';
import { useNavigation } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Composer } from '../../../components/Composer';
import { useSending, withOutbound, type UnsentStore } from '../../../features/comments/useSending';
import { useDiscardGuard } from '../../../features/forms/useDiscardGuard';
import { useMarkSeen } from '../../../features/notifications/useMarkSeen';
import type { PhotoDrawing } from '../../../features/posts/ArticlePhotos';
import { articleRows, extraRow, type ArticleRow } from '../../../features/posts/articleRows';
import { PartSignature } from '../../../features/posts/PartSignature';
import { PostArticle } from '../../../features/posts/PostArticle';
import { useEntry } from '../../../services/calendar';
import { call } from '../../../services/client/api';
import { usePostComments } from '../../../services/comments';
import { useMarkPostRead, useRelatedToPost } from '../../../services/posts';
import { useOnline } from '../../../utils/appState';
import { isMissing } from '../../../utils/errors';
import { namedEntry } from '../../../utils/routes';
import { nameOf } from '../../../utils/text';
import { PhotoButton } from '../PhotoButton';
import { AdjacentPosts, PostEnding } from './PostEnding';
import { PartMenu } from './PostMenus';
import { ThreadComment, ThreadHeading } from './Thread';

export const photosWithParts = (post: Post): PostPhoto[] =>
  [post, ...post.parts].flatMap(({ photos }) => photos);

function PartHeading({ post, part }: { post: Post; part: PostPart }): ReactNode {
  const { t } = useTranslation();
  const signature = t('blog.part.signature', { name: nameOf(part.author, t) });
  return (
    <PartSignature
      author={part.author}
      label={part.title === post.title ? signature : `${signature}: ${part.title}`}
    >
      <PartMenu post={post} part={part} />
    </PartSignature>
  );
}

const partRows = (post: Post): ArticleRow[] =>
  post.parts.flatMap((part) => [
    extraRow('part', <PartHeading post={post} part={part} />, part.id),
    ...articleRows(part.body),
  ]);

function drawingOf(post: Post, onOpen: (photoId: string) => void): PhotoDrawing {
  const stored = new Map(photosWithParts(post).map((photo) => [photo.mediaId, photo]));
  return {
    shapeOf: ({ mediaId }) => stored.get(mediaId),
    creditOf: ({ mediaId }) => stored.get(mediaId)?.credit,
    drawPhoto({ mediaId }, { left, top, ...box }) {
      const photo = stored.get(mediaId);
      return photo && <PhotoButton photo={photo} {...box} onOpen={onOpen} />;
    },
  };
}

/** Again for each part that arrives while it is open. */
function useMarkRead({ groupId, id, parts }: Post): void {
  const online = useOnline();
  const { mutate: markRead } = useMarkPostRead(groupId);
  const lastPartId = parts.at(-1)?.id;
  useEffect(() => {
    if (online) markRead(id);
  }, [online, markRead, id, lastPartId]);
}

/** The id of the part or comment to bring into view: the address's, and then each comment that I send. */
function useScrollTarget(
  post: Post,
  thread: UseInfiniteQueryResult<PostComment[]>,
  anchor?: string,
  sendingId?: string,
): string | undefined {
  const { data: comments = [], hasNextPage, isFetching, isError, fetchNextPage } = thread;
  const [target, setTarget] = useState({ anchor, id: anchor });
  const latest = comments.at(-1);
  if (anchor !== target.anchor) setTarget({ anchor, id: anchor });
  else if (sendingId && sendingId !== target.id) setTarget({ anchor, id: sendingId });
  else if (target.id === THREAD_ANCHOR && latest && !isFetching) setTarget({ anchor, id: latest.id });

  // A comment that a search found may be on an earlier page.
  const isLoaded =
    !anchor || anchor === THREAD_ANCHOR || [...post.parts, ...comments].some(({ id }) => id === anchor);
  useEffect(() => {
    if (!isLoaded && hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [isLoaded, comments.length, hasNextPage, isFetching, isError, fetchNextPage]);
  return target.id;
}

interface Props {
  post: Post;
  anchor?: string;
  unsent: UnsentStore;
  /** By the photo viewer, which has a comment box of its own. */
  isCovered: boolean;
  onOpenPhoto(photoId: string): void;
}

export function PostReader({ post, anchor, unsent, isCovered, onOpenPhoto }: Props): ReactNode {
  const { groupId, id: postId } = post;
  const { t } = useTranslation();
  const navigation = useNavigation();
  useMarkRead(post);

  // What a post ends with is fetched as the reader comes near it, so a long thread costs nothing on opening.
  const [isNearEnd, setIsNearEnd] = useState(!!anchor);
  const related = useRelatedToPost(groupId, postId, isNearEnd).data;
  const thread = usePostComments(groupId, postId, isNearEnd);
  const { typed, outbound, boxKey, onChangeText, send } = useSending(
    groupId,
    { postId },
    unsent,
    thread.data,
  );
  useDiscardGuard(!!typed.trim(), useRef(false));

  const [showsThread, setShowsThread] = useState(false);
  const latest = thread.data?.at(-1);
  useMarkSeen(showsThread ? latest?.createdAt : undefined, (upTo) =>
    call(postCommentsApi.markSeen, { body: { postId, upTo } }),
  );

  const scrollTo = useScrollTarget(post, thread, anchor, outbound.at(-1)?.id);
  const parts = partRows(post);
  const ending = [
    extraRow('ending', <PostEnding post={post} attendees={related?.attendees} />),
    extraRow('thread', <ThreadHeading thread={thread} total={post.commentCount} />),
    ...withOutbound(thread.data, outbound).map((comment) =>
      extraRow(
        'comment',
        <ThreadComment
          groupId={groupId}
          comment={comment}
          highlighted={comment.id === anchor}
          onOpenPhoto={onOpenPhoto}
        />,
        comment.id,
      ),
    ),
    ...(related ? [extraRow('adjacent', <AdjacentPosts related={related} />)] : []),
  ];

  const { linkedEntryType: kind, linkedEntryId: entryId, linkedOccurrenceStart: occurrenceStart } = post;
  const linked = namedEntry({ kind, entryId, occurrenceStart });
  const entry = isMissing(useEntry(linked).error) ? undefined : linked;
  return (
    <>
      <PostArticle
        {...drawingOf(post, onOpenPhoto)}
        title={post.title}
        date={post.date}
        writers={writersOf(post)}
        look={post.look}
        body={post.body}
        link={post.link}
        onLinkPress={
          entry &&
          (() =>
            entry.kind === 'meetup'
              ? navigation.navigate('Poll', { groupId, pollId: entry.entryId })
              : navigation.navigate('Entry', entry))
        }
        after={[...parts, ...ending]}
        scrollTo={scrollTo}
        onNearEnd={() => setIsNearEnd(true)}
        onRowsInView={(rows) => setShowsThread(rows.some(({ type }) => type === 'comment'))}
      />
      {isNearEnd && !isCovered && (
        <Composer
          key={boxKey}
          label={t('blog.thread.write')}
          maxLength={COMMENT_LENGTH}
          initialText={typed}
          onChangeText={onChangeText}
          onSend={send}
        />
      )}
    </>
  );
}
