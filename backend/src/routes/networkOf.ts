import { normalizeIP } from '@fastify/rate-limit';
import { remembered } from '@porchlight/common/remembered';
import type { FastifyRequest } from 'fastify';

const networkAt = remembered(1000, (address: string) => normalizeIP(address));

/** The caller's address or, since one home has countless IPv6 addresses, its subnet. Empty if they hung up. */
export const networkOf = (request: FastifyRequest): string => networkAt(request.ip ?? '');
