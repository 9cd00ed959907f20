import { truncate } from '@porchlight/common/contracts/fields';
import { profileLimits } from '@porchlight/common/contracts/profiles';
import type { AppleIdentity, SignedIn } from '@porchlight/common/contracts/signIn';
import { SECOND } from '@porchlight/common/durations';
import { nearestLanguage } from '@porchlight/common/locales/languages';
import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { Context } from '../../context';
import { APPLE_ISSUER } from '../../gateways/apple';
import { HttpError } from '../../lib/errors';
import type { Serializable } from '../../lib/serializable';
import { spendAttempt } from '../attempts';
import { signInAs } from './accounts';
import { keepAppleToken } from './appleTokens';

const appleClaims = z.object({
  sub: z.string().min(1),
  exp: z.number(),
  nonce: z.string(),
  email: z.string().toLowerCase().optional(),
  // Apple sends this as a boolean or as a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
});

async function verifiedClaims(
  { gateways: { apple }, clock, log }: Context,
  idToken: string,
): Promise<z.infer<typeof appleClaims>> {
  if (!apple) throw new HttpError(400, 'appleRefused');
  const keyFor: JWTVerifyGetKey = async (header, token) => {
    try {
      return await apple.keys(header, token);
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys)
        throw error;
      log.error({ err: error }, "Apple's keys could not be fetched");
      throw new HttpError(503, 'appleUnreachable');
    }
  };
  try {
    const { payload } = await jwtVerify(idToken, keyFor, {
      algorithms: ['RS256'],
      issuer: APPLE_ISSUER,
      audience: apple.bundleId,
      currentDate: clock.now(),
    });
    return appleClaims.parse(payload);
  } catch (error) {
    throw error instanceof HttpError ? error : new HttpError(400, 'appleRefused');
  }
}

export async function signInWithApple(
  context: Context,
  identity: AppleIdentity,
): Promise<Serializable<SignedIn>> {
  const { sub, exp, nonce, email, email_verified } = await verifiedClaims(context, identity.idToken);
  if (nonce !== identity.nonce) throw new HttpError(400, 'appleRefused');

  const within = exp * SECOND - context.clock.now().getTime();
  await spendAttempt(context, { name: 'apple token', attempts: 1, within }, `${sub} ${nonce}`).catch(
    (error: unknown) => {
      throw error instanceof HttpError ? new HttpError(400, 'appleRefused') : error;
    },
  );
  const signedIn = await signInAs(context, {
    appleSubject: sub,
    email: email_verified ? email : undefined,
    displayName: truncate(identity.name ?? '', profileLimits.nickname).trim(),
    language: nearestLanguage(identity.language ?? ''),
  });
  if (identity.authorizationCode)
    await keepAppleToken(context, String(signedIn.user.id), sub, identity.authorizationCode);
  return signedIn;
}
