import { meApi } from '@porchlight/common/contracts/me';
import { premiumApi } from '@porchlight/common/contracts/premium';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { deleteAccount } from '../services/accountDeletion';
import { reportDevice } from '../services/devices';
import { getPremiumStatus, refreshPremiumStatus } from '../services/premium/status';
import { getUser, updateUser } from '../services/users';
import { serve } from './serve';

export function meRoutes(app: FastifyInstance, context: Context): void {
  serve(app, meApi.get, ({ viewer }) => getUser(context, viewer.id));
  serve(app, meApi.update, ({ viewer, body }) => updateUser(context, viewer, body));
  serve(app, meApi.reportDevice, ({ viewer, body }) => reportDevice(context, viewer, body));
  serve(app, meApi.delete, ({ viewer, query }) => deleteAccount(context, viewer, query));
}

export function premiumRoutes(app: FastifyInstance, context: Context): void {
  serve(app, premiumApi.get, ({ viewer }) => getPremiumStatus(context, viewer.id));
  serve(app, premiumApi.refresh, ({ viewer }) => refreshPremiumStatus(context, viewer));
}
