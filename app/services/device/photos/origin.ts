import {parseISO} from 'date-fns/parseISO';
import {type ExpandedTags, load} from 'exifreader';
import {type Place, placeSchema} from '../../../../contract';
import type {RawPhoto} from '../types';

const EXIF_DATE = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/;
const UTC_OFFSET = /^[+-]\d\d:\d\d$/;

function tagsOf(bytes: Uint8Array<ArrayBuffer>): Partial<ExpandedTags> {
  try {
    return load(bytes.buffer, {
      expanded: true,
      includeTags: {
        exif: ['DateTimeOriginal', 'OffsetTimeOriginal'],
        gps: true,
      },
    });
  } catch {
    // Missing or broken metadata says nothing about the picture itself.
    return {};
  }
}

// A date without an offset is read in the device's time zone.
function dateOf({exif}: Partial<ExpandedTags>): string | undefined {
  const parts = EXIF_DATE.exec(exif?.DateTimeOriginal?.description ?? '');
  if (!parts) {
    return undefined;
  }
  const [, year, month, day, time] = parts;
  const [offset = ''] =
    UTC_OFFSET.exec(exif?.OffsetTimeOriginal?.description ?? '') ?? [];
  const date = parseISO(`${year}-${month}-${day}T${time}${offset}`);
  return date.getTime() > 0 ? date.toISOString() : undefined;
}

// Cameras without a fix, and Android when it hides a place, write zeros.
function placeOf({gps}: Partial<ExpandedTags>): Place | undefined {
  const {data} = placeSchema.safeParse({
    lat: gps?.Latitude,
    lng: gps?.Longitude,
  });
  return data?.lat || data?.lng ? data : undefined;
}

/** When and where a photo says that it was taken. */
export function originOf(
  bytes: Uint8Array<ArrayBuffer>,
): Omit<RawPhoto, 'uri'> {
  const tags = tagsOf(bytes);
  return {takenAt: dateOf(tags), place: placeOf(tags)};
}
