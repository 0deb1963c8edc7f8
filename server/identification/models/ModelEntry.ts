import type {Model} from '../../recogniser';
import type {Wordings} from './wordings';

/** Its calibration, and any shipped name vectors, are files named by its id. */
export interface ModelEntry extends Model {
  wordings: Wordings;
}
