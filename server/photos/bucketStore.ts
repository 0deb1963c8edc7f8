import {AwsClient} from 'aws4fetch';
import {SECOND} from '../durations';
import type {BucketSettings} from '../settings';
import type {PhotoStore} from './PhotoStore';

const TIMEOUT = 20 * SECOND;
const INSUFFICIENT_STORAGE = 507;

export function bucketClient(bucket: BucketSettings): AwsClient {
  return new AwsClient({...bucket, service: 's3', retries: 2});
}

export async function openBucketStore(
  bucket: BucketSettings,
): Promise<PhotoStore> {
  const client = bucketClient(bucket);
  const urlOf = (id: string): string => `${bucket.url}/photos/${id}.jpg`;

  /** Resolves to undefined on a 404. */
  async function send(
    url: string,
    init: RequestInit,
  ): Promise<{body: Buffer; headers: Headers} | undefined> {
    const signal = AbortSignal.timeout(TIMEOUT);
    const response = await client.fetch(url, {...init, signal});
    const body = Buffer.from(await response.arrayBuffer());
    if (!response.ok && (response.status !== 404 || init.method === 'PUT')) {
      throw Object.assign(
        new Error(`the store answered ${init.method} with ${response.status}`),
        response.status === INSUFFICIENT_STORAGE && {code: 'ENOSPC'},
      );
    }
    return response.ok ? {body, headers: response.headers} : undefined;
  }

  if (!(await send(bucket.url, {method: 'HEAD'}))) {
    throw new Error('the bucket does not exist');
  }
  return {
    async put(id, jpeg) {
      await send(urlOf(id), {
        method: 'PUT',
        headers: {'content-type': 'image/jpeg'},
        body: new Uint8Array(jpeg),
      });
    },
    get: async id => (await send(urlOf(id), {method: 'GET'}))?.body,
    async sizeOf(id) {
      const found = await send(urlOf(id), {method: 'HEAD'});
      return found && Number(found.headers.get('content-length'));
    },
    async remove(id) {
      await send(urlOf(id), {method: 'DELETE'});
    },
  };
}
