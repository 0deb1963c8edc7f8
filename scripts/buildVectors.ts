// Rewrites the name vectors that ship with the package. Only names that changed
// are encoded; delete a shipped file and MODEL_DIR's copy to encode them all.
import {loadCatalogue} from '../server/catalogue';
import {describeLabels} from '../server/identification/descriptions';
import {buildLabels} from '../server/identification/labels';
import {DEFAULT_CAST} from '../server/identification/models';
import {storeOf} from '../server/identification/openTeam';
import {readModelSettings} from '../server/identification/settings';
import {TERMINAL_PROGRESS as progress} from '../server/recogniser';
import {encodeMissing} from '../server/recogniser/encodeDescriptions';
import {
  shippedVectorsFile,
  VectorCache,
} from '../server/recogniser/store/VectorCache';
import {keyOf, writeVectors} from '../server/recogniser/store/vectorFile';

async function buildVectors(): Promise<void> {
  const labels = buildLabels(loadCatalogue());
  for (const [model, role] of [
    [DEFAULT_CAST.scout, 'scout'],
    [DEFAULT_CAST.standIn, 'namer'],
  ] as const) {
    const store = storeOf(model, {...readModelSettings(process.env), progress});
    const cache = new VectorCache(store);
    const {descriptions} = describeLabels(labels, model.wordings, role);
    await store.exclusively(() => encodeMissing(store, cache, descriptions));
    const vectors = new Map(
      descriptions.map(keyOf).map(key => [key, cache.get(key)]),
    );
    await writeVectors(shippedVectorsFile(model), vectors);
    console.log(`Wrote ${vectors.size} vectors for ${model.title}.`);
  }
}

void buildVectors();
