import {getCountryForTimezone} from 'countries-and-timezones';

/** The number that sends an ambulance. docs/first-aid.md has the sources. */
const COUNTRIES_BY_NUMBER = {
  '112':
    'BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IN IS IT LT ' +
    'LU LV MC MT NL PL PT RO RU SE SI SK TR',
  '15': 'GF GP NC RE',
  '911': 'AR CA CR DO EC JO MX PA PH PR PY SV US UY',
  '999': 'BD GB HK KE MY',
  '119': 'JP KR TW',
  '000': 'AU',
  '101': 'IL',
  '111': 'NZ',
  '113': 'NO',
  '120': 'CN',
  '123': 'CO',
  '131': 'CL',
  '144': 'AT CH LI',
  '192': 'BR',
  '995': 'SG',
};

function countryOf(locale: string): string | undefined {
  // The region follows the language, and the script if there is one.
  return /^[a-z]+(?:[-_][a-z]{4})?[-_]([a-z]{2})(?![a-z])/i
    .exec(locale)?.[1]
    .toUpperCase();
}

/**
 * A wrong number costs minutes, so there is one only where the clock and a
 * language agree: a traveller keeps the locale, and many zones are left unset.
 */
export function emergencyNumberOf(
  timeZone: string,
  locales: string[],
): string | null {
  const country = getCountryForTimezone(timeZone)?.id;
  if (!country || !locales.map(countryOf).includes(country)) {
    return null;
  }
  const found = Object.entries(COUNTRIES_BY_NUMBER).find(([, countries]) =>
    countries.split(' ').includes(country),
  );
  return found?.[0] ?? null;
}
