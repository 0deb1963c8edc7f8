import '../../testing/fakePhone';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import notifee from 'react-native-notify-kit';
import {RootNavigator} from '../../navigation/RootNavigator';
import {Providers} from '../../providers/Providers';
import {FakeApi} from '../../services/api/testing/FakeApi';
import {createStore} from '../../store/createStore';
import {selectUser} from '../../store/selectors';

const find = (name: string) =>
  screen.findByRole('button', {name}, {timeout: 20_000});

async function press(name: string): Promise<void> {
  const button = await find(name);
  await act(async () => fireEvent.press(button));
}

it("a phone signs in by a provider's return link, then switches by a mail's", async () => {
  const listeners = new Set<(event: {url: string}) => void>();
  jest.mocked(Linking.addEventListener).mockImplementation((_, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)} as never;
  });
  const open = (ending: string) =>
    act(async () =>
      listeners.forEach(tell =>
        tell({url: `insectencyclopedia://sign-in#${ending}`}),
      ),
    );
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
  const api = new FakeApi();
  jest.spyOn(api, 'signInOptions').mockResolvedValue({
    emailDelivery: 'email',
    providers: [{id: 'school', name: 'School'}],
  } as never);
  const finish = jest.spyOn(api, 'finishSocial');
  const store = createStore(api);
  render(
    <Providers store={store}>
      <RootNavigator />
    </Providers>,
  );

  await press('Continue');
  await press('Continue with School');
  expect(Linking.openURL).toHaveBeenCalledWith('https://school.example');
  await open('social=code%3D1');
  await find('Settings');
  expect(finish).toHaveBeenCalledWith({attempt: 'attempt', token: 'code=1'});

  await open('token=ben%40example.com');
  await press('Switch');
  await find('Settings');
  expect(selectUser(store.getState())?.email).toBe('ben@example.com');
});
