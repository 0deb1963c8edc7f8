#!/usr/bin/env node
import fs from 'node:fs';
import {Command, InvalidArgumentError} from 'commander';
import type {z} from 'zod';
import {LANGUAGES, placeSchema, requestedLanguageSchema} from '../../contract';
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

function degrees(axis: 'lat' | 'lng'): (text: string) => number {
  return text =>
    checked(placeSchema.shape[axis], text.trim() ? Number(text) : NaN);
}

const program = new Command(name)
  .description(description)
  .version(version)
  .exitOverride(({exitCode}) => process.exit(exitCode && WRONG_USAGE));

program
  .command('identify')
  .description('say what insect each photo shows, and whether it can hurt')
  .argument('<file...>', 'JPEG, PNG, WebP, GIF or AVIF photos')
  .option('--json', 'print one line of JSON for each file')
  .option(
    '--lang <code>',
    `language of the profile: ${LANGUAGES.join(', ')}`,
    code => checked(requestedLanguageSchema, code),
    'en',
  )
  .option('--lat <degrees>', 'where the photos were taken', degrees('lat'))
  .option('--lng <degrees>', 'where the photos were taken', degrees('lng'))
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
