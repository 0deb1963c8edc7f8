import fc from 'fast-check';
import {parseSignInLink, phoneAppLink} from '../signInLink';

test.each([
  ['https://insects.example/sign-in#token=abc', {kind: 'token', value: 'abc'}],
  [
    'insectencyclopedia://sign-in/#social=code%3D1%26state%3D2',
    {kind: 'social', value: 'code=1&state=2'},
  ],
  ['https://insects.example/sign-in#token=', null],
  ['https://insects.example/sign-in#token=%', null],
  ['https://insects.example/other#token=abc', null],
])('%s', (url, expected) => {
  expect(parseSignInLink(url)).toEqual(expected);
});

test('any token survives the hand-over to the phone app', () => {
  fc.assert(
    fc.property(fc.string({minLength: 1}), value => {
      expect(parseSignInLink(phoneAppLink(value))).toEqual({
        kind: 'token',
        value,
      });
    }),
    {seed: 1},
  );
});
