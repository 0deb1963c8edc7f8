import {randomUUID} from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {Client} from 'pg';
import {bucketClient} from '../photos/bucketStore';
import {type BucketSettings, readSettings} from '../settings';

export type Environment = Record<string, string>;

/** An empty database and photo store, for one server or several replicas. */
export interface Storage {
  env: Environment;
  dataDir: string;
  /** Every file in the real store, whole or not, without asking the server. */
  storedPhotos(): Promise<Buffer[]>;
  remove(): Promise<void>;
}

const {
  TEST_DATABASE_URL = '',
  TEST_POOLER_URL = TEST_DATABASE_URL,
  TEST_S3_ENDPOINT = '',
} = process.env;

/** True under `.ci/with-backends`. */
export const onSharedBackends = Boolean(TEST_DATABASE_URL && TEST_S3_ENDPOINT);

async function administer(statement: string): Promise<void> {
  const client = new Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function filesIn(folder: string): Promise<Buffer[]> {
  const entries = await fs.readdir(folder, {
    recursive: true,
    withFileTypes: true,
  });
  const files: Buffer[] = [];
  for (const entry of entries) {
    if (entry.isFile() && entry.parentPath !== folder) {
      files.push(await fs.readFile(path.join(entry.parentPath, entry.name)));
    }
  }
  return files;
}

async function objectsIn(bucket: BucketSettings): Promise<Buffer[]> {
  const client = bucketClient(bucket);
  const objects: Buffer[] = [];
  for (let after = ''; ;) {
    const page = await client.fetch(
      `${bucket.url}?list-type=2&start-after=${after}`,
    );
    if (!page.ok) {
      throw new Error(`Listing the bucket gave ${page.status}`);
    }
    const keys = [...(await page.text()).matchAll(/<Key>(.*?)<\/Key>/g)];
    if (keys.length === 0) {
      return objects;
    }
    for (const [, key] of keys) {
      const object = await client.fetch(`${bucket.url}/${key}`);
      objects.push(Buffer.from(await object.arrayBuffer()));
      after = key;
    }
  }
}

export async function createStorage(): Promise<Storage> {
  const dataDir = await fs.mkdtemp(path.join(os.tmpdir(), 'insects-'));
  const removeFolder = () => fs.rm(dataDir, {recursive: true, force: true});
  if (!onSharedBackends) {
    return {
      env: {DATA_DIR: dataDir},
      dataDir,
      storedPhotos: () => filesIn(dataDir),
      remove: removeFolder,
    };
  }

  const name = `test${randomUUID().slice(0, 8)}`;
  const env = {
    DATA_DIR: dataDir,
    DATABASE_URL: new URL(`/${name}`, TEST_POOLER_URL).href,
    S3_ENDPOINT: TEST_S3_ENDPOINT,
    S3_BUCKET: name,
    S3_ACCESS_KEY_ID: process.env.TEST_S3_ACCESS_KEY_ID!,
    S3_SECRET_ACCESS_KEY: process.env.TEST_S3_SECRET_ACCESS_KEY!,
  };
  const bucket = readSettings(env).bucket!;
  await administer(`create database ${name}`);
  await bucketClient(bucket).fetch(bucket.url, {method: 'PUT'});
  return {
    env,
    dataDir,
    storedPhotos: () => objectsIn(bucket),
    async remove() {
      await bucketClient(bucket).fetch(bucket.url, {method: 'DELETE'});
      await administer(`drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}
