import {mockPhone} from '../testing/fakePhone';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {AccessibilityInfo, Image, Linking} from 'react-native';
import notifee, {EventType} from 'react-native-notify-kit';
import {RootNavigator} from '../navigation/RootNavigator';
import {Providers} from '../providers/Providers';
import {FakeApi} from '../services/api/testing/FakeApi';
import {createStore} from '../store/createStore';
import {replyOf, WASP} from '../testing/fixtures';

const PATIENTLY = {timeout: 20_000};
const MAP = 'Map of where it was found';
const kit = jest.mocked(notifee);

const find = (role: string, name: string | RegExp) =>
  screen.findByRole(role, {name}, PATIENTLY);

async function press(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await find(role, name);
  await act(async () => fireEvent.press(control));
}

async function signIn(): Promise<FakeApi> {
  const api = new FakeApi();
  api.reply = replyOf(WASP);
  render(
    <Providers store={createStore(api)}>
      <RootNavigator />
    </Providers>,
  );
  await press('Continue');
  fireEvent.changeText(screen.getByLabelText('Email'), 'ann@example.com');
  await press('Send sign-in link');
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), '123456');
  await press('Sign in');
  return api;
}

async function photograph(): Promise<void> {
  await press('Identify');
  await press('Take photo');
  await find('heading', 'Common Wasp');
}

beforeEach(() => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  // The preset's stand-in has an older signature than React Native calls.
  jest
    .spyOn(Image, 'getSize')
    .mockImplementation(async (_, measured) => measured?.(4, 3));
  kit.getInitialNotification.mockResolvedValue(null);
});

it('goes from sign-in to a saved find, and speaks the danger', async () => {
  await signIn();
  await photograph();
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenLastCalledWith(
    'Caution. Don’t touch. Common Wasp. It can sting.',
    {priority: 'high'},
  );
  expect(screen.queryByLabelText(MAP)).toBeNull();

  await press('Save to collection');
  await press('Done');
  await press('Collection', 'tab');
  expect(await find('button', /Common Wasp/)).toBeOnTheScreen();
});

it('shows the map and sends the place once location is on', async () => {
  const api = await signIn();
  await press('Settings');
  await press(/^Location/, 'switch');
  await press('Back');
  await photograph();
  expect(await find('img', MAP)).toBeOnTheScreen();
  expect(api.identifyRequests).toMatchObject([{lat: 48.858, lng: 2.294}]);
});

it('points at an insect with a screen reader, which hears where the ring is', async () => {
  const api = await signIn();
  await photograph();
  await press('Point at the insect');
  await press('Move left');
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenLastCalledWith(
    'The ring is 40% from the left and 50% from the top.',
    {priority: 'default'},
  );
  await press('Identify this one');
  await find('button', 'Save to collection');
  expect(api.identifyRequests[1].focus).toEqual({x: 0.4, y: 0.5});
});

it('works the torch and the zoom', async () => {
  await signIn();
  await press('Identify');
  await press('Torch', 'switch');
  expect(mockPhone.setTorchMode).toHaveBeenLastCalledWith('on');
  await press('Zoom 1×');
  expect(mockPhone.setZoom).toHaveBeenLastCalledWith(2);
});

it("offers the system's settings when the camera is denied", async () => {
  mockPhone.cameraAllowed = false;
  await signIn();
  await press('Identify');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('keeps reminders scheduled only while their switch is on', async () => {
  const scheduled = new Set<string>();
  kit.cancelAllNotifications.mockImplementation(async () => scheduled.clear());
  kit.createTriggerNotification.mockImplementation(async ({id = ''}) => {
    scheduled.add(id);
    return id;
  });
  await signIn();
  await press('Settings');
  expect(scheduled.size).toBe(0);

  await press(/^Challenge reminders/, 'switch');
  // Six once this afternoon's has passed.
  await waitFor(() => expect(scheduled.size).toBeGreaterThanOrEqual(6));
  await press(/^Challenge reminders/, 'switch');
  await waitFor(() => expect(scheduled.size).toBe(0));
});

it('opens Challenges from any screen when a reminder is tapped', async () => {
  await signIn();
  await press('Settings');
  const [[tell]] = kit.onForegroundEvent.mock.calls;
  await act(async () => tell({type: EventType.PRESS, detail: {}}));
  expect(await find('tab', 'Challenges')).toBeSelected();
});
