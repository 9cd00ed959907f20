import { randomUUID } from 'node:crypto';
import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT } from 'jose';

/** Keys in place of Apple's, and identity tokens signed as Apple signs them. */
export async function makeApple(now = () => new Date()) {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const bundleId = 'app.porchlight';
  return {
    gateway: {
      bundleId,
      keys: createLocalJWKSet({ keys: [{ ...(await exportJWK(publicKey)), kid: 'one' }] }),
    },
    async identity(claims: object = {}, key = privateKey) {
      const nonce = randomUUID();
      const exp = Math.floor(now().getTime() / 1000) + 600;
      const usual = { iss: 'https://appleid.apple.com', aud: bundleId, sub: randomUUID(), exp, nonce };
      const idToken = await new SignJWT({ ...usual, ...claims })
        .setProtectedHeader({ alg: 'RS256', kid: 'one' })
        .sign(key);
      return { idToken, nonce };
    },
  };
}
