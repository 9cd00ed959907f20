import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';

export const APPLE_ISSUER = 'https://appleid.apple.com';

export interface AppleGateway {
  /** The iOS app that identity tokens must have been made for. */
  bundleId: string;
  keys: JWTVerifyGetKey;
}

/** Apple's keys are fetched when first needed, and again when it changes them. */
export const appleGateway = (bundleId: string): AppleGateway => ({
  bundleId,
  keys: createRemoteJWKSet(new URL('/auth/keys', APPLE_ISSUER)),
});
