import {type Region, REGIONS} from '../../contract';
import type {HomeRegion} from './records';
// Written by scripts/buildTimeZones.ts.
import TIME_ZONES from './timeZones.json';

/** UTC, a bare offset and a zone that is not known say nothing of a place. */
export function regionOfTimeZone(timeZone: string): HomeRegion {
  return (
    REGIONS.find(region => TIME_ZONES[region].includes(timeZone)) ?? 'anywhere'
  );
}

export function regionToSend(home: HomeRegion): Region | undefined {
  return home === 'anywhere' ? undefined : home;
}
