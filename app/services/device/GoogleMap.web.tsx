import type {CSSProperties, ReactElement} from 'react';
import {GOOGLE_MAPS_KEY} from '../../config/maps';
import type {PlaceMapProps} from './types';

export function GoogleMap({place, dark, label}: PlaceMapProps): ReactElement {
  const query = new URLSearchParams({
    key: GOOGLE_MAPS_KEY,
    q: `${place.lat},${place.lng}`,
    zoom: '14',
  });
  return (
    <iframe
      title={label}
      src={`https://www.google.com/maps/embed/v1/place?${query}`}
      loading="lazy"
      // Google checks the key against the page's origin.
      referrerPolicy="strict-origin"
      style={dark ? DARK : LIGHT}
    />
  );
}

const LIGHT: CSSProperties = {flex: 1, minHeight: 0, border: 0};
// The embedded map has no dark theme of its own.
const DARK: CSSProperties = {
  ...LIGHT,
  filter: 'invert(0.9) hue-rotate(180deg)',
};
