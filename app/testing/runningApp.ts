import {mockDevice} from './fakeDevice';
import {FakeApi} from '../services/api/testing/FakeApi';
import {createStore} from '../store/createStore';
import {addPhoto, savePhoto} from '../store/finds';
import {launch} from '../store/launch';
import {signInByEmail} from '../store/signIn';

export const device = mockDevice;

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-06T12:00')}));
afterEach(() => jest.clearAllTimers());

export const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** Launches on whatever the device holds. Earlier launches lose their timers. */
export async function launchApp(api = new FakeApi()) {
  jest.clearAllTimers();
  const store = createStore(api);
  const app = {
    api,
    dispatch: store.dispatch,
    state: store.getState,
    records: () => store.getState().ledger.records,
    signIn: (name = 'ann') =>
      store.dispatch(
        signInByEmail({email: `${name}@example.com`, code: '123456'}),
      ),
    async shoot(content = 'ladybird') {
      const id = await store.dispatch(addPhoto({uri: content}, 'camera'));
      await wait();
      return id;
    },
    async save(observationId: string) {
      const reward = await store.dispatch(savePhoto({observationId}));
      await wait();
      return reward;
    },
  };
  await store.dispatch(launch());
  await wait();
  return app;
}

export async function signedInApp() {
  const app = await launchApp();
  await app.signIn();
  return app;
}
