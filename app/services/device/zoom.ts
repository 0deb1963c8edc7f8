/** Beyond this, zoom only enlarges noise and shake. */
const USEFUL_ZOOM = 8;

export interface ZoomRange {
  /** The camera's own value for the normal lens. */
  normal: number;
  max: number;
}

export function maxZoomOf({normal, max}: ZoomRange): number {
  return Math.max(1, Math.min(USEFUL_ZOOM, max / normal));
}

export function cameraZoom(zoom: number, {normal, max}: ZoomRange): number {
  return Math.min(max, Math.max(1, zoom) * normal);
}
