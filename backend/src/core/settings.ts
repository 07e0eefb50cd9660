import { isIPv6 } from 'node:net'
import { resolve } from 'node:path'
import * as z from 'zod'

/** A fault that the operator can fix. It is printed as one line, without a stack. */
export class SetupError extends Error {}

const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`
  return z.coerce.number(error).int(error).min(min, error).max(max, error)
}

const url = (protocol: RegExp, example: string) =>
  z.url({ protocol, abort: true, error: `must be a URL like ${example}` })

const addressOrRange = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
])

const NOT_PROXIES =
  'must be the number of proxies in front of the server, or their addresses separated by commas'

const trustProxy = z.union(
  [
    z.string().regex(/^\d$/).transform(Number),
    // The nearest hop alone: the rest of X-Forwarded-For is whatever the client wrote.
    z.stringbool().transform(Number),
    z
      .string()
      .transform((list) => list.split(/\s*,\s*/))
      .refine(
        (list) => list.every((entry) => addressOrRange.safeParse(entry).success),
        NOT_PROXIES,
      ),
  ],
  NOT_PROXIES,
)

const NOT_A_DSN = 'must be a DSN like https://key@sentry.example.com/1'

const environment = z.object({
  HOST: z
    .union([z.ipv6(), z.hostname()], 'must be a host name or an IP address')
    .default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(4000),
  PUBLIC_URL: url(/^https?$/, 'https://deals.example.com')
    .refine((value) => /^\w+:\/\/[^/?#@]+\/?$/.test(value), 'must have no path')
    .transform((value) => new URL(value).origin)
    .optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: url(/^postgres(ql)?$/, 'postgres://user:password@host/offmarket').optional(),
  DATABASE_POOL_SIZE: wholeNumber(2, 200).default(10),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: url(/^https?$/, 'https://s3.example.com').optional(),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  MAIL_FROM: z
    .string()
    .regex(/^[^\r\n]+@[^\r\n]+$/, 'must be an address like Off Market <deals@example.com>')
    .optional(),
  OPERATOR_TOKEN: z
    .string()
    .regex(/^[!-~]{12,}$/, 'must be at least 12 ASCII characters, without spaces')
    .optional(),
  OPERATOR_EMAIL: z.email('must be an e-mail address').optional(),
  TRUST_PROXY: trustProxy.default(0),
  GEOCODER_URL: url(/^https?$/, 'https://nominatim.example.com').optional(),
  APP_ID: z
    .string()
    .regex(/^[a-z][\w-]*(\.[a-z][\w-]*)+$/i, 'must be an app id like com.example.offmarket')
    .optional(),
  APPLE_TEAM_ID: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z\d]{10}$/, 'must be 10 letters and digits')
    .optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((list) => list.toUpperCase().split(/\s*,\s*/))
    .refine(
      (list) => list.every((entry) => /^([A-F\d]{2}:){31}[A-F\d]{2}$/.test(entry)),
      'must be fingerprints like AB:CD:…, separated by commas',
    )
    .optional(),
  SENTRY_DSN: z
    .url({ protocol: /^https?$/, error: NOT_A_DSN })
    .regex(/^\w+:\/\/\w+@[\w.-]+(:\d+)?(\/[\w.-]+)*\/\d+$/, NOT_A_DSN)
    .optional(),
  RATE_LIMIT_SCALE: z.coerce.number('must be a number').positive('must be above 0').default(1),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
})

export function originOf(host: string, port: number): string {
  const reachable = host === '0.0.0.0' || host === '::' ? '127.0.0.1' : host
  return `http://${isIPv6(reachable) ? `[${reachable}]` : reachable}:${port}`
}

export function readSettings(variables: Record<string, string | undefined>) {
  const given = Object.entries(variables)
    .map(([name, value]) => [name, value?.trim()] as const)
    .filter(([, value]) => value)
  const parsed = environment.safeParse(Object.fromEntries(given))
  if (!parsed.success) {
    const faults = parsed.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`)
    throw new SetupError([...new Set(faults)].join('\n'))
  }
  const env = parsed.data
  if (env.S3_ENDPOINT && !env.S3_BUCKET) throw new SetupError('S3_ENDPOINT needs S3_BUCKET too.')
  if ((env.APPLE_TEAM_ID || env.ANDROID_CERT_SHA256) && !env.APP_ID) {
    throw new SetupError('APPLE_TEAM_ID and ANDROID_CERT_SHA256 need APP_ID too.')
  }
  const publicUrl = env.PUBLIC_URL ?? originOf(env.HOST, env.PORT)
  return {
    host: env.HOST,
    port: env.PORT,
    /** An origin, without a trailing slash. */
    publicUrl,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    databasePoolSize: env.DATABASE_POOL_SIZE,
    s3Bucket: env.S3_BUCKET,
    s3Endpoint: env.S3_ENDPOINT,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? `Off Market <no-reply@${new URL(publicUrl).hostname}>`,
    operatorToken: env.OPERATOR_TOKEN,
    operatorEmail: env.OPERATOR_EMAIL,
    trustProxy: env.TRUST_PROXY,
    geocoderUrl: env.GEOCODER_URL,
    phoneApp: {
      id: env.APP_ID,
      appleTeamId: env.APPLE_TEAM_ID,
      androidFingerprints: env.ANDROID_CERT_SHA256,
    },
    sentryDsn: env.SENTRY_DSN,
    rateLimitScale: env.RATE_LIMIT_SCALE,
    logLevel: env.LOG_LEVEL,
  }
}

export type Settings = ReturnType<typeof readSettings>
