import {AwsClient} from 'aws4fetch';
import {SECOND} from '../durations';
import type {BucketSettings} from '../settings';
import type {PhotoStore} from './PhotoStore';

const TIMEOUT = 20 * SECOND;

export function bucketClient(bucket: BucketSettings): AwsClient {
  return new AwsClient({...bucket, service: 's3', retries: 2});
}

export async function openBucketStore(
  bucket: BucketSettings,
): Promise<PhotoStore> {
  const client = bucketClient(bucket);
  const urlOf = (id: string): string => `${bucket.url}/photos/${id}.jpg`;

  /** Resolves to the reply's body, or to undefined on a 404. */
  async function send(
    url: string,
    init: RequestInit,
  ): Promise<Buffer | undefined> {
    const signal = AbortSignal.timeout(TIMEOUT);
    const response = await client.fetch(url, {...init, signal});
    const body = Buffer.from(await response.arrayBuffer());
    if (!response.ok && (response.status !== 404 || init.method === 'PUT')) {
      throw new Error(
        `the store answered ${init.method} with ${response.status}`,
      );
    }
    return response.ok ? body : undefined;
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
    get: id => send(urlOf(id), {method: 'GET'}),
    async remove(id) {
      await send(urlOf(id), {method: 'DELETE'});
    },
  };
}
