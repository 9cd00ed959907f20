import { profilesApi } from '@porchlight/common/contracts/profiles';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import {
  activateProfile,
  createProfile,
  listProfiles,
  retireProfile,
  updateProfile,
} from '../services/groups/profiles';
import { serve } from './serve';

export function profileRoutes(app: FastifyInstance, context: Context): void {
  serve(app, profilesApi.list, ({ viewer, query }) => listProfiles(context, viewer, query.groupId));
  serve(app, profilesApi.create, ({ viewer, body }) => createProfile(context, viewer, body));
  serve(app, profilesApi.update, ({ viewer, params, body }) =>
    updateProfile(context, viewer, params.id, body),
  );
  serve(app, profilesApi.activate, ({ viewer, params }) => activateProfile(context, viewer, params.id));
  serve(app, profilesApi.retire, ({ viewer, params }) => retireProfile(context, viewer, params.id));
}
