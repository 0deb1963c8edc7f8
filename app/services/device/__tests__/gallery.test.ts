import {launchImageLibrary} from 'react-native-image-picker';
import {choosePhotos, readChosen} from '../gallery';
import {disk} from '../testing/fileSystem';
import {TAKEN_AT, takenInSydney} from '../testing/photos';

jest.mock('expo-file-system', () => require('../testing/fileSystem'));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

const picker = jest.mocked(launchImageLibrary);
const uri = 'file:///cache/rn_image_picker_lib_temp_1.jpg';

beforeEach(async () => {
  disk.files = new Map([[uri, await takenInSydney().jpeg().toBuffer()]]);
  picker.mockResolvedValue({assets: [{uri}]});
});

it("gives the photo's own date and place, asking for no permission", async () => {
  const [file] = await choosePhotos();
  expect(await readChosen(file)).toEqual({
    uri,
    fingerprint: expect.any(String),
    takenOn: '2024-06-01',
    takenAt: TAKEN_AT,
    place: {lat: expect.closeTo(-33.865), lng: expect.closeTo(151.21)},
  });
  // `includeExtra` would ask for the whole library, and a size would drop EXIF.
  expect(picker).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 0,
    assetRepresentationMode: 'current',
  });
});

it("removes the Android picker's spare copies and no other file", async () => {
  const unrelated = 'file:///cache/other.jpg';
  disk.files.set(uri.replace('_1', '_2'), new Uint8Array());
  disk.files.set(unrelated, new Uint8Array());
  const second = uri.replace('_1', '_3');
  disk.files.set(second, new Uint8Array());
  picker.mockResolvedValue({assets: [{uri}, {uri: second}]});
  await choosePhotos();
  expect([...disk.files.keys()]).toEqual([uri, unrelated, second]);
});

it('tells cancelling from failing', async () => {
  picker.mockResolvedValue({didCancel: true});
  expect(await choosePhotos()).toEqual([]);
  picker.mockResolvedValue({errorCode: 'others', errorMessage: 'No picker'});
  await expect(choosePhotos()).rejects.toThrow('No picker');
});

it('refuses a file past the limit without reading it', async () => {
  const file = {uri: 'file:///absent', name: 'scan.tiff', byteCount: 201e6};
  await expect(readChosen(file)).rejects.toMatchObject({fault: 'tooLarge'});
});
