import {encodeMissing} from './encodeDescriptions';
import type {Model, Precision} from './Model';
import {PhotoComparer} from './PhotoComparer';
import {prepareImageTower} from './prepareImageTower';
import type {ModelStore} from './store/ModelStore';
import {VectorCache} from './store/VectorCache';
import {type Description, keyOf} from './store/vectorFile';
import type {Likeness} from './worker/tasks';

export interface RecogniserOptions {
  store: ModelStore;
  /** Files on which the quantised tower must agree with full precision. */
  checkPhotos: string[];
  precision?: Precision;
}

/** Compares photos with descriptions. It does not know what they describe. */
export class Recogniser {
  readonly model: Model;

  private constructor(
    private readonly store: ModelStore,
    private readonly comparer: PhotoComparer,
  ) {
    this.model = store.model;
  }

  /** Downloads, prepares or repairs the model if need be. `describe` comes next. */
  static async open(options: RecogniserOptions): Promise<Recogniser> {
    const {store, checkPhotos} = options;
    const {image, vectorLength} = store.model;
    const graphFile = await prepareImageTower(
      store,
      options.precision ?? image.precision,
      checkPhotos,
    );
    return new Recogniser(store, new PhotoComparer(graphFile, vectorLength));
  }

  /**
   * Encodes those that have no vector yet, and resolves to a fingerprint of
   * them all. The first `forPatches` are also compared with each patch.
   */
  async describe(descriptions: Description[], forPatches = 0): Promise<string> {
    const cache = new VectorCache(this.store);
    const reading = cache.refresh();
    const keys = descriptions.map(keyOf);
    await reading;
    if (!keys.every(key => cache.has(key))) {
      await this.store.exclusively(() =>
        encodeMissing(this.store, cache, descriptions),
      );
    }
    const packed = Buffer.concat(keys.map(key => cache.get(key)));
    await this.comparer.setDescriptions(packed, forPatches);
    return keyOf(keys);
  }

  /** Takes a square of RGB bytes, of the size that the model asks for. */
  compare(pixels: Uint8Array): Promise<Likeness> {
    return this.comparer.compare(pixels);
  }

  close(): Promise<void> {
    return this.comparer.close();
  }
}
