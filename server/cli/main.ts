#!/usr/bin/env node
import fs from 'node:fs';
import {Command, InvalidArgumentError, Option} from 'commander';
import type {z} from 'zod';
import {
  LANGUAGES,
  placeSchema,
  type Point,
  pointSchema,
  REGIONS,
  requestedLanguageSchema,
} from '../../contract';
import {packagePath} from '../packageRoot';
import type {IdentifyFlags} from './identify';

const FAILURE = 1;
const WRONG_USAGE = 2;

const {name, version, description} = JSON.parse(
  fs.readFileSync(packagePath('package.json'), 'utf8'),
);

function checked<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new InvalidArgumentError(result.error.issues[0].message);
  }
  return result.data;
}

const numberIn = (text: string): number => (text.trim() ? Number(text) : NaN);

function degrees(axis: 'lat' | 'lng'): (text: string) => number {
  return text => checked(placeSchema.shape[axis], numberIn(text));
}

function point(text: string): Point {
  const [x, y, ...more] = text.split(',').map(numberIn);
  const {data} = pointSchema.safeParse({x, y});
  if (!data || more.length > 0) {
    throw new InvalidArgumentError(
      'Give two shares from 0 to 1, as in 0.25,0.6.',
    );
  }
  return data;
}

const program = new Command(name)
  .description(description)
  .version(version)
  .exitOverride(({exitCode}) => process.exit(exitCode && WRONG_USAGE));

program
  .command('identify')
  .description('say what insect each photo shows, and whether it can hurt')
  .argument('<file...>', 'JPEG, HEIC, PNG, WebP, TIFF, GIF or AVIF photos')
  .option('--json', 'print one line of JSON for each file')
  .option(
    '--lang <code>',
    `language of the profile: ${LANGUAGES.join(', ')}`,
    code => checked(requestedLanguageSchema, code),
    'en',
  )
  .option('--lat <degrees>', 'where the photos were taken', degrees('lat'))
  .option('--lng <degrees>', 'where the photos were taken', degrees('lng'))
  .addOption(
    new Option(
      '--region <code>',
      'the home region, without --lat and --lng',
    ).choices(REGIONS),
  )
  .option(
    '--focus <x,y>',
    'the insect to name, in shares of the width and height',
    point,
  )
  .action(async (files: string[], flags: IdentifyFlags, command: Command) => {
    if ((flags.lat === undefined) !== (flags.lng === undefined)) {
      command.error('error: give both --lat and --lng, or neither');
    }
    const {identify} = await import('./identify');
    process.exitCode = (await identify(files, flags)) ? 0 : FAILURE;
  });

program
  .command('serve')
  .description('run the server, with the browser app')
  .action(async () => {
    const {serve} = await import('./serve');
    await serve();
  });

// A reader such as `head` may stop early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  process.exit(error.code === 'EPIPE' ? 0 : FAILURE);
});

program.parseAsync().catch((error: Error) => {
  console.error(`error: ${error.message}`);
  process.exit(FAILURE);
});
