import type { Page } from '@porchlight/common/contracts/paging';
import type { Hit, SearchRequest } from '@porchlight/common/contracts/search';
import { limits } from '@porchlight/common/limits';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../database/sql';
import { AFTER_ALL, byTimeAndId, readCursor, toPage } from '../../lib/paging';
import type { Serializable } from '../../lib/serializable';
import { memberships } from '../../models/groups';
import { requireAccess, requirePremium } from '../access';
import type { Viewer } from '../sessions';
import { findCandidates, type Candidate } from './candidates';
import { findTerm, markMatches, parseQuery, snippetOf, type SearchQuery } from './query';
import { fold } from './words';

/** Bounds one request's work when candidates keep failing the exact check. The cursor carries on from there. */
const MAX_ROUNDS = 10;

function asHit(candidate: Candidate, query: SearchQuery): Serializable<Hit> | undefined {
  const { kind, id, groupId, pollId, postId, title, text, author, at } = candidate;
  // A message shows its meetup's title, and a comment its post's, but neither is found by it.
  const ownTitle = kind !== 'message' && kind !== 'comment';
  const folded = fold(text);
  const foldedTitle = ownTitle ? fold(title) : '';
  if (!query.terms.every((term) => findTerm(foldedTitle, term) ?? findTerm(folded, term))) return undefined;
  const markedSnippet = snippetOf(text, folded, query);
  return {
    kind,
    id,
    groupId,
    pollId,
    postId,
    title,
    author,
    snippet: markedSnippet.map((run) => run.text).join(''),
    markedTitle: ownTitle ? markMatches(title, query) : [{ text: title, matches: false }],
    markedSnippet,
    createdAt: new Date(at),
  };
}

const groupsOfUser = prepared('groups_to_search', (db) =>
  db
    .select({ groupId: memberships.groupId })
    .from(memberships)
    .where(eq(memberships.userId, sql.placeholder('userId'))),
);

async function groupsToSearch(context: Context, viewer: Viewer, groupId?: string): Promise<string[]> {
  if (groupId) return [(await requireAccess(context, viewer, { groupId })).record.groupId];
  const mine = await groupsOfUser(context.db).execute({ userId: viewer.id });
  return mine.map((membership) => membership.groupId);
}

export async function search(
  context: Context,
  viewer: Viewer,
  request: SearchRequest,
  cursor?: string,
): Promise<Page<Serializable<Hit>>> {
  requirePremium(viewer);
  const query = parseQuery(request.query);
  const groupIds = await groupsToSearch(context, viewer, request.groupId);
  const page: Page<Serializable<Hit>> = { items: [], nextCursor: null };
  if (query.terms.length === 0 || groupIds.length === 0) return page;

  const kind = request.kind ?? (request.withComments ? 'all' : 'allButComments');
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const [beforeAt, beforeId] = readCursor(byTimeAndId, page.nextCursor ?? cursor) ?? AFTER_ALL;
    const rows = await findCandidates(context.db, kind, {
      blockedProfileIds: viewer.blockedProfileIds,
      tsquery: query.tsquery,
      groupIds,
      beforeAt,
      beforeId,
    });
    const candidates = toPage(rows, limits.pageSize, (row) => [new Date(row.at), row.id]);
    page.items.push(...candidates.items.flatMap((candidate) => asHit(candidate, query) ?? []));
    page.nextCursor = candidates.nextCursor;
    if (!page.nextCursor || page.items.length >= limits.pageSize / 2) break;
  }
  return page;
}
