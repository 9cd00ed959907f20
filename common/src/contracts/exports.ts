import { z } from 'zod';
import { endpoint } from './endpoint';
import { byId, zone } from './fields';

/** A zip is made as it is sent, so progress is measured against this estimate. */
const exportSize = z.object({ bytes: z.int() });

export const exportsApi = {
  blog: endpoint({
    method: 'GET',
    path: '/groups/:id/export',
    summary: "A group's blog as a zip of web pages with their photos",
    params: byId,
    query: z.object({ zone: zone.default('UTC') }),
    gives: ['application/zip'],
    status: 200,
  }),
  blogSize: endpoint({
    method: 'GET',
    path: '/groups/:id/export/size',
    summary: "About how large a group's blog export is",
    params: byId,
    response: exportSize,
  }),
  calendar: endpoint({
    method: 'GET',
    path: '/calendar/export/parts',
    summary: 'My calendar as a zip of .ics files, each small enough to import',
    gives: ['application/zip'],
    status: 200,
  }),
  calendarSize: endpoint({
    method: 'GET',
    path: '/calendar/export/size',
    summary: 'Whether my calendar is small enough to import from one .ics file',
    response: z.object({ fitsOneFile: z.boolean() }),
  }),
  mine: endpoint({
    method: 'GET',
    path: '/me/export',
    summary: 'My own data as a zip',
    gives: ['application/zip'],
    status: 200,
  }),
  mineSize: endpoint({
    method: 'GET',
    path: '/me/export/size',
    summary: 'About how large the export of my own data is',
    response: exportSize,
  }),
};
