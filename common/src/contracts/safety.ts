import { z } from 'zod';
import { endpoint } from './endpoint';
import { id, instant, prose } from './fields';
import { pageOf } from './paging';
import type { Topic } from './realtime';

export const safetyLimits = { reason: 500, reportsPerDay: 50, blocks: 500 } as const;

export const reportKind = z.enum(['message', 'post', 'comment', 'flashPhoto', 'profile']);
export type ReportKind = z.infer<typeof reportKind>;

export const newReport = z.object({ kind: reportKind, id, reason: prose(0, safetyLimits.reason).optional() });
export type NewReport = z.infer<typeof newReport>;

export const reportsApi = {
  create: endpoint({
    method: 'POST',
    path: '/reports',
    summary:
      'Report something to the operator. While my report of it is open, another only changes the reason',
    body: newReport,
    response: z.object({ id }),
    status: 201,
  }),
};

const blockedPerson = z.object({ userId: id, name: z.string(), createdAt: instant });
export type BlockedPerson = z.infer<typeof blockedPerson>;

/** The data that blocking or unblocking someone changes. */
export const blockTopics: Topic[] = [
  'groups',
  'members',
  'polls',
  'messages',
  'calendar',
  'flash',
  'posts',
  'comments',
  'notifications',
  'search',
];

const block = { path: '/blocks/:userId', params: z.object({ userId: id }) } as const;

export const blocksApi = {
  list: endpoint({
    method: 'GET',
    path: '/blocks',
    summary: 'Everyone whom I blocked, latest first, on one page',
    response: pageOf(blockedPerson),
  }),
  block: endpoint({
    ...block,
    method: 'PUT',
    summary: 'Hide from me what someone in my groups writes and shares. They are not told',
  }),
  unblock: endpoint({ ...block, method: 'DELETE', summary: 'Unblock someone' }),
};
