import {act, render, renderHook, waitFor} from '@testing-library/react-native';
import {createRef} from 'react';
import {Platform} from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  useCameraDevice,
  useCameraPermission,
  usePhotoOutput,
} from 'react-native-vision-camera';
import {useCameraAccess} from '../cameraAccess';
import type {CameraHandle} from '../types';
import {Viewfinder} from '../Viewfinder';

const mockCamera = {
  focusTo: jest.fn(),
  controller: {maxZoom: 0, setZoom: jest.fn(), setTorchMode: jest.fn()},
};

jest.mock('react-native-vision-camera', () => ({
  Camera({ref}: {ref: React.Ref<unknown>}) {
    require('react').useImperativeHandle(ref, () => mockCamera);
    return null;
  },
  getDefaultCameraDevice: jest.fn(),
  useCameraDevice: jest.fn(),
  useCameraPermission: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

const IPHONE_PRO = {
  os: 'ios',
  lenses: ['ultra-wide-angle', 'wide-angle', 'telephoto'],
  switches: [2, 6],
  maxZoom: 120,
};
const IPHONE_XS = {
  ...IPHONE_PRO,
  lenses: ['wide-angle', 'telephoto'],
  switches: [2],
};
const ANDROID = {os: 'android', lenses: ['unknown'], switches: [], maxZoom: 4};
const {setZoom, setTorchMode} = mockCamera.controller;

function open({os, lenses, switches, maxZoom}: typeof IPHONE_PRO) {
  jest.replaceProperty(Platform, 'OS', os as 'ios');
  mockCamera.controller.maxZoom = maxZoom;
  jest.mocked(useCameraDevice).mockReturnValue({
    hasTorch: true,
    physicalDevices: lenses.map(type => ({type})),
    zoomLensSwitchFactors: switches,
  } as never);
  jest.mocked(usePhotoOutput).mockReturnValue({
    capturePhotoToFile: async () => ({filePath: '/tmp/shot.jpg'}),
  } as never);

  const ref = createRef<CameraHandle>();
  const props = {ref, onReady: jest.fn(), onError: jest.fn(), active: true};
  const view = render(<Viewfinder {...props} zoom={1} torch={false} />);
  const camera = () => view.UNSAFE_getByType(Camera).props;
  act(() => camera().onStarted());
  const set = (zoom: number, torch = false) =>
    view.rerender(<Viewfinder {...props} zoom={zoom} torch={torch} />);
  return {...props, camera, set};
}

beforeEach(() => {
  for (const call of [setZoom, setTorchMode, mockCamera.focusTo]) {
    call.mockReset().mockResolvedValue(undefined);
  }
});

describe('Viewfinder', () => {
  it("opens all of an iPhone's lenses, so that it can focus close up", () => {
    open(IPHONE_PRO);
    expect(useCameraDevice).toHaveBeenLastCalledWith('back', {
      physicalDevices: IPHONE_PRO.lenses,
    });
  });

  it.each([
    ['an iPhone Pro', IPHONE_PRO, 2, 8],
    ['an iPhone without an ultra-wide lens', IPHONE_XS, 1, 8],
    ['Android', ANDROID, 1, 4],
  ])('counts zoom from the normal lens on %s', (_name, phone, normal, max) => {
    const {onReady, set} = open(phone);
    expect(onReady).toHaveBeenCalledWith({hasTorch: true, maxZoom: max});
    set(3);
    set(999);
    expect(setZoom.mock.calls.flat()).toEqual([
      normal,
      normal * 3,
      phone.maxZoom,
    ]);
  });

  it('reports a broken camera, but not an overtaken adjustment', async () => {
    const {onError, camera, set, ref} = open(ANDROID);
    setZoom.mockRejectedValue(new Error('Cancelled by another zoom'));
    mockCamera.focusTo.mockRejectedValue(new Error('Cancelled'));
    set(2);
    await act(async () => ref.current?.focusAt({x: 10, y: 20}));
    expect(mockCamera.focusTo).toHaveBeenCalledWith({x: 10, y: 20});
    expect(onError).not.toHaveBeenCalled();

    camera().onError(new Error('Camera in use'));
    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('lights the torch again after an interruption', () => {
    const {camera, set} = open(IPHONE_PRO);
    set(1, true);
    act(() => camera().onInterruptionEnded());
    expect(setTorchMode.mock.calls.flat()).toEqual(['off', 'on', 'on']);
  });

  it('hands over the photo as a file URI', async () => {
    expect(await open(ANDROID).ref.current?.takePhoto()).toEqual({
      uri: 'file:///tmp/shot.jpg',
    });
  });
});

describe('useCameraAccess', () => {
  const requestPermission = jest.fn(async () => false);
  const setPermission = (hasPermission: boolean) =>
    jest
      .mocked(useCameraPermission)
      .mockReturnValue({hasPermission, requestPermission} as never);

  beforeEach(() => {
    requestPermission.mockClear();
    setPermission(false);
  });

  it('asks once, and follows a grant made in the settings', async () => {
    jest.mocked(getDefaultCameraDevice).mockResolvedValue({} as never);
    const {result, rerender} = renderHook(useCameraAccess);
    expect(result.current).toBe('asking');
    await waitFor(() => expect(result.current).toBe('denied'));

    setPermission(true);
    rerender({});
    expect(result.current).toBe('granted');
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('does not ask on a device without a back camera', async () => {
    jest.mocked(getDefaultCameraDevice).mockResolvedValue(undefined);
    const {result} = renderHook(useCameraAccess);
    await waitFor(() => expect(result.current).toBe('unavailable'));
    expect(requestPermission).not.toHaveBeenCalled();
  });
});
