import fs from 'node:fs';
import path from 'node:path';
import lockfile from 'proper-lockfile';
import writeFileAtomic from 'write-file-atomic';
import type {WeightsFile} from '../graph/Safetensors';
import type {Model, ModelFile} from '../Model';
import type {Progress} from '../progress';
import {obtain} from './download';
import {readRange, type Source} from './hub';

/** Raise it when a graph or the format of anything prepared changes. */
const PREPARED_VERSION = 2;
const STALE_LOCK_MS = 15_000;

/** One model's folder: the publisher's files, and what is prepared from them. */
export class ModelStore {
  readonly model: Model;
  readonly folder: string;
  readonly progress: Progress;
  private readonly obtained = new Map<string, string>();

  constructor(private readonly source: Source) {
    ({
      model: this.model,
      folder: this.folder,
      progress: this.progress,
    } = source);
  }

  preparedPath(...names: string[]): string {
    return path.join(this.folder, `prepared-${PREPARED_VERSION}`, ...names);
  }

  hasWeights(): boolean {
    return fs.existsSync(path.join(this.folder, this.model.weights.name));
  }

  /** Whether an earlier release, which may have needed less, ran this model. */
  ranInEarlierRelease(): boolean {
    return fs.existsSync(
      path.join(this.folder, 'prepared-1', 'image-int8.json'),
    );
  }

  /** Resolves if the hub would now give the weights. */
  async askHub(signal: AbortSignal): Promise<void> {
    const firstByte = readRange(
      this.source,
      this.model.weights,
      [0, 1],
      signal,
    );
    await firstByte.next();
    await firstByte.return(undefined);
  }

  /** The whole file if it is here, or else no more than the tower needs. */
  async weightsOf(tower: 'image' | 'text'): Promise<WeightsFile> {
    const {weights, towerWeights} = this.model;
    const file = (!this.hasWeights() && towerWeights?.[tower]) || weights;
    const [header, tensors] = file.excerpt?.ranges ?? [];
    return {
      path: await this.published(file),
      skippedBytes: tensors ? tensors[0] - header[1] : 0,
    };
  }

  /** Call it inside `exclusively`. */
  async withScratchFile<Result>(
    work: (file: string) => Promise<Result>,
  ): Promise<Result> {
    const scratch = this.preparedPath('scratch');
    fs.mkdirSync(scratch, {recursive: true});
    try {
      return await work(path.join(scratch, 'file'));
    } finally {
      fs.rmSync(scratch, {recursive: true});
    }
  }

  /** Call it inside `exclusively`. */
  async published(file: ModelFile): Promise<string> {
    const found =
      this.obtained.get(file.name) ?? (await obtain(this.source, file));
    this.obtained.set(file.name, found);
    return found;
  }

  /** A record that is missing or damaged is found out anew. */
  recall<Fact>(name: string): Fact | undefined {
    try {
      return JSON.parse(
        fs.readFileSync(this.preparedPath(`${name}.json`), 'utf8'),
      );
    } catch {
      return undefined;
    }
  }

  remember<Fact>(name: string, fact: Fact): void {
    fs.mkdirSync(this.preparedPath(), {recursive: true});
    writeFileAtomic.sync(
      this.preparedPath(`${name}.json`),
      JSON.stringify(fact),
    );
  }

  forget(name: string): void {
    fs.rmSync(this.preparedPath(`${name}.json`), {force: true});
  }

  /** Waits for any other process that is preparing the same model. */
  async exclusively<Result>(work: () => Promise<Result>): Promise<Result> {
    fs.mkdirSync(this.preparedPath(), {recursive: true});
    const options = {
      lockfilePath: path.join(this.folder, 'lock'),
      stale: STALE_LOCK_MS,
    };
    const release = await lockfile
      .lock(this.folder, options)
      .catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ELOCKED') {
          throw error;
        }
        this.progress.note(
          `Waiting for another process to prepare ${this.model.title}…`,
        );
        return lockfile.lock(this.folder, {
          ...options,
          retries: {forever: true, minTimeout: 250, maxTimeout: 1000},
        });
      });
    try {
      return await work();
    } finally {
      await release();
    }
  }
}
