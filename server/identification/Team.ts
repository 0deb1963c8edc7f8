import type {ModelStore, Recogniser} from '../recogniser';
import type {Naming, Scouting} from './calibration';
import type {Evidence} from './Evidence';
import type {Judge} from './Judge';

export interface Member {
  store: ModelStore;
  recogniser: Recogniser;
  evidence: Evidence;
}

/** The models that answer together, with all that they need for it. */
export interface Team {
  scout: Member;
  /** Absent when the scout names too. */
  namer?: Member;
  judge: Judge;
  scouting: Scouting;
  /** The namer's, or else the scout's own. */
  naming: Naming;
  /** A crop that is no closer than this to any insect shows none. */
  floor: number;
}
