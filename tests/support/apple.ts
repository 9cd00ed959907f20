import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { createLocalJWKSet, exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from 'jose';

/** Keys in place of Apple's, and identity tokens signed as Apple signs them. */
export async function makeApple(now = () => new Date()) {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const bundleId = 'app.porchlight';
  const keySet = { keys: [{ ...(await exportJWK(publicKey)), kid: 'one' }] };
  return {
    keySet,
    gateway: { bundleId, keys: createLocalJWKSet(keySet) },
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

/** Apple's key, token and revoking endpoints on loopback, written from its REST documentation. */
export async function startAppleServer() {
  const { keySet, identity, gateway } = await makeApple();
  const { publicKey, privateKey } = await generateKeyPair('ES256', { extractable: true });
  const settings = {
    APPLE_TEAM_ID: 'ABCDE12345',
    APPLE_KEY_ID: 'KEY1234567',
    APPLE_PRIVATE_KEY: await exportPKCS8(privateKey),
  };
  const [codes, tokens] = [new Map<string, string>(), new Map<string, string>()];
  const revoked: string[] = [];
  const state = { isAway: false };

  const isClient = ({ client_id, client_secret }: Record<string, string>) =>
    jwtVerify(client_secret!, publicKey, {
      algorithms: ['ES256'],
      issuer: settings.APPLE_TEAM_ID,
      subject: client_id,
      audience: 'https://appleid.apple.com',
      requiredClaims: ['iat', 'exp'],
    }).then(
      ({ protectedHeader }) =>
        protectedHeader.kid === settings.APPLE_KEY_ID && client_id === gateway.bundleId,
      () => false,
    );

  async function answer(path: string | undefined, form: Record<string, string>): Promise<[number, object?]> {
    if (path === '/auth/keys') return [200, keySet];
    if (state.isAway) return [503];
    if (!(await isClient(form))) return [400, { error: 'invalid_client' }];
    if (path === '/auth/revoke' && form.token_type_hint === 'refresh_token') {
      if (tokens.has(form.token!)) revoked.push(tokens.get(form.token!)!);
      return [200];
    }
    const sub = codes.get(form.code!);
    codes.delete(form.code!);
    if (path !== '/auth/token' || form.grant_type !== 'authorization_code' || !sub)
      return [400, { error: 'invalid_grant' }];
    const token = randomUUID();
    tokens.set(token, sub);
    return [
      200,
      { access_token: randomUUID(), refresh_token: token, id_token: (await identity({ sub })).idToken },
    ];
  }

  const server = createServer(async (request, response) => {
    const [status, body] = await answer(
      request.url,
      Object.fromEntries(new URLSearchParams(await text(request))),
    );
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    settings,
    identity,
    state,
    /** The Apple ids whose tokens were revoked. */
    revoked,
    codeFor(sub: string) {
      const code = randomUUID();
      codes.set(code, sub);
      return code;
    },
    stop: () => void server.close().closeAllConnections(),
  };
}
