import fs from 'node:fs';
import type {Advance} from './progress';
import type {ModelStore} from './store/ModelStore';
import type {VectorCache} from './store/VectorCache';
import {
  type Description,
  keyOf,
  type PackedVector,
  packMean,
  SCALE_BYTES,
} from './store/vectorFile';
import type {Worker} from './Worker';
import type {TextFiles} from './worker/textEncoder';

/** At most this much work is lost when a start is interrupted. */
const DESCRIPTIONS_PER_FILE = 128;

/** The vectors of a list of descriptions, encoded once and then kept. */
export class DescriptionVectors {
  private readonly keys: string[];

  constructor(
    private readonly store: ModelStore,
    private readonly cache: VectorCache,
    private readonly descriptions: Description[],
  ) {
    this.keys = descriptions.map(keyOf);
  }

  /** Differs whenever any description does. */
  fingerprint(): string {
    return keyOf(this.keys);
  }

  /** The indices that have no vector yet. */
  missing(): number[] {
    return [...this.keys.keys()].filter(at => !this.cache.get(this.keys[at]));
  }

  /** End to end. A missing one is all NaN, and so is its similarity. */
  packed(): Buffer {
    const absent = Buffer.alloc(SCALE_BYTES + this.store.model.vectorLength);
    absent.writeFloatLE(NaN);
    return Buffer.concat(this.keys.map(key => this.cache.get(key) ?? absent));
  }

  /** Call it inside `store.exclusively`. */
  async prepareTextTower(worker: Worker): Promise<TextFiles> {
    const {store} = this;
    const {model} = store;
    const files = {
      graphFile: store.preparedPath('text.onnx'),
      weightsFile: await store.published(model.weights),
      tokenizerFile: await store.published(model.tokenizer),
    };
    if (!fs.existsSync(files.graphFile)) {
      const {precision} = model.text;
      await worker.run('writeTower', {
        model,
        tower: 'text',
        precision,
        ...files,
      });
    }
    return files;
  }

  async encode(
    worker: Worker,
    files: TextFiles,
    indices: number[],
    advance?: Advance,
  ): Promise<void> {
    for (let done = 0; done < indices.length;) {
      const batch = indices.slice(done, done + DESCRIPTIONS_PER_FILE);
      const texts = batch.flatMap(at => this.descriptions[at]);
      const vectors = await worker.run(
        'embedTexts',
        this.store.model,
        files,
        texts,
      );
      const packed = batch.map((at): [string, PackedVector] => [
        this.keys[at],
        packMean(vectors.splice(0, this.descriptions[at].length)),
      ]);
      await this.cache.add(new Map(packed));
      done += batch.length;
      advance?.(done);
    }
  }
}
