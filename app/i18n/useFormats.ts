import {parseISO} from 'date-fns/parseISO';
import {useTranslation} from 'react-i18next';
import {type Language, LANGUAGES, languageOf} from '../../contract';
import {deviceLocales} from '../services/device/locale';

export interface Formats {
  number(value: number): string;
  percent(share: number): string;
  date(moment: string | Date): string;
  dateAndTime(moment: string): string;
  /** The date where the photo was taken, wherever the device is now. */
  dayTaken(photo: {takenAt: string; takenOn?: string}): string;
  dayAndMonth(moment: Date): string;
}

function formatsOf(language: Language): Formats {
  // The device's region decides between "6 Jan" and "Jan 6".
  const locale =
    deviceLocales().find(tag => languageOf(tag) === language) ?? language;
  const number = new Intl.NumberFormat(locale);
  const percent = new Intl.NumberFormat(locale, {style: 'percent'});
  const day = {day: 'numeric', month: 'short'} as const;
  // Not kept like the others, since a formatter holds on to its time zone.
  const date: Formats['date'] = moment =>
    new Date(moment).toLocaleDateString(locale, {...day, year: 'numeric'});
  return {
    number: value => number.format(value),
    percent: share => percent.format(share),
    date,
    dateAndTime: moment =>
      new Date(moment).toLocaleString(locale, {
        ...day,
        year: 'numeric',
        hour: 'numeric',
        minute: '2-digit',
      }),
    dayTaken: ({takenAt, takenOn}) =>
      date(takenOn ? parseISO(takenOn) : takenAt),
    dayAndMonth: moment => moment.toLocaleDateString(locale, day),
  };
}

const cache = new Map<Language, Formats>();

export function useFormats(): Formats {
  const language = languageOf(useTranslation().i18n.language) ?? LANGUAGES[0];
  const formats = cache.get(language) ?? formatsOf(language);
  cache.set(language, formats);
  return formats;
}
