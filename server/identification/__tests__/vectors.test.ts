import {loadCatalogue} from '../../catalogue';
import {shippedVectorsFile} from '../../recogniser/store/VectorCache';
import {keyOf, readVectors} from '../../recogniser/store/vectorFile';
import {describeLabels} from '../descriptions';
import {buildLabels} from '../labels';
import {DEFAULT_CAST} from '../models';

// Otherwise every user would download a text tower. `npm run build:vectors` mends it.
test.each([
  ['scout', DEFAULT_CAST.scout],
  ['namer', DEFAULT_CAST.standIn],
] as const)(
  'the shipped vectors of the %s are current',
  async (role, model) => {
    const vectors = await readVectors(
      shippedVectorsFile(model),
      model.vectorLength,
    );
    const {descriptions} = describeLabels(
      buildLabels(loadCatalogue()),
      model.wordings,
      role,
    );
    expect(
      descriptions.filter(one => !vectors.has(keyOf(one))).slice(0, 3),
    ).toEqual([]);
  },
);
