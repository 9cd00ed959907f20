import { calendarApi } from '@porchlight/common/contracts/calendar';
import { eventsApi } from '@porchlight/common/contracts/events';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { listEntries } from '../services/calendar/entries';
import { getEntry } from '../services/calendar/oneEntry';
import { listReminders } from '../services/calendar/reminders';
import { searchCalendar } from '../services/calendar/search';
import { assumeZone } from '../services/devices';
import { copyEvent, createEvent } from '../services/events/create';
import { editEvent } from '../services/events/edit';
import { deleteEvent, eraseAllDeletions, eraseDeletion, listDeletions } from '../services/events/remove';
import { undoDeletion } from '../services/events/restore';
import { undoEdit } from '../services/events/undoEdit';
import { serve } from './serve';

export function calendarRoutes(app: FastifyInstance, context: Context): void {
  serve(app, calendarApi.list, async ({ viewer, query }) => {
    await assumeZone(context, viewer, query.zone);
    return listEntries(context, viewer, query);
  });
  serve(app, calendarApi.entry, ({ viewer, params, query }) =>
    getEntry(context, viewer, { ...params, ...query }),
  );
  serve(app, calendarApi.search, ({ viewer, body }) => searchCalendar(context, viewer, body));
  serve(app, calendarApi.reminders, ({ viewer, query }) => listReminders(context, viewer, query.zone));
}

export function eventRoutes(app: FastifyInstance, context: Context): void {
  serve(app, eventsApi.create, ({ viewer, body }) => createEvent(context, viewer, body));
  serve(app, eventsApi.update, ({ viewer, params, body }) => editEvent(context, viewer, params.id, body));
  serve(app, eventsApi.undoEdit, ({ viewer, params }) => undoEdit(context, viewer, params.id));
  serve(app, eventsApi.remove, ({ viewer, params, query }) => deleteEvent(context, viewer, params.id, query));
  serve(app, eventsApi.restore, ({ viewer, params }) => undoDeletion(context, viewer, params.id));
  serve(app, eventsApi.deleted, ({ viewer, query }) => listDeletions(context, viewer.id, query.cursor));
  serve(app, eventsApi.erase, ({ viewer, params }) => eraseDeletion(context, viewer, params.id));
  serve(app, eventsApi.eraseAll, ({ viewer, query }) => eraseAllDeletions(context, viewer, query.upTo));
  serve(app, eventsApi.copy, ({ viewer, params, body }) => copyEvent(context, viewer, params.id, body));
}
