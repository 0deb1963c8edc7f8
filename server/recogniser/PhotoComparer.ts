import {Worker} from './Worker';
import type {Likeness} from './worker/tasks';

const LARGEST_BATCH = 4;

interface Waiting {
  pixels: Uint8Array;
  resolve(likeness: Likeness): void;
  reject(error: unknown): void;
}

/** Feeds the worker: a photo at once when idle, and batches when they queue. */
export class PhotoComparer {
  private readonly worker: Worker;
  private readonly waiting: Waiting[] = [];
  private running = false;
  private describe?: () => Promise<void>;
  private workerIsCurrent = false;

  constructor(
    private readonly graphFile: string,
    private readonly vectorLength: number,
  ) {
    this.worker = new Worker(graphFile);
  }

  async setDescriptions(packed: Buffer, forPatches: number): Promise<void> {
    const {worker, vectorLength} = this;
    this.describe = () =>
      worker.run('setDescriptions', packed, vectorLength, forPatches);
    await this.describe();
    this.workerIsCurrent = true;
  }

  compare(pixels: Uint8Array): Promise<Likeness> {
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

  private async run(photos: Uint8Array[]): Promise<Likeness[]> {
    if (!this.workerIsCurrent) {
      await this.describe?.();
      this.workerIsCurrent = true;
    }
    return this.worker.run('comparePhotos', this.graphFile, photos);
  }
}
