import path from 'node:path';
import type {z} from 'zod';
import {refuseUnsafeExposure} from './exposure';
import {isLoopback} from './hosts';
import {bucketVariables, providerVariables, serverVariables} from './variables';

export {isLoopback};

type Environment = Record<string, string | undefined>;

export interface BucketSettings {
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface ProviderSettings {
  id: string;
  name: string;
  issuer: string;
  clientId: string;
  clientSecret?: string;
  /** Unset, it follows what the provider says that it supports. */
  responseMode?: 'query' | 'form_post';
}

export interface MailSettings {
  smtpUrl: string;
  from: string;
}

/** What one account can keep. */
export interface PhotoQuota {
  photos: number;
  megabytes: number;
}

export interface Settings {
  host: string;
  port: number;
  /** Unset, it is the address that the server ends up listening on. */
  publicUrl?: string;
  trustedProxies?: string[];
  dataDir: string;
  databaseUrl?: string;
  bucket?: BucketSettings;
  mail?: MailSettings;
  providers: ProviderSettings[];
  signingSecret?: string;
  photoQuota: PhotoQuota;
  logLevel: string;
}

/** Never quotes a value: several of them hold passwords. */
function read<Schema extends z.ZodObject>(
  env: Environment,
  schema: Schema,
  prefix = '',
): z.infer<Schema> {
  const parsed = schema.safeParse(
    Object.fromEntries(
      Object.keys(schema.shape).map(name => [
        name,
        env[prefix + name]?.trim() || undefined,
      ]),
    ),
  );
  if (!parsed.success) {
    throw new Error(
      parsed.error.issues
        .map(issue => `${prefix}${String(issue.path[0])}: ${issue.message}`)
        .join('\n'),
    );
  }
  return parsed.data;
}

function readBucket(env: Environment): BucketSettings | undefined {
  if (!env.S3_BUCKET && !env.S3_ENDPOINT) {
    return undefined;
  }
  const s3 = read(env, bucketVariables, 'S3_');
  return {
    url: `${s3.ENDPOINT.replace(/\/+$/, '')}/${s3.BUCKET}`,
    region: s3.REGION,
    accessKeyId: s3.ACCESS_KEY_ID,
    secretAccessKey: s3.SECRET_ACCESS_KEY,
  };
}

function readProviders(env: Environment): ProviderSettings[] {
  const ids = Object.keys(env)
    .filter(name => env[name])
    .flatMap(name => /^OIDC_(\w+)_(?:ISSUER|CLIENT_ID)$/.exec(name)?.[1] ?? []);
  return [...new Set(ids)].sort().map(id => {
    const provider = read(env, providerVariables, `OIDC_${id}_`);
    return {
      id: id.toLowerCase(),
      name: provider.NAME ?? id[0] + id.slice(1).toLowerCase(),
      issuer: provider.ISSUER,
      clientId: provider.CLIENT_ID,
      clientSecret: provider.CLIENT_SECRET,
      responseMode: provider.RESPONSE_MODE,
    };
  });
}

export function readSettings(env: Environment): Settings {
  const server = read(env, serverVariables);
  const publicHost = new URL(server.PUBLIC_URL ?? 'http://localhost').hostname;
  refuseUnsafeExposure(server, publicHost);
  return {
    host: server.HOST,
    port: server.PORT,
    publicUrl: server.PUBLIC_URL,
    trustedProxies: server.TRUST_PROXY,
    dataDir: path.resolve(server.DATA_DIR),
    databaseUrl: server.DATABASE_URL,
    bucket: readBucket(env),
    mail: server.SMTP_URL
      ? {
          smtpUrl: server.SMTP_URL,
          from:
            server.MAIL_FROM ?? `Insect Encyclopedia <no-reply@${publicHost}>`,
        }
      : undefined,
    providers: readProviders(env),
    signingSecret: server.SIGNING_SECRET,
    photoQuota: {photos: server.PHOTO_QUOTA, megabytes: server.PHOTO_QUOTA_MB},
    logLevel: server.LOG_LEVEL,
  };
}
