import { getHealth } from '@porchlight/common/contracts/health';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { healthCheck } from '../services/health';
import { serve } from './serve';

export function healthRoutes(app: FastifyInstance, context: Context): void {
  serve(app, getHealth, healthCheck(context));
}
