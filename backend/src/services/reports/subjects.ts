import type { ReportKind } from '@porchlight/common/contracts/safety';
import { and, eq, gt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '../../context';
import { chatMessages, isMessageKept } from '../../models/chat';
import { photoComments } from '../../models/comments';
import { flashPhotos } from '../../models/flash';
import { profiles } from '../../models/groups';
import { postPhotos, posts } from '../../models/posts';
import { deleteMessage } from '../chat/sending';
import { removeComment } from '../comments';
import { removeFlashPhoto } from '../flash/sharing';
import { resetProfile } from '../groups/profiles';
import { removePost } from '../posts/write';
import type { Viewer } from '../sessions';

interface SubjectRules {
  /** For the operator, whose mail and command are in English. */
  noun: string;
  table: PgTable & Record<'id' | 'groupId', PgColumn>;
  profileId: PgColumn;
  words?: SQLWrapper;
  mediaIds?: SQL;
  /** For a row that outlasts what members see of it. */
  isThere?(now: Date): SQL;
  /** What the group's owner does to remove it. */
  remove(context: Context, owner: Viewer, id: string): Promise<void>;
}

export const subjectRules: Record<ReportKind, SubjectRules> = {
  message: {
    noun: 'message',
    table: chatMessages,
    profileId: chatMessages.profileId,
    words: chatMessages.text,
    isThere: () => isMessageKept,
    remove: deleteMessage,
  },
  post: {
    noun: 'post',
    table: posts,
    profileId: posts.authorProfileId,
    words: sql`${posts.title} || chr(10) || ${posts.plainText}`,
    mediaIds: sql`array(select ${postPhotos.mediaId} from ${postPhotos} where ${postPhotos.postId} = ${posts.id})`,
    remove: (context, owner, id) => removePost(context, owner, id, true),
  },
  comment: {
    noun: 'comment',
    table: photoComments,
    profileId: photoComments.profileId,
    words: photoComments.text,
    isThere: (now) => sql`not exists (select from ${flashPhotos}
      where ${flashPhotos.id} = ${photoComments.flashPhotoId} and ${flashPhotos.expiresAt} <= ${now})`,
    remove: removeComment,
  },
  flashPhoto: {
    noun: 'flash photo',
    table: flashPhotos,
    profileId: flashPhotos.uploaderProfileId,
    mediaIds: sql`array[${flashPhotos.mediaId}]`,
    isThere: (now) => gt(flashPhotos.expiresAt, now),
    remove: removeFlashPhoto,
  },
  profile: {
    noun: 'profile',
    table: profiles,
    profileId: profiles.id,
    words: profiles.nickname,
    mediaIds: sql`array_remove(array[${profiles.avatarMediaId}], null)`,
    remove: resetProfile,
  },
};

interface Subject {
  groupId: string;
  authorId: string | null;
  words: string;
  mediaIds: string[];
}

/** What a report is about, as it stands now. It checks no access. */
export async function findSubject(
  { db, clock }: Context,
  kind: ReportKind,
  id: string,
): Promise<Subject | undefined> {
  const { table, profileId, words = sql`''`, mediaIds = sql`'{}'::uuid[]`, isThere } = subjectRules[kind];
  const author = alias(profiles, 'author');
  const [subject] = await db
    .select({
      groupId: sql<string>`${table.groupId}`,
      authorId: author.userId,
      words: sql<string>`${words}`,
      mediaIds: sql<string[]>`${mediaIds}`,
    })
    .from(table)
    .leftJoin(author, eq(author.id, profileId))
    .where(and(eq(table.id, id), isThere?.(clock.now())));
  return subject;
}
