import type {Place} from '../../contract';

/** What the mocked device services keep, and the faults that they can have. */
export const mockDevice = {
  values: new Map<string, string>(),
  /** Each photo's content, by its localPhotoUri. */
  files: new Map<string, string>(),
  place: null as Place | null,
  fixTakesMs: 0,
  /** Writes fail once this many more have been made, one a key, as on iOS. */
  writesLeft: Infinity,
  readsFail: false,
  bytesWritten: 0,

  reset() {
    this.values.clear();
    this.files.clear();
    Object.assign(this, {
      place: null,
      fixTakesMs: 0,
      writesLeft: Infinity,
      readsFail: false,
      bytesWritten: 0,
    });
  },
  write(apply: () => unknown) {
    if (this.writesLeft-- <= 0) {
      throw new Error('No space left on device');
    }
    apply();
  },
};

jest.mock('../services/device/keyValue', () => ({
  keyValue: {
    keys: async () => [...mockDevice.values.keys()],
    async entriesUnder(prefixes: string[]) {
      if (
        mockDevice.readsFail &&
        prefixes.some(key => key.includes('/species/'))
      ) {
        throw new Error('I/O error');
      }
      return [...mockDevice.values].filter(([key]) =>
        prefixes.some(prefix => key.startsWith(prefix)),
      );
    },
    getMany: async (keys: string[]) =>
      keys.map(key => mockDevice.values.get(key) ?? null),
    async setMany(entries: [string, string][]) {
      for (const [key, value] of entries) {
        mockDevice.write(() => mockDevice.values.set(key, value));
        mockDevice.bytesWritten += value.length;
      }
    },
    async removeMany(keys: string[]) {
      keys.forEach(key =>
        mockDevice.write(() => mockDevice.values.delete(key)),
      );
    },
  },
}));

jest.mock('../services/device/photoFiles', () => {
  const list = (shelfId: string) =>
    [...mockDevice.files.keys()].filter(uri => uri.startsWith(`${shelfId}/`));
  return {
    async preparePhoto({uri}: {uri: string}) {
      const {UnreadablePhotoError} = require('../services/device/photoErrors');
      return uri.includes('broken')
        ? Promise.reject(new UnreadablePhotoError('unreadable'))
        : {full: uri};
    },
    async keepPhoto(shelfId: string, id: string, {full}: {full: string}) {
      mockDevice.write(() => mockDevice.files.set(`${shelfId}/${id}`, full));
      return `${shelfId}/${id}`;
    },
    photoUriFor: (shelfId: string, id: string) => `${shelfId}/${id}`,
    prepareCopy: async (jpeg: Uint8Array) => ({
      full: String.fromCharCode(...jpeg),
    }),
    writePhoto: async (uri: string, {full}: {full: string}) =>
      mockDevice.write(() => mockDevice.files.set(uri, full)),
    photoFormPart: async (uri: string) =>
      mockDevice.files.get(uri) ?? Promise.reject(new Error('Gone')),
    deletePhoto: async (uri: string) =>
      mockDevice.write(() => mockDevice.files.delete(uri)),
    listPhotos: async (shelfId: string) => list(shelfId),
    deleteAllPhotos: async (shelfId: string) =>
      list(shelfId).forEach(uri =>
        mockDevice.write(() => mockDevice.files.delete(uri)),
      ),
  };
});

jest.mock('../services/device/location', () => ({
  currentPlace: async () => {
    if (mockDevice.fixTakesMs > 0) {
      await new Promise(resolve => setTimeout(resolve, mockDevice.fixTakesMs));
    }
    return mockDevice.place;
  },
}));
jest.mock('../services/device/gallery', () => ({
  readChosen: async ({uri}: {uri: string}) => ({uri, fingerprint: uri}),
  releaseChosen() {},
}));
jest.mock('../services/device/locale', () => ({
  deviceLocales: () => ['nl-BE', 'fr-CA'],
}));

beforeEach(() => mockDevice.reset());
