import {profileFilesIn, readText, SHIPPED_FOLDER} from '../files';
import {parseProfileFile} from '../entries';
import {loadPreparsed} from '../preparsed';
import {inFolder} from '../testing/smallCatalogue';

const FILE = 'profiles/orders/hymenoptera.yaml';

test('the build’s reading of a file has every field, the long texts too', () => {
  const preparsed = loadPreparsed(SHIPPED_FOLDER);
  const files = profileFilesIn(SHIPPED_FOLDER).filter(file =>
    /orders|vespidae|notodontidae/.test(file),
  );
  for (const file of files) {
    const written = parseProfileFile(file, readText(SHIPPED_FOLDER, file));
    expect(Object.fromEntries(preparsed(file)?.entries ?? [])).toMatchObject(
      written,
    );
  }
});

test('it serves only until the file is edited', () => {
  const text = readText(SHIPPED_FOLDER, FILE);
  const read = (content: string) =>
    inFolder({[FILE]: content}, folder =>
      loadPreparsed(folder)(FILE)?.entries[0][1].locate(),
    );
  expect(read(text)).toEqual({file: FILE, line: 2});
  expect(read(text.replace('dangerous', 'caution'))).toBeUndefined();
});
