import {parseProfileFile} from '../entries';
import {profileFilesIn, readText, SHIPPED_FOLDER} from '../files';
import {loadPreparsed} from '../preparsed';

test('the build’s reading of a profile serves only until the file is edited', () => {
  const [file] = profileFilesIn(SHIPPED_FOLDER);
  const text = readText(SHIPPED_FOLDER, file);
  const preparsed = loadPreparsed();
  expect(preparsed(text)).toEqual(parseProfileFile(file, text));
  expect(preparsed(text.replace('harmless', 'caution'))).toBeUndefined();
});
