import { hash, randomBytes } from 'node:crypto';

export const newSecret = (): string => randomBytes(32).toString('base64url');

/** What the database keeps in place of a secret. */
export const hashSecret = (secret: string): string => hash('sha256', secret, 'base64url');
