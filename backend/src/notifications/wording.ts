import type { NotificationKind } from '@porchlight/common/contracts/notifications';
import type { Language } from '@porchlight/common/locales/languages';
import { sql } from 'drizzle-orm';
import { photoComments } from '../models/comments';
import { groups, profiles } from '../models/groups';
import { notificationBatches as batches } from '../models/notifications';
import { polls } from '../models/polls';
import { posts } from '../models/posts';
import { countedWords, wordsIn } from '../services/translator';
import { burstComments } from './counts';

interface Facts {
  kind: NotificationKind;
  count: number;
  groupId: string;
  groupName: string;
  actorName: string | null;
  title: string | null;
  pollId: string | null;
  postId: string | null;
  /** Where a batch of comments begins. */
  photoId: string | null;
}

/** Select over batches joined to groups. */
export const factColumns = {
  id: batches.id,
  kind: batches.kind,
  groupId: batches.groupId,
  pollId: batches.pollId,
  postId: batches.postId,
  photoId: sql<string | null>`(select ${photoComments.postPhotoId} from ${burstComments}
    and ${batches.kind} = 'comments' order by ${photoComments.createdAt} limit 1)`,
  groupName: groups.name,
  actorName: sql<
    string | null
  >`(select ${profiles.nickname} from ${profiles} where ${profiles.id} = ${batches.actorProfileId})`,
  title: sql<string | null>`coalesce(
    (select ${polls.title} from ${polls} where ${polls.id} = ${batches.pollId}),
    (select ${posts.title} from ${posts} where ${posts.id} = ${batches.postId}))`,
};

export function textOf({ kind, count, groupName, actorName, title }: Facts, language: Language): string {
  const name = actorName ?? wordsIn(language)('general.formerMember');
  const values = { count, title, name, group: groupName };
  return countedWords(language, `inbox.news.${kind}`, values);
}

export function pathOf({ kind, groupId, pollId, postId, photoId }: Facts): string {
  if (postId) return `groups/${groupId}/posts/${postId}${photoId ? `?photoId=${photoId}` : ''}`;
  const section = kind === 'newMember' ? 'members' : 'flash';
  return `groups/${groupId}/${pollId ? `polls/${pollId}` : section}`;
}
