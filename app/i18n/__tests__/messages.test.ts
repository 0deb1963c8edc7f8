import {i18next} from '..';
import {TEMPLATES} from '../../rules/challengeTemplates';
import {breakable} from '../breakable';
import {messagesIn} from '../messages';

const en = messagesIn('en');

function placeholders(messages: object | string): unknown {
  return typeof messages === 'string'
    ? (messages.match(/{{.*?}}/g) ?? []).sort()
    : Object.fromEntries(
        Object.entries(messages).map(([key, value]) => [
          key,
          placeholders(value),
        ]),
      );
}

test.each(['fr', 'es', 'de'] as const)(
  '%s has every message, with the same placeholders',
  language => {
    expect(placeholders(messagesIn(language))).toEqual(placeholders(en));
  },
);

test('every challenge has a title', () => {
  const targets = Object.values(TEMPLATES)
    .flat()
    .map(({target}) => target);
  expect(Object.keys(en.challengeTitles).sort()).toEqual(targets.sort());
});

test.each([
  ['en', 0, '0 days'],
  ['en', 1, '1 day'],
  ['fr', 0, '0 jour'],
  ['es', 2, '2 días'],
  ['de', 1200, '1.200 Tage'],
])('plurals and numbers in %s: %i', (lng, count, expected) => {
  expect(i18next.t('stats.days', {lng, count})).toBe(expected);
});

test("users' text stays text", () => {
  const email = '<b>$t(appName){{word}}</b>@example.com';
  expect(i18next.t('deleteAccount.body', {email})).toContain(email);
});

test('long German names break at their joints, and others stay whole', () => {
  expect(breakable('Hainschwebfliege')).toBe('Hainschweb\u00adfliege');
  expect(breakable('Seven-spot Ladybird')).toBe('Seven-spot Ladybird');
});
