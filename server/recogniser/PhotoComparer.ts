import {Worker} from './Worker';

const LARGEST_BATCH = 4;

interface Waiting {
  pixels: Uint8Array;
  resolve(similarities: Float32Array): void;
  reject(error: unknown): void;
}

/** Feeds the worker: a photo at once when idle, and batches when they queue. */
export class PhotoComparer {
  private readonly worker: Worker;
  private readonly waiting: Waiting[] = [];
  private running = false;
  private packed?: () => Buffer;
  private workerIsCurrent = false;

  constructor(
    private readonly graphFile: string,
    private readonly vectorLength: number,
  ) {
    this.worker = new Worker(graphFile);
  }

  setDescriptions(packed: () => Buffer): void {
    this.packed = packed;
    this.workerIsCurrent = false;
  }

  compare(pixels: Uint8Array): Promise<Float32Array> {
    return new Promise((resolve, reject) => {
      this.waiting.push({pixels, resolve, reject});
      if (!this.running) {
        void this.drain();
      }
    });
  }

  close(): Promise<void> {
    return this.worker.close();
  }

  private async drain(): Promise<void> {
    this.running = true;
    while (this.waiting.length > 0) {
      const batch = this.waiting.splice(0, LARGEST_BATCH);
      try {
        const rows = await this.run(batch.map(({pixels}) => pixels));
        batch.forEach(({resolve}, at) => resolve(rows[at]));
      } catch (error) {
        // A worker that crashed is replaced by one that holds nothing.
        this.workerIsCurrent = false;
        batch.forEach(({reject}) => reject(error));
      }
    }
    this.running = false;
  }

  private async run(photos: Uint8Array[]): Promise<Float32Array[]> {
    if (!this.workerIsCurrent && this.packed) {
      this.workerIsCurrent = true;
      await this.worker.run(
        'setDescriptions',
        this.packed(),
        this.vectorLength,
      );
    }
    return this.worker.run('comparePhotos', this.graphFile, photos);
  }
}
