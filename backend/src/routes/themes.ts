import { themesApi } from '@porchlight/common/contracts/themes';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { createTheme, deleteTheme, listThemes, updateTheme } from '../services/themes';
import { serve } from './serve';

export function themeRoutes(app: FastifyInstance, context: Context): void {
  serve(app, themesApi.list, ({ viewer, query }) => listThemes(context, viewer, query));
  serve(app, themesApi.create, ({ viewer, body }) => createTheme(context, viewer, body));
  serve(app, themesApi.update, ({ viewer, params, body }) => updateTheme(context, viewer, params.id, body));
  serve(app, themesApi.remove, ({ viewer, params }) => deleteTheme(context, viewer, params.id));
}
