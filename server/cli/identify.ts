import fs from 'node:fs/promises';
import path from 'node:path';
import {getSystemErrorMap} from 'node:util';
import type {IdentifyReply, Language, Point, Region} from '../../contract';
import {MAX_FILE_MEGABYTES} from '../../contract/images/format';
import {loadCatalogue} from '../catalogue';
import {startIdentifier} from '../identification';
import {UnreadablePhotoError} from '../images';
import {NO_PROGRESS, TERMINAL_PROGRESS} from '../recogniser';
import {describeReply} from './describeReply';

export interface IdentifyFlags {
  json?: boolean;
  lang: Language;
  lat?: number;
  lng?: number;
  region?: Region;
  focus?: Point;
}

type Outcome = {file: string} & (IdentifyReply | {error: string});

const PHOTOS_AT_ONCE = 12;
const PROGRESS_FROM_FILES = 10;

/** `npm run` moves to the package, and says where the user was. */
function userFolder(): string {
  const {npm_lifecycle_event: script, INIT_CWD: folder} = process.env;
  return (script === 'identify' && folder) || process.cwd();
}

async function readPhoto(file: string): Promise<Buffer> {
  const found = path.resolve(userFolder(), file);
  if ((await fs.stat(found)).size > MAX_FILE_MEGABYTES * 1e6) {
    throw new UnreadablePhotoError(
      `This file is over the limit of ${MAX_FILE_MEGABYTES} MB.`,
    );
  }
  return fs.readFile(found);
}

function messageOf({errno, message}: NodeJS.ErrnoException): string {
  const cause = errno && getSystemErrorMap().get(errno)?.[1];
  return cause ? `This file cannot be opened: ${cause}.` : message;
}

function print(outcome: Outcome, {json}: IdentifyFlags): void {
  if (json) {
    console.log(JSON.stringify(outcome));
  } else if ('error' in outcome) {
    console.error(`${outcome.file}: ${outcome.error}`);
  } else {
    console.log(`${outcome.file}\n${describeReply(outcome)}\n`);
  }
}

/** Prints the answers in the order given. Resolves to whether all files had one. */
export async function identify(
  files: string[],
  flags: IdentifyFlags,
): Promise<boolean> {
  const {lang: language, lat, lng, region, focus} = flags;
  const place = lat === undefined || lng === undefined ? undefined : {lat, lng};
  const identifier = await startIdentifier({catalogue: loadCatalogue});
  const outcomeOf = (file: string): Promise<Outcome> =>
    readPhoto(file)
      .then(photo =>
        identifier.identify(photo, {language, place, region, focus}),
      )
      .then(
        reply => ({file, ...reply}),
        error => ({file, error: messageOf(error)}),
      );

  // On a terminal the answers themselves show the progress.
  const showsBar = files.length >= PROGRESS_FROM_FILES && !process.stdout.isTTY;
  const progress = showsBar ? TERMINAL_PROGRESS : NO_PROGRESS;
  let allAnswered = true;
  await progress.during('Identifying', files.length, async advance => {
    const underWay = files.slice(0, PHOTOS_AT_ONCE).map(outcomeOf);
    for (let done = 0; done < files.length; advance(++done)) {
      const outcome = await underWay.splice(0, 1)[0];
      const next = done + PHOTOS_AT_ONCE;
      underWay.push(...files.slice(next, next + 1).map(outcomeOf));
      allAnswered &&= !('error' in outcome);
      print(outcome, flags);
    }
  });
  await identifier.close();
  return allAnswered;
}
