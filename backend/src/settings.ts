import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

const loopbackHosts = ['localhost', '127.0.0.1', '[::1]'];

const publicUrl = z
  .url({ protocol: /^https?$/, abort: true, error: 'must be the address that people reach this server at' })
  .transform((value) => new URL(value))
  .refine((url) => url.protocol === 'https:' || loopbackHosts.includes(url.hostname), {
    error: 'must use https, unless it is a loopback address',
  })
  .refine((url) => url.pathname === '/', { error: 'must have no path' })
  .transform((url) => url.origin);

const count = (fallback: number): z.ZodDefault<z.ZodCoercedNumber> =>
  z.coerce.number('must be a whole number above 0').int().positive().default(fallback);

const ownPage = z
  .url({ protocol: /^https?$/, normalize: true, error: 'must be the address of a web page' })
  .optional();

const appleKey = z.string().transform((pem, context) => {
  try {
    const key = createPrivateKey(pem.replaceAll('\\n', '\n'));
    if (key.asymmetricKeyDetails?.namedCurve === 'prime256v1') return key;
  } catch {
    // Refused below, like a key of another kind.
  }
  context.addIssue("must be the text of Apple's .p8 key file");
  return z.NEVER;
});

const schema = z.object({
  DATABASE_URL: z
    .string('must be an address such as postgres://user:password@host:5432/porchlight')
    .regex(/^postgres(ql)?:\/\//),
  PUBLIC_URL: publicUrl,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an address such as smtps://user:password@host' }),
  MAIL_FROM: z.string('must be a sender such as Porchlight <hello@example.com>').regex(/\S@\S/),
  NOTIFICATION_MAIL: z.enum(['on', 'off'], 'must be on or off').default('on'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or ranges')))
    .refine((list) => !list.some((range) => range.endsWith('/0')), 'must not cover every address')
    .optional(),
  APP_ID: z.string().default('app.porchlight'),
  APPLE_TEAM_ID: z
    .string("must be the ten characters of Apple's team id")
    .regex(/^[A-Z0-9]{10}$/)
    .optional(),
  APPLE_KEY_ID: z
    .string("must be the ten characters of the key's id")
    .regex(/^[A-Z0-9]{10}$/)
    .optional(),
  APPLE_PRIVATE_KEY: appleKey.optional(),
  ANDROID_CERT_SHA256: z
    .string('must be a fingerprint such as 14:6D:E9:…')
    .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/)
    .optional(),
  SENTRY_DSN: z.url({ protocol: /^https?$/, error: "must be a Sentry project's DSN" }).optional(),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_ADDRESS: z.string().optional(),
  OPERATOR_EMAIL: z.email('must be an address such as help@example.com').optional(),
  PRIVACY_URL: ownPage,
  TERMS_URL: ownPage,
  CONTACT_URL: ownPage,
  READS_PER_MINUTE: count(60_000),
  WRITES_PER_MINUTE: count(3000),
  PHOTO_GB_PER_USER: z.coerce.number('must be a number above 0').positive().default(20),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info')
    .default('info'),
});

const withFolder = schema.extend({
  MEDIA_DIR: z.string('must name the folder for photos, unless the S3_* settings are given'),
});

const withBucket = schema.extend({
  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must be an address such as https://s3.example.com' }),
  S3_BUCKET: z.string('must name the bucket for photos').regex(/^[\w.-]+$/),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string('must be given with the other S3_* settings'),
  S3_SECRET_ACCESS_KEY: z.string('must be given with the other S3_* settings'),
});

export type Settings = z.infer<typeof withFolder> | (z.infer<typeof withBucket> & { MEDIA_DIR?: undefined });

/** Only this machine can reach a server that is bound to loopback, so whatever calls it is its proxy. */
export function trustedProxies({ TRUST_PROXY, HOST }: Settings): string[] | undefined {
  const isBoundToLoopback = /^(localhost|::1|127(\.\d+){3})$/.test(HOST);
  return TRUST_PROXY ?? (isBoundToLoopback ? ['loopback'] : undefined);
}

/** Stops the server from starting, with words for the operator and no stack. */
export class StartupError extends Error {}

function withWholeAppleKey(settings: Settings): Settings {
  const missing = (['APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'] as const).find(
    (name) => !settings[name],
  );
  if (missing && (settings.APPLE_KEY_ID || settings.APPLE_PRIVATE_KEY))
    throw new StartupError(`${missing} must be given with the other APPLE_* settings.`);
  return settings;
}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value);
  const namesBucket = given.some(([name]) => name.startsWith('S3_') && name in withBucket.shape);
  const result = (namesBucket ? withBucket : withFolder).safeParse(Object.fromEntries(given));
  if (result.success) return withWholeAppleKey(result.data);
  throw new StartupError(
    result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join('\n'),
  );
}
