import { deletedGroupsApi } from '@porchlight/common/contracts/deletedGroups';
import { groupsApi } from '@porchlight/common/contracts/groups';
import { membersApi } from '@porchlight/common/contracts/members';
import { profilesApi } from '@porchlight/common/contracts/profiles';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import {
  deleteGroup,
  eraseGroup,
  getDeletionStatus,
  listDeletedGroups,
  restoreGroup,
} from '../services/groups/deletion';
import { createGroup, getGroup, updateGroup } from '../services/groups/groups';
import { joinGroup, previewInvite, resetInvite } from '../services/groups/invites';
import { listMembers, makeOwner, removeMember } from '../services/groups/members';
import {
  activateProfile,
  createProfile,
  listProfiles,
  resetProfile,
  retireProfile,
  updateProfile,
} from '../services/groups/profiles';
import { listGroups } from '../services/groups/summaries';
import { networkOf, serve } from './serve';

export function groupRoutes(app: FastifyInstance, context: Context): void {
  serve(app, groupsApi.list, ({ viewer, query }) => listGroups(context, viewer, query));
  serve(app, groupsApi.create, ({ viewer, body }) => createGroup(context, viewer, body));
  serve(app, groupsApi.get, ({ viewer, params }) => getGroup(context, viewer, params.id));
  serve(app, groupsApi.update, ({ viewer, params, body }) => updateGroup(context, viewer, params.id, body));
  serve(app, groupsApi.delete, ({ viewer, params }) => deleteGroup(context, viewer, params.id));
  serve(app, groupsApi.resetInvite, ({ viewer, params }) => resetInvite(context, viewer, params.id));
  serve(app, groupsApi.previewInvite, ({ viewer, body }, _, request) =>
    previewInvite(context, viewer, networkOf(request), body.inviteCode),
  );
  serve(app, groupsApi.nameInvite, async ({ body }, _, request) => {
    const { name, colour } = await previewInvite(context, null, networkOf(request), body.inviteCode);
    return { name, colour };
  });
  serve(app, groupsApi.join, ({ viewer, body }, _, request) =>
    joinGroup(context, viewer, networkOf(request), body.inviteCode),
  );

  serve(app, deletedGroupsApi.list, ({ viewer, query }) => listDeletedGroups(context, viewer, query.cursor));
  serve(app, deletedGroupsApi.status, ({ viewer, params }) => getDeletionStatus(context, viewer, params.id));
  serve(app, deletedGroupsApi.restore, ({ viewer, params }) => restoreGroup(context, viewer, params.id));
  serve(app, deletedGroupsApi.erase, ({ viewer, params }) => eraseGroup(context, viewer, params.id));
}

export function memberRoutes(app: FastifyInstance, context: Context): void {
  serve(app, membersApi.list, ({ viewer, params }) => listMembers(context, viewer, params.id));
  serve(app, membersApi.remove, ({ viewer, params }) =>
    removeMember(context, viewer, params.id, params.userId),
  );
  serve(app, membersApi.makeOwner, ({ viewer, params, body }) =>
    makeOwner(context, viewer, params.id, body.userId),
  );
}

export function profileRoutes(app: FastifyInstance, context: Context): void {
  serve(app, profilesApi.list, ({ viewer, query }) => listProfiles(context, viewer, query.groupId));
  serve(app, profilesApi.create, ({ viewer, body }) => createProfile(context, viewer, body));
  serve(app, profilesApi.update, ({ viewer, params, body }) =>
    updateProfile(context, viewer, params.id, body),
  );
  serve(app, profilesApi.activate, ({ viewer, params }) => activateProfile(context, viewer, params.id));
  serve(app, profilesApi.reset, ({ viewer, params }) => resetProfile(context, viewer, params.id));
  serve(app, profilesApi.retire, ({ viewer, params }) => retireProfile(context, viewer, params.id));
}
