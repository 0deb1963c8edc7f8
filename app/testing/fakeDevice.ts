import type {Place} from '../../contract';

/** What the mocked device services keep, and the faults that they can have. */
export const mockDevice = {
  values: new Map<string, string>(),
  /** Each photo's content, by its localPhotoUri. */
  files: new Map<string, string>(),
  place: null as Place | null,
  /** Writes fail once this many more have been made, one a key, as on iOS. */
  writesLeft: Infinity,
  readsFail: false,
  bytesWritten: 0,

  reset() {
    this.values.clear();
    this.files.clear();
    Object.assign(this, {
      place: null,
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
  const list = (accountId: string) =>
    [...mockDevice.files.keys()].filter(uri => uri.startsWith(`${accountId}/`));
  return {
    async keepPhoto(accountId: string, id: string, {uri}: {uri: string}) {
      mockDevice.write(() => mockDevice.files.set(`${accountId}/${id}`, uri));
      return `${accountId}/${id}`;
    },
    photoFormPart: async (uri: string) =>
      mockDevice.files.get(uri) ?? Promise.reject(new Error('Gone')),
    deletePhoto: async (uri: string) =>
      mockDevice.write(() => mockDevice.files.delete(uri)),
    listPhotos: async (accountId: string) => list(accountId),
    deleteAllPhotos: async (accountId: string) =>
      list(accountId).forEach(uri =>
        mockDevice.write(() => mockDevice.files.delete(uri)),
      ),
  };
});

jest.mock('../services/device/location', () => ({
  currentPlace: async () => mockDevice.place,
}));
jest.mock('../services/device/locale', () => ({
  deviceLocales: () => ['nl-BE', 'fr-CA'],
}));

beforeEach(() => mockDevice.reset());
