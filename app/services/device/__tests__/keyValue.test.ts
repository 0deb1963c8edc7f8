import {NativeModules} from 'react-native';

type Done = (errors?: object[], found?: string[][]) => void;

// The real library runs here, over a stand-in for its native module.
const rows = new Map<string, string>();
const native = {
  getAllKeys: (done: (error: null, keys: string[]) => void) =>
    done(null, [...rows.keys()]),
  multiGet: jest.fn((keys: string[], done: Done) =>
    done(
      undefined,
      [...rows].filter(([key]) => keys.includes(key)),
    ),
  ),
  multiSet: jest.fn((entries: string[][], done: Done) => {
    entries.forEach(([key, value]) => rows.set(key, value));
    done();
  }),
  multiRemove(keys: string[], done: Done) {
    keys.forEach(key => rows.delete(key));
    done();
  },
};
NativeModules.RNCAsyncStorage = native;
jest.unmock('@react-native-async-storage/async-storage');
const {keyValue} = require('../keyValue');

it('gives values in the order asked, and null for a missing key', async () => {
  await keyValue.setMany(Object.entries({a: '1', b: '2', c: '3'}));
  await keyValue.removeMany(['b']);
  expect(await keyValue.keys()).toEqual(['a', 'c']);
  expect(await keyValue.getMany(['c', 'b', 'a'])).toEqual(['3', null, '1']);
});

it('gives the entries under any of the prefixes, each once', async () => {
  await keyValue.setMany(
    Object.entries({'ann/a': '1', 'anna/a': '2', 'bo/ann/a': '3', 'cy/a': '4'}),
  );
  expect(await keyValue.entriesUnder(['cy/', 'ann/', 'ann/a'])).toEqual([
    ['ann/a', '1'],
    ['cy/a', '4'],
  ]);
  expect(await keyValue.entriesUnder(['dee/'])).toEqual([]);
});

it('accepts empty lists', async () => {
  await keyValue.setMany([]);
  await keyValue.removeMany([]);
  expect(await keyValue.getMany([])).toEqual([]);
});

it('rejects a failed read or write', async () => {
  native.multiGet.mockImplementationOnce((_, done) => done([{message: 'I/O'}]));
  await expect(keyValue.getMany(['a'])).rejects.toThrow('I/O');
  native.multiSet.mockImplementationOnce((_, done) =>
    done([{message: 'Full'}]),
  );
  await expect(keyValue.setMany([['a', '1']])).rejects.toThrow('Full');
});
