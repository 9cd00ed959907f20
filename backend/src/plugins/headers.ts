import type { Settings } from '../settings';

/** On every answer. Photos and the browser app replace those that they need otherwise. */
export const securityHeaders = ({ PUBLIC_URL }: Settings): Record<string, string> => ({
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  ...(PUBLIC_URL.startsWith('https:') && { 'strict-transport-security': 'max-age=31536000' }),
});
