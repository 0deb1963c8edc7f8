// Stands in for the native libraries, so that all of the app's own code runs.
import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {disk} from '../services/device/testing/fileSystem';
import {quartered} from '../services/device/testing/photos';

export const mockPhone = {
  cameraAllowed: true,
  setZoom: jest.fn(async () => {}),
  setTorchMode: jest.fn(async () => {}),
  async capturePhotoToFile() {
    disk.files.set('file:///cache/shot', await quartered().jpeg().toBuffer());
    return {filePath: '/cache/shot'};
  },
};

jest.mock('react-native-vision-camera', () => {
  const {useEffect, useEffectEvent, useImperativeHandle} = require('react');
  const device = {
    hasTorch: true,
    maxZoom: 4,
    physicalDevices: [],
    zoomLensSwitchFactors: [],
  };
  const requestPermission = async () => mockPhone.cameraAllowed;
  return {
    Camera({ref, onStarted}: {ref: unknown; onStarted(): void}) {
      useImperativeHandle(ref, () => ({controller: mockPhone}));
      const start = useEffectEvent(onStarted);
      useEffect(() => start(), []);
      return null;
    },
    getDefaultCameraDevice: async () => device,
    useCameraDevice: () => device,
    usePhotoOutput: () => mockPhone,
    useCameraPermission: () => ({
      hasPermission: mockPhone.cameraAllowed,
      requestPermission,
    }),
  };
});
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: () => null,
  Marker: () => null,
}));
jest.mock('../config/maps', () => ({GOOGLE_MAPS_KEY: 'key'}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration() {},
  getCurrentPosition: (found: (position: object) => void) =>
    found({
      coords: {latitude: 48.858, longitude: 2.294},
      timestamp: Date.now(),
    }),
}));
jest.mock('react-native-permissions', () => {
  const grant = async (names: string[]) =>
    Object.fromEntries(names.map(name => [name, 'granted']));
  return {
    ...require('react-native-permissions/mock'),
    checkMultiple: grant,
    requestMultiple: grant,
  };
});
jest.mock('expo-localization', () => ({
  getLocales: () => [{languageTag: 'en-GB'}],
}));
jest.mock('expo-file-system', () =>
  require('../services/device/testing/fileSystem'),
);
jest.mock('expo-image-manipulator', () =>
  require('../services/device/testing/imageLibraries'),
);
jest.mock('react-native-nitro-image', () =>
  require('../services/device/testing/imageLibraries'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);

beforeEach(async () => {
  mockPhone.cameraAllowed = true;
  disk.files.clear();
  await AsyncStorage.clear();
});
