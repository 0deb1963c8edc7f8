import fs from 'node:fs';
import path from 'node:path';
import lockfile from 'proper-lockfile';
import writeFileAtomic from 'write-file-atomic';
import type {Model, ModelFile} from '../models/Model';
import type {Progress} from '../progress';
import {obtain, type Source} from './download';

/** Raise it when a graph or the format of anything prepared changes. */
const PREPARED_VERSION = 1;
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

  /** Call it inside `exclusively`. */
  async published(file: ModelFile): Promise<string> {
    const found =
      this.obtained.get(file.name) ?? (await obtain(this.source, file));
    this.obtained.set(file.name, found);
    return found;
  }

  recall<Fact>(name: string): Fact | undefined {
    const file = this.preparedPath(`${name}.json`);
    return fs.existsSync(file)
      ? JSON.parse(fs.readFileSync(file, 'utf8'))
      : undefined;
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
