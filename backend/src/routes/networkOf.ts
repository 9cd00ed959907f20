import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

/** The caller's address or, since one home has countless IPv6 addresses, its subnet. Empty if they hung up. */
export const networkOf = (request: FastifyRequest): string => normalizeIP(request.ip ?? '');
