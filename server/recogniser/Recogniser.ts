import {squarePixels} from '../images';
import {DescriptionVectors} from './DescriptionVectors';
import type {Precision} from './models/Model';
import {PhotoComparer} from './PhotoComparer';
import {prepareImageTower} from './prepareImageTower';
import type {ModelStore} from './store/ModelStore';
import {VectorCache} from './store/VectorCache';
import type {Description} from './store/vectorFile';
import {Worker} from './Worker';

export interface RecogniserOptions {
  store: ModelStore;
  /** Files on which the quantised tower must agree with full precision. */
  checkPhotos: string[];
  precision?: Precision;
}

/** Fewer missing names than this are quicker to wait for than to work beside. */
const WORTH_DEFERRING = 1000;

/** Compares photos with descriptions. It does not know what they describe. */
export class Recogniser {
  /** Settles when the descriptions that were left for later are in use. */
  complete: Promise<void> = Promise.resolve();
  private readonly textWorker = new Worker();
  private closed = false;

  private constructor(
    private readonly store: ModelStore,
    private readonly cache: VectorCache,
    private readonly comparer: PhotoComparer,
  ) {}

  /** Downloads and prepares the model if need be. `describe` comes next. */
  static async open(options: RecogniserOptions): Promise<Recogniser> {
    const {store, checkPhotos} = options;
    const {image, vectorLength} = store.model;
    const graphFile = await prepareImageTower(
      store,
      options.precision ?? image.precision,
      checkPhotos,
    );
    const comparer = new PhotoComparer(graphFile, vectorLength);
    return new Recogniser(store, new VectorCache(store), comparer);
  }

  /**
   * Call it once. Resolves to a fingerprint of the descriptions when at least
   * the first `essential` are encoded.
   */
  async describe(
    descriptions: Description[],
    essential = descriptions.length,
  ): Promise<string> {
    const {store, cache} = this;
    const reading = cache.refresh();
    const vectors = new DescriptionVectors(store, cache, descriptions);
    await reading;
    if (vectors.missing().length > 0) {
      await store.exclusively(() => this.encodeMissing(vectors, essential));
    }
    this.comparer.setDescriptions(() => vectors.packed());
    return vectors.fingerprint();
  }

  /** A cosine for each description, which is NaN until that one is encoded. */
  async compare(photo: Buffer): Promise<Float32Array> {
    return this.comparer.compare(
      await squarePixels(photo, this.store.model.image.input),
    );
  }

  async close(): Promise<void> {
    this.closed = true;
    await Promise.all([this.comparer.close(), this.textWorker.close()]);
    await this.complete;
  }

  private async encodeMissing(
    vectors: DescriptionVectors,
    essential: number,
  ): Promise<void> {
    const {textWorker} = this;
    const {progress} = this.store;
    await this.cache.refresh();
    const now = vectors.missing();
    if (now.length === 0) {
      return;
    }
    const deferrable = now.filter(index => index >= essential).length;
    const later = deferrable < WORTH_DEFERRING ? [] : now.splice(-deferrable);
    const files = await vectors.prepareTextTower(textWorker);
    await progress.during('Encoding names', now.length, advance =>
      vectors.encode(textWorker, files, now, advance),
    );
    if (later.length > 0) {
      progress.note(`${later.length} rarer names follow in the background.`);
    }
    this.complete = vectors
      .encode(textWorker, files, later)
      .catch((error: Error) => {
        if (!this.closed) {
          progress.note(`The rarer names must wait: ${error.message}`);
        }
      })
      .then(() => {
        this.comparer.setDescriptions(() => vectors.packed());
        return textWorker.close();
      });
  }
}
