/** First and last month in the temperate north. Others are about all year. */
const SEASONS: Partial<Record<string, [number, number]>> = {
  green: [4, 10],
  blue: [5, 9],
  Lepidoptera: [4, 10],
  Papilionoidea: [4, 9],
  Odonata: [5, 9],
  Orthoptera: [6, 9],
};

// The time zones with a southern winter. In the tropics either half will do.
const SOUTHERN_ZONE = new RegExp(
  [
    '^(Antarctica|Australia|America/Argentina)/',
    '/(Buenos_Aires|Catamarca|Cordoba|Jujuy|Mendoza|Montevideo|Stanley)$',
    '/(Asuncion|Campo_Grande|Sao_Paulo|La_Paz|Lima)$',
    '/(Coyhaique|Easter|Punta_Arenas|Santiago)$',
    '/(Gaborone|Harare|Johannesburg|Maputo|Maseru|Mbabane|Windhoek)$',
    '/(Antananarivo|Auckland|Chatham|Norfolk)$',
  ].join('|'),
);

/** By the device's calendar and time zone, which need no consent. */
export function isInSeason(target: string, now: Date): boolean {
  const [first, last] = SEASONS[target] ?? [1, 12];
  const {timeZone} = Intl.DateTimeFormat().resolvedOptions();
  const shift = SOUTHERN_ZONE.test(timeZone) ? 6 : 0;
  const month = ((now.getMonth() + shift) % 12) + 1;
  return first <= month && month <= last;
}
