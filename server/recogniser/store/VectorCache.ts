import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {packagePath} from '../../packageRoot';
import type {Model} from '../models/Model';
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

  get(key: string): PackedVector | undefined {
    return this.vectors.get(key);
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
    const batches = await Promise.all(
      files.map(file => readVectors(file, model.vectorLength)),
    );
    files.forEach((file, at) => this.takeIn(file, batches[at]));
  }

  async add(batch: Vectors): Promise<void> {
    const file = path.join(this.folder, randomUUID() + EXTENSION);
    fs.mkdirSync(this.folder, {recursive: true});
    await writeVectors(file, batch);
    this.takeIn(file, batch);
  }

  private takeIn(file: string, batch: Vectors): void {
    this.filesRead.add(file);
    batch.forEach((packed, key) => this.vectors.set(key, packed));
  }
}
