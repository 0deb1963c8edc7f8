import envPaths from 'env-paths';
import ipaddr from 'ipaddr.js';
import {z} from 'zod';
import {isLoopback} from './hosts';

const PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

const required = z.string('must be set');

function url(protocol: RegExp, example: string): z.ZodURL {
  return z.url({protocol, abort: true, error: `must look like ${example}`});
}

function wholeNumber(min: number, max: number): z.ZodType<number> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

export const serverVariables = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65535).default(8080),
  PUBLIC_URL: url(/^https?$/, 'https://insects.example.org')
    .transform(text => new URL(text))
    .refine(({href, origin}) => href === `${origin}/`, 'must have no path')
    .transform(({origin}) => origin)
    .optional(),
  ALLOW_PUBLIC_HTTP: z.stringbool('must be true or false').default(false),
  TRUST_PROXY: z
    .string()
    .transform(list => list.split(',').map(entry => entry.trim()))
    .refine(
      entries =>
        entries.every(
          entry =>
            PROXY_RANGES.includes(entry) ||
            ipaddr.isValidCIDR(entry) ||
            (/[.:]/.test(entry) && ipaddr.isValid(entry)),
        ),
      `must list the proxies' addresses or ranges, or ${PROXY_RANGES.join(', ')}`,
    )
    .optional(),
  DATA_DIR: z
    .string()
    .default(envPaths('insect-encyclopedia', {suffix: ''}).data),
  DATABASE_URL: url(
    /^postgres(ql)?$/,
    'postgres://user:password@host/database',
  ).optional(),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@host').optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an email address').optional(),
  SIGNING_SECRET: z.string().min(32, 'needs 32 characters or more').optional(),
  PHOTO_QUOTA: wholeNumber(1, 1_000_000).default(50_000),
  PHOTO_QUOTA_MB: wholeNumber(1, 10_000_000).default(10_000),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    // In a terminal, a line for each request would bury the sign-in code.
    .default(process.stderr.isTTY ? 'warn' : 'info'),
});

/** After `S3_`. */
export const bucketVariables = z.object({
  ENDPOINT: url(/^https?$/, 'https://s3.example.org'),
  BUCKET: required.regex(/^[\w.-]+$/, 'must be the name of a bucket'),
  REGION: z.string().default('us-east-1'),
  ACCESS_KEY_ID: required,
  SECRET_ACCESS_KEY: required,
});

/** After `OIDC_<ID>_`. */
export const providerVariables = z.object({
  ISSUER: url(/^https?$/, 'https://accounts.example.org').refine(
    text => text.startsWith('https:') || isLoopback(new URL(text).hostname),
    'must start with https://',
  ),
  CLIENT_ID: required,
  CLIENT_SECRET: z.string().optional(),
  NAME: z.string().optional(),
  RESPONSE_MODE: z.enum(['query', 'form_post']).optional(),
});
