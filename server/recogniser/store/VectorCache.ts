import assert from 'node:assert';
import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {packagePath} from '../../packageRoot';
import {ModelError} from '../errors';
import type {Model} from '../Model';
import type {ModelStore} from './ModelStore';
import {
  type PackedVector,
  readVectors,
  type Vectors,
  writeVectors,
} from './vectorFile';

const EXTENSION = '.vectors';

export function shippedVectorsFile(model: Model): string {
  return packagePath('server', 'recogniser', 'data', model.id + EXTENSION);
}

/** The shipped vectors, and a file for each batch encoded on this machine. */
export class VectorCache {
  private readonly vectors: Vectors = new Map();
  private readonly filesRead = new Set<string>();
  private readonly folder: string;

  constructor(private readonly store: ModelStore) {
    this.folder = store.preparedPath('names');
  }

  has(key: string): boolean {
    return this.vectors.has(key);
  }

  get(key: string): PackedVector {
    const vector = this.vectors.get(key);
    assert(vector, `No description with the key ${key} has been encoded`);
    return vector;
  }

  /** Also takes in what other processes have added. */
  async refresh(): Promise<void> {
    const {model} = this.store;
    const local = fs.existsSync(this.folder) ? fs.readdirSync(this.folder) : [];
    const files = [
      ...local.map(name => path.join(this.folder, name)),
      shippedVectorsFile(model),
    ].filter(
      file =>
        file.endsWith(EXTENSION) &&
        !this.filesRead.has(file) &&
        fs.existsSync(file),
    );
    const batches = await Promise.all(files.map(file => this.read(file)));
    files.forEach((file, at) => this.takeIn(file, batches[at]));
  }

  async add(batch: Vectors): Promise<void> {
    const file = path.join(this.folder, randomUUID() + EXTENSION);
    fs.mkdirSync(this.folder, {recursive: true});
    await writeVectors(file, batch);
    this.takeIn(file, batch);
  }

  private async read(file: string): Promise<Vectors> {
    const {model, progress} = this.store;
    try {
      return await readVectors(file, model.vectorLength);
    } catch (cause) {
      if (file === shippedVectorsFile(model)) {
        throw new ModelError(`${file} is damaged. Install the package again.`, {
          cause,
        });
      }
      progress.note(`${file} is damaged, so its names will be encoded again.`);
      fs.rmSync(file, {force: true});
      return new Map();
    }
  }

  private takeIn(file: string, batch: Vectors): void {
    this.filesRead.add(file);
    batch.forEach((packed, key) => this.vectors.set(key, packed));
  }
}
