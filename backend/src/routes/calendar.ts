import { calendarApi } from '@porchlight/common/contracts/calendar';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { listEntries } from '../services/calendar/entries';
import { getEntry } from '../services/calendar/oneEntry';
import { listReminders } from '../services/calendar/reminders';
import { serve } from './serve';

export function calendarRoutes(app: FastifyInstance, context: Context): void {
  serve(app, calendarApi.list, ({ viewer, query }) => listEntries(context, viewer, query));
  serve(app, calendarApi.entry, ({ viewer, params, query }) =>
    getEntry(context, viewer, { ...params, ...query }),
  );
  serve(app, calendarApi.reminders, ({ viewer, query }) => listReminders(context, viewer, query.zone));
}
