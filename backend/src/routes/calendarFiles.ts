import type { Readable } from 'node:stream';
import {
  CALENDAR_TYPE,
  calendarFilesApi,
  importLimits,
  subscriptionApi,
} from '@porchlight/common/contracts/calendarFiles';
import { followsApi } from '@porchlight/common/contracts/follows';
import { errorCodes, type FastifyInstance, type FastifyReply } from 'fastify';
import type { Context } from '../context';
import { HttpError } from '../lib/errors';
import { followCalendar, listFollows, refreshFollow, unfollow } from '../services/follows/follows';
import { exportCalendar, exportMeetup } from '../services/ics/exportCalendar';
import { importCalendar } from '../services/ics/importCalendar';
import { listImports, removeImport } from '../services/ics/imports';
import {
  createSubscription,
  getSubscription,
  readFeed,
  revokeSubscription,
  updateSubscription,
} from '../services/ics/subscription';
import { serve } from './serve';

const sendCalendar = (reply: FastifyReply, name: string, file: string | Buffer | Readable): FastifyReply =>
  reply
    .type(`${CALENDAR_TYPE}; charset=utf-8`)
    .header('content-disposition', `attachment; filename="${name}.ics"`)
    .send(file);

export function calendarImportRoute(app: FastifyInstance, context: Context): void {
  // Pickers and tools label a calendar file with all sorts of types, so only its bytes count.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_, file, done) => done(null, file));
  app.setErrorHandler((error) => {
    const tooLarge = error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE;
    throw tooLarge ? new HttpError(413, 'calendarTooLarge', { limit: importLimits.megabytes }) : error;
  });
  serve(app, calendarFilesApi.import, ({ viewer, query }, _, { body }) =>
    importCalendar(context, viewer, Buffer.isBuffer(body) ? body : Buffer.alloc(0), query),
  );
}

export function calendarFileRoutes(app: FastifyInstance, context: Context): void {
  serve(app, calendarFilesApi.imports, ({ viewer, query }) => listImports(context, viewer, query.cursor));
  serve(app, calendarFilesApi.removeImport, ({ viewer, params }) => removeImport(context, viewer, params.id));
  serve(app, calendarFilesApi.export, async ({ viewer }, reply) =>
    sendCalendar(reply, 'porchlight', exportCalendar(context, viewer.id)),
  );
  serve(app, calendarFilesApi.exportMeetup, async ({ viewer, params }, reply) =>
    sendCalendar(reply, 'meetup', await exportMeetup(context, viewer, params.id)),
  );

  serve(app, subscriptionApi.get, ({ viewer }) => getSubscription(context, viewer));
  serve(app, subscriptionApi.create, ({ viewer }) => createSubscription(context, viewer));
  serve(app, subscriptionApi.update, ({ viewer, body }) => updateSubscription(context, viewer, body));
  serve(app, subscriptionApi.revoke, ({ viewer }) => revokeSubscription(context, viewer));
  serve(app, subscriptionApi.feed, async ({ params }, reply) =>
    sendCalendar(reply, 'meetups', await readFeed(context, params.secret)),
  );
}

export function followRoutes(app: FastifyInstance, context: Context): void {
  const queued = { cost: 'queued' } as const;
  serve(app, followsApi.create, ({ viewer, body }) => followCalendar(context, viewer, body), queued);
  serve(app, followsApi.refresh, ({ viewer, params }) => refreshFollow(context, viewer, params.id), queued);
  serve(app, followsApi.list, ({ viewer }) => listFollows(context, viewer));
  serve(app, followsApi.remove, ({ viewer, params }) => unfollow(context, viewer, params.id));
}
