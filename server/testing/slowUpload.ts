import {once} from 'node:events';
import {type ClientRequest, request} from 'node:http';

export const FORM_START =
  '--x\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\n';
export const FORM_END = '\r\n--x--\r\n';

/** A chunked upload that has begun, and goes on only as the caller writes. */
export function slowUpload(url: string, token: string): ClientRequest {
  const upload = request(`${url}/photos`, {
    method: 'POST',
    agent: false,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=x',
    },
  });
  upload.on('error', () => {}).write(FORM_START);
  return upload;
}

export async function statusOf(sent: ClientRequest): Promise<number> {
  const [response] = await once(sent, 'response');
  return response.resume().statusCode;
}
