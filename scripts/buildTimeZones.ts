// tsx scripts/buildTimeZones.ts: rewrites the app's table of home regions from
// the system's tz database (public domain). A zone gets the region that the
// server gives to its main city.
import fs from 'node:fs';
import {type Region, REGIONS} from '../contract';
import {regionOf} from '../server/identification/regions';
import {packagePath} from '../server/packageRoot';

/** The database links these to a city far away that keeps the same time. */
const TRUE_ALIASES: Record<string, string> = {
  'Africa/Asmera': 'Africa/Asmara',
  'America/Coral_Harbour': 'America/Atikokan',
  'Antarctica/South_Pole': 'Antarctica/McMurdo',
  Iceland: 'Atlantic/Reykjavik',
  'Pacific/Truk': 'Pacific/Chuuk',
  'Pacific/Yap': 'Pacific/Chuuk',
  CST6CDT: 'America/Chicago',
  EST5EDT: 'America/New_York',
  MST7MDT: 'America/Denver',
  PST8PDT: 'America/Los_Angeles',
};

/** Offsets, which name no place. */
const OFFSETS = /^(CET|EET|EST|HST|MET|MST|WET)$/;

function rowsOf(file: string): string[][] {
  return fs
    .readFileSync(`/usr/share/zoneinfo/${file}`, 'utf8')
    .split('\n')
    .filter(line => line && !line.startsWith('#'))
    .map(line => line.split(/\s/));
}

/** Of `+4852` or `+485200`. */
function degreesOf(angle: string, degreeDigits: number): number {
  const end = 1 + degreeDigits;
  const size =
    Number(angle.slice(1, end)) + Number(angle.slice(end, end + 2)) / 60;
  return angle.startsWith('-') ? -size : size;
}

async function buildTimeZones(): Promise<void> {
  const regions = new Map<string, Region | undefined>();
  for (const [, position, zone] of rowsOf('zone.tab')) {
    const [lat, lng] = position.split(/(?=[+-])/);
    regions.set(
      zone,
      await regionOf({lat: degreesOf(lat, 2), lng: degreesOf(lng, 3)}),
    );
  }
  const links = rowsOf('tzdata.zi')
    .filter(([kind, , alias]) => kind === 'L' && !OFFSETS.test(alias))
    .map(([, zone, alias]) => [alias, zone]);
  for (const [alias, zone] of [...Object.entries(TRUE_ALIASES), ...links]) {
    if (!regions.has(alias)) {
      regions.set(alias, regions.get(zone));
    }
  }
  const table = REGIONS.map(region => [
    region,
    [...regions.keys()].filter(zone => regions.get(zone) === region).sort(),
  ]);
  fs.writeFileSync(
    packagePath('app', 'rules', 'timeZones.json'),
    `${JSON.stringify(Object.fromEntries(table), null, 2)}\n`,
  );
}

void buildTimeZones();
