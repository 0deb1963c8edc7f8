import {DeviceEventEmitter, NativeModules} from 'react-native';

// The real library runs here, over a stand-in for its native module.
Object.assign(NativeModules.RNCNetInfo, {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => ({type: 'wifi', isConnected: true}),
});
const {watchConnection} = require('../connectivity');

const report = (state: object) =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

it('reports the first state and each change, and probes no host', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error());
  const listener = jest.fn();
  const stop = watchConnection(listener);
  await new Promise(setImmediate);

  report({type: 'cellular', isConnected: true});
  report({type: 'none', isConnected: false});
  report({type: 'wifi', isConnected: true, isInternetReachable: false});
  stop();
  report({type: 'none', isConnected: false});

  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
  expect(fetch).not.toHaveBeenCalled();
});
