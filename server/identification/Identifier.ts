import type {
  Health,
  IdentifyReply,
  Language,
  Place,
  Point,
  Region,
} from '../../contract';

export interface IdentifyOptions {
  language: Language;
  place?: Place;
  /** Counts only without a place. */
  region?: Region;
  focus?: Point;
}

/** Joins the recogniser to the catalogue, for the route and the command. */
export interface Identifier {
  status: Pick<Health, 'model' | 'standInReason'>;
  /** Rejects with a BusyError or an UnreadablePhotoError. */
  identify(photo: Buffer, options: IdentifyOptions): Promise<IdentifyReply>;
  close(): Promise<void>;
}

export class BusyError extends Error {
  constructor(readonly retryAfterSeconds: number) {
    super('The server is busy. Try again in a moment.');
    this.name = 'BusyError';
  }
}
