import { premiumApi } from '@porchlight/common/contracts/premium';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { getPlan, refreshPlan } from '../services/premium/plans';
import { serve } from './serve';

export function premiumRoutes(app: FastifyInstance, context: Context): void {
  serve(app, premiumApi.get, ({ viewer }) => getPlan(context, viewer.id));
  serve(app, premiumApi.refresh, ({ viewer }) => refreshPlan(context, viewer));
}
