// Rewrites the name vectors that ship with SigLIP 2. Only names that changed
// are encoded; delete the shipped file and MODEL_DIR's copy to encode them all.
import {loadCatalogue} from '../server/catalogue';
import {openEngine} from '../server/identification/engine';
import {readModelSettings} from '../server/identification/settings';
import {SIGLIP_2, TERMINAL_PROGRESS} from '../server/recogniser';
import {
  shippedVectorsFile,
  VectorCache,
} from '../server/recogniser/store/VectorCache';
import {keyOf, writeVectors} from '../server/recogniser/store/vectorFile';

async function buildVectors(): Promise<void> {
  const {store, recogniser, judge} = await openEngine({
    ...readModelSettings(process.env),
    model: SIGLIP_2,
    catalogue: loadCatalogue,
    progress: TERMINAL_PROGRESS,
  });
  await recogniser.complete;
  await recogniser.close();

  const cache = new VectorCache(store);
  await cache.refresh();
  const vectors = new Map<string, Buffer>();
  for (const key of judge.labels.descriptions.map(keyOf)) {
    const vector = cache.get(key);
    if (!vector) {
      throw new Error('Not every name was encoded. Run this again.');
    }
    vectors.set(key, vector);
  }
  await writeVectors(shippedVectorsFile(SIGLIP_2), vectors);
  console.log(`Wrote ${vectors.size} vectors.`);
}

void buildVectors();
