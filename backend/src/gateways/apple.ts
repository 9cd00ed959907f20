import type { KeyObject } from 'node:crypto';
import { SECOND } from '@porchlight/common/durations';
import { createRemoteJWKSet, decodeJwt, SignJWT, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { Settings } from '../settings';

export const APPLE_ISSUER = 'https://appleid.apple.com';

const TIMEOUT = 5 * SECOND;

/** The calls to Apple that need the operator's key. Each throws if Apple refuses or is silent. */
export interface AppleTokenApi {
  /** Spends a sign-in's code, which works once and for five minutes. */
  exchange(code: string): Promise<{ subject: string | undefined; refreshToken: string }>;
  revoke(refreshToken: string): Promise<void>;
}

export interface AppleGateway {
  /** The iOS app that identity tokens must have been made for. */
  bundleId: string;
  keys: JWTVerifyGetKey;
  tokens?: AppleTokenApi;
}

interface AppleClient extends Record<'bundleId' | 'teamId' | 'keyId', string> {
  key: KeyObject;
}

const grantedTokens = z.object({ refresh_token: z.string(), id_token: z.string() });

function appleTokenApi({ bundleId, teamId, keyId, key }: AppleClient, origin: string): AppleTokenApi {
  async function post(path: string, fields: Record<string, string>): Promise<string> {
    const secret = await new SignJWT({ iss: teamId, sub: bundleId, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(key);
    const response = await fetch(new URL(path, origin), {
      method: 'POST',
      body: new URLSearchParams({ client_id: bundleId, client_secret: secret, ...fields }),
      signal: AbortSignal.timeout(TIMEOUT),
    });
    const text = await response.text();
    // Its code, such as invalid_client, tells the operator which setting is wrong.
    if (!response.ok)
      throw new Error(`Apple answered ${response.status} ${text.match(/"error": ?"(\w+)"/)?.[1] ?? ''}`);
    return text;
  }
  return {
    async exchange(code) {
      const granted = grantedTokens.parse(
        JSON.parse(await post('/auth/token', { code, grant_type: 'authorization_code' })),
      );
      return { subject: decodeJwt(granted.id_token).sub, refreshToken: granted.refresh_token };
    },
    async revoke(token) {
      await post('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}

/** Apple's keys are fetched when first needed, and again when it changes them. */
export function appleGateway(settings: Settings, origin = APPLE_ISSUER): AppleGateway {
  const { APP_ID: bundleId, APPLE_TEAM_ID: teamId, APPLE_KEY_ID: keyId, APPLE_PRIVATE_KEY: key } = settings;
  return {
    bundleId,
    keys: createRemoteJWKSet(new URL('/auth/keys', origin)),
    tokens: teamId && keyId && key ? appleTokenApi({ bundleId, teamId, keyId, key }, origin) : undefined,
  };
}
