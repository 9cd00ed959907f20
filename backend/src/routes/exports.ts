import type { Readable } from 'node:stream';
import { exportsApi } from '@porchlight/common/contracts/exports';
import { MINUTE } from '@porchlight/common/durations';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Context } from '../context';
import { exportBlog, measureBlog } from '../services/exports/blog';
import { exportCalendarInParts, measureCalendar } from '../services/exports/calendar';
import { exportMyData, measureMyData } from '../services/exports/myData';
import { serve } from './serve';

/** A client that reads nothing for this long is dropped, which frees its open file. */
const MAX_STALL = 2 * MINUTE;

function sendZip(reply: FastifyReply, fileName: string, zip: Readable): FastifyReply {
  reply.raw.setTimeout(MAX_STALL);
  return reply
    .type('application/zip')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(zip);
}

export function exportRoutes(app: FastifyInstance, context: Context): void {
  serve(
    app,
    exportsApi.blog,
    async ({ viewer, params, query }, reply) =>
      sendZip(reply, 'porchlight-blog.zip', await exportBlog(context, viewer, params.id, query.zone)),
    { cost: 'export' },
  );
  serve(app, exportsApi.blogSize, ({ viewer, params }) => measureBlog(context, viewer, params.id));
  serve(
    app,
    exportsApi.calendar,
    async ({ viewer }, reply) =>
      sendZip(reply, 'porchlight-calendar.zip', await exportCalendarInParts(context, viewer)),
    { cost: 'export' },
  );
  serve(app, exportsApi.calendarSize, ({ viewer }) => measureCalendar(context, viewer), { cost: 'queued' });
  serve(
    app,
    exportsApi.mine,
    async ({ viewer }, reply) => sendZip(reply, 'porchlight-data.zip', await exportMyData(context, viewer)),
    { cost: 'export' },
  );
  serve(app, exportsApi.mineSize, ({ viewer }) => measureMyData(context, viewer));
}
