import {BIOCLIP_2} from './bioclip2';
import type {ModelEntry} from './ModelEntry';
import {SIGLIP_2, SIGLIP_2_LARGE} from './siglip2';

export type {ModelEntry};

export const MODELS = [BIOCLIP_2, SIGLIP_2_LARGE, SIGLIP_2];

export interface Cast {
  scout: ModelEntry;
  namer: ModelEntry;
  standIn: ModelEntry;
}

/** Who does what while MODEL is unset. */
export const DEFAULT_CAST: Cast = {
  scout: SIGLIP_2,
  namer: BIOCLIP_2,
  standIn: SIGLIP_2_LARGE,
};
