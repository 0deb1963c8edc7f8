import type {ModelStore} from './store/ModelStore';
import type {VectorCache} from './store/VectorCache';
import {
  type Description,
  keyOf,
  type PackedVector,
  packMean,
} from './store/vectorFile';
import {Worker} from './Worker';

/** At most this much work is lost when a start is interrupted. */
const DESCRIPTIONS_PER_FILE = 128;

/** Call it inside `store.exclusively`. */
export async function encodeMissing(
  store: ModelStore,
  cache: VectorCache,
  descriptions: Description[],
): Promise<void> {
  const {model, progress} = store;
  await cache.refresh();
  const missing = descriptions.filter(one => !cache.has(keyOf(one)));
  if (missing.length === 0) {
    return;
  }
  const weights = await store.weightsOf('text');
  const tokenizerFile = await store.published(model.tokenizer);

  async function encode(worker: Worker, graphFile: string): Promise<void> {
    const {precision} = model.text;
    const tower = 'text';
    await worker.run('writeTower', {
      model,
      weights,
      tower,
      precision,
      graphFile,
    });
    const files = {graphFile, weights, tokenizerFile};
    const title = `Encoding names for ${model.title}`;
    await progress.during(title, missing.length, async advance => {
      for (let done = 0; done < missing.length;) {
        const batch = missing.slice(done, done + DESCRIPTIONS_PER_FILE);
        const vectors = await worker.run(
          'embedTexts',
          model,
          files,
          batch.flat(),
        );
        const packed = batch.map((one): [string, PackedVector] => [
          keyOf(one),
          packMean(vectors.splice(0, one.length)),
        ]);
        await cache.add(new Map(packed));
        advance((done += batch.length));
      }
    });
  }

  // The graph is quick to build, so none is kept that could be damaged.
  await store.withScratchFile(graphFile =>
    Worker.during(worker => encode(worker, graphFile)),
  );
}
