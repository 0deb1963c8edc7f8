import {Linking} from 'react-native';
import {openExternal, watchLinks} from '../links';

const settle = () => new Promise(setImmediate);
const LAUNCH = 'insectencyclopedia://sign-in#token=first';
const remove = jest.fn();
const addListener = jest.mocked(Linking.addEventListener);

beforeEach(() => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(LAUNCH);
  addListener.mockReturnValue({remove} as never);
});

it('gives the launch link once, to the first listener that stays', async () => {
  const [gone, first, later] = [jest.fn(), jest.fn(), jest.fn()];
  watchLinks(gone)();
  watchLinks(first);
  await settle();
  watchLinks(later);
  await settle();

  expect(first.mock.calls).toEqual([[LAUNCH]]);
  expect(gone).not.toHaveBeenCalled();
  expect(later).not.toHaveBeenCalled();
});

it('gives later links until it is stopped', () => {
  const listener = jest.fn();
  const stop = watchLinks(listener);
  addListener.mock.lastCall?.[1]({url: 'insectencyclopedia://later'});
  expect(listener).toHaveBeenCalledWith('insectencyclopedia://later');
  remove.mockClear();
  stop();
  expect(remove).toHaveBeenCalled();
});

it('rejects when no browser may open a page', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('Restricted'));
  await expect(openExternal('https://example.org')).rejects.toThrow();
});
