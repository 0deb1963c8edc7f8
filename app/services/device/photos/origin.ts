import {parseISO} from 'date-fns/parseISO';
import {type ExpandedTags, load} from 'exifreader';
import {type Place, placeSchema} from '../../../../contract';
import type {RawPhoto} from '../types';
import {xmlParser} from './xml';

type Tags = Partial<ExpandedTags>;
type Taken = Pick<RawPhoto, 'takenAt' | 'takenOn'>;

/** As EXIF writes it, with colons, or as XMP does, where the time may be absent. */
const WRITTEN_DATE =
  /^(\d{4})[:-](\d\d)[:-](\d\d)(?:[ T](\d\d:\d\d(?::\d\d)?)(?:\.\d+)?(Z|[+-]\d\d:\d\d)?)?/;
// No two time zones are further apart.
const ZONE_SPREAD_MS = 26 * 3_600_000;

function tagsOf(bytes: Uint8Array<ArrayBuffer>): Tags {
  try {
    return load(bytes.buffer, {
      expanded: true,
      domParser: xmlParser(),
      includeTags: {exif: true, xmp: true, gps: true},
    });
  } catch {
    // Missing or broken metadata says nothing about the picture itself.
    return {};
  }
}

/** The most telling first. The last is when the file was written or scanned. */
function writtenDates({exif, xmp}: Tags): string[] {
  return [
    [exif?.DateTimeOriginal, exif?.OffsetTimeOriginal],
    [xmp?.DateTimeOriginal],
    [xmp?.DateCreated],
    [exif?.DateTimeDigitized, exif?.OffsetTimeDigitized],
    [xmp?.CreateDate],
    [exif?.DateTime, exif?.OffsetTime],
  ].map(parts => parts.map(tag => tag?.description ?? '').join(''));
}

// A date without an offset is read in the device's time zone.
function believed(written: string, now: Date): Taken | undefined {
  const [, year, month, day, time = '12:00', offset = ''] =
    WRITTEN_DATE.exec(written) ?? [];
  const takenOn = `${year}-${month}-${day}`;
  const moment = parseISO(`${takenOn}T${time}${offset}`).getTime();
  // A camera whose clock was never set says 1970, or a day yet to come.
  return moment > ZONE_SPREAD_MS && moment < now.getTime() + ZONE_SPREAD_MS
    ? {takenAt: new Date(moment).toISOString(), takenOn}
    : undefined;
}

// Cameras without a fix, and Android when it hides a place, write zeros.
function placeOf({gps}: Tags): Place | undefined {
  const {data} = placeSchema.safeParse({
    lat: gps?.Latitude,
    lng: gps?.Longitude,
  });
  return data?.lat || data?.lng ? data : undefined;
}

/** When and where a photo says that it was taken. */
export function originOf(
  bytes: Uint8Array<ArrayBuffer>,
  now: Date,
): Taken & Pick<RawPhoto, 'place'> {
  const tags = tagsOf(bytes);
  const taken = writtenDates(tags).map(written => believed(written, now));
  return {...taken.find(Boolean), place: placeOf(tags)};
}
