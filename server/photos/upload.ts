import type {FastifyReply, FastifyRequest} from 'fastify';
import {MAX_UPLOAD_BYTES, PHOTO_FIELD} from '../../contract';
import {FairRoom, type Place} from '../http/FairRoom';
import {busy, HttpError} from '../http/HttpError';
import {MEGABYTE} from '../sizes';

const MAX_FORM_BYTES = MAX_UPLOAD_BYTES + 64 * 1024;
/** Room for a class that sends the largest photos allowed, all at once. */
const MAX_BYTES_IN_FLIGHT = 32 * MAX_FORM_BYTES;
/** A tiny file can decode to a huge picture, so it counts for this much. */
const LEAST_WEIGHT = 1.5 * MEGABYTE;
const RETRY_AFTER_SECONDS = 3;

export const UPLOAD_LIMITS = {
  fileSize: MAX_UPLOAD_BYTES,
  fieldSize: 1024,
  parts: 10,
};

function tooLarge(): HttpError {
  const message = `A photo can be at most ${MAX_UPLOAD_BYTES / MEGABYTE} MB.`;
  return new HttpError(413, 'photo_too_large', message);
}

function brokenForm(): HttpError {
  return new HttpError(
    400,
    'malformed_request',
    'The form is cut off or broken.',
  );
}

async function readPhotoField(request: FastifyRequest): Promise<Buffer> {
  // The parser would wait for ever on a connection that has already dropped.
  if (request.raw.destroyed) {
    throw brokenForm();
  }
  let photo: Buffer | undefined;
  let truncated = false;
  try {
    for await (const {fieldname, file} of request.files()) {
      if (fieldname === PHOTO_FIELD && !photo) {
        photo = Buffer.concat(await file.toArray());
        truncated = file.truncated;
      } else {
        file.resume();
      }
    }
  } catch {
    throw brokenForm();
  }
  if (truncated) {
    throw tooLarge();
  }
  if (!photo) {
    const message = `Send the photo as a file in the field "${PHOTO_FIELD}".`;
    throw new HttpError(422, 'invalid_request', message);
  }
  return photo;
}

/** Bounds the memory of uploads, and shares it out among those who send them. */
export class UploadGate {
  private readonly room = new FairRoom(MAX_BYTES_IN_FLIGHT);

  async receive<Result>(
    request: FastifyRequest,
    reply: FastifyReply,
    keep: (photo: Buffer) => Promise<Result>,
  ): Promise<Result> {
    if (!request.isMultipart()) {
      const message = 'Send the photo as multipart/form-data.';
      throw new HttpError(415, 'unsupported_media_type', message);
    }
    const size = Number(request.headers['content-length'] ?? MAX_FORM_BYTES);
    if (size > MAX_FORM_BYTES) {
      throw tooLarge();
    }
    const weight = Math.max(size, LEAST_WEIGHT);
    const place: Place = {...request.caller, weight};
    if (!this.room.enter(place)) {
      throw busy(RETRY_AFTER_SECONDS);
    }
    try {
      const photo = await new Promise<Buffer>((resolve, reject) => {
        place.evict = () => {
          // Only a closed connection lets go of what it has sent so far.
          reply.header('connection', 'close');
          reject(busy(RETRY_AFTER_SECONDS));
        };
        readPhotoField(request).then(resolve, reject);
      });
      place.evict = undefined;
      return await keep(photo);
    } finally {
      this.room.leave(place);
    }
  }
}
