import {PHOTO_FIELD, type Session} from '../../contract';

export interface Reply {
  status: number;
  headers: Headers;
  bytes: Buffer;
  body: any;
}

export interface CallOptions {
  token?: string;
  json?: unknown;
  body?: BodyInit;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export function photoForm(photo: Buffer, field = PHOTO_FIELD): FormData {
  const form = new FormData();
  form.set(field, new Blob([new Uint8Array(photo)]), 'photo.jpg');
  return form;
}

export class ApiClient {
  constructor(readonly url: string) {}

  /** Takes a route as the docs write it: `call('POST /identify', …)`. */
  async call(route: string, options: CallOptions = {}): Promise<Reply> {
    const {token, json, body, headers, signal} = options;
    const [method, path] = route.split(' ');
    const response = await fetch(this.url + path, {
      method,
      signal,
      redirect: 'manual',
      body: json === undefined ? body : JSON.stringify(json),
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(json !== undefined && {'content-type': 'application/json'}),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: isJson ? JSON.parse(bytes.toString()) : undefined,
    };
  }

  upload(token: string, photo: Buffer): Promise<Reply> {
    return this.call('POST /photos', {token, body: photoForm(photo)});
  }

  async signIn(
    email: string,
    nextCode: () => Promise<{code: string}>,
  ): Promise<Session> {
    await this.call('POST /auth/email-link', {json: {email}});
    const {code} = await nextCode();
    const {body} = await this.call('POST /auth/email-link/verify', {
      json: {email, code},
    });
    return body;
  }
}
