import fs from 'node:fs';
import path from 'node:path';
import {z} from 'zod';
import {packagePath} from '../packageRoot';
import {ModelError, type ModelStore} from '../recogniser';
import {PRIORS, SEEN, type Weights} from './scores';

const VERSION = 2;

const probability = z.number().min(0).max(1);
const seenSchema = z.partialRecord(z.enum(SEEN), z.number());
const weightsSchema: z.ZodType<Weights> = z.object({
  scout: seenSchema,
  namer: seenSchema.optional(),
  priors: z.partialRecord(z.enum(PRIORS), z.number()),
});
const curveSchema = z.object({slope: z.number(), offset: z.number()});

/** Turns a raw probability into the share of such answers that are right. */
export type Curve = z.infer<typeof curveSchema>;

/** The shares of the chance above which a warning rises. */
const thresholdsSchema = z.object({
  caution: probability,
  cautionUnweighted: probability,
  cautionOfKinds: probability,
  dangerous: probability,
});
export type Thresholds = z.infer<typeof thresholdsSchema>;

const namingSchema = z.object({
  /** False for a guess, which may then raise a warning but never lower one. */
  isMeasured: z.boolean(),
  weights: weightsSchema,
  speciesCurve: curveSchema,
  groupCurve: curveSchema,
  warnAbove: thresholdsSchema,
});
export type Naming = z.infer<typeof namingSchema>;

const scoutingSchema = z.object({
  /** For telling insects from everything else. */
  weights: weightsSchema,
  /** How much of the chance non-insects need for a refusal. */
  refuseAbove: z.object({
    spider: probability,
    harmless: probability,
    stinger: probability,
  }),
  /** The cosine with some insect's name for a mere hint, a crop's insect, and a clear one. */
  similarity: z.object({
    ofHint: probability,
    ofCrop: probability,
    ofClear: probability,
  }),
  plainlyAdultAbove: probability,
  naming: namingSchema,
});
export type Scouting = z.infer<typeof scoutingSchema>;

/** A model has a part for each role that it can play. */
const calibrationSchema = z.object({
  version: z.literal(VERSION),
  scout: scoutingSchema.optional(),
  namer: namingSchema.optional(),
});
export type Calibration = z.infer<typeof calibrationSchema>;

export function logOdds(chance: number): number {
  const bounded = Math.min(Math.max(chance, 1e-6), 1 - 1e-6);
  return Math.log(bounded / (1 - bounded));
}

export function calibrated(chance: number, {slope, offset}: Curve): number {
  return 1 / (1 + Math.exp(-(slope * logOdds(chance) + offset)));
}

/** Where a calibration fitted on this machine is kept. */
function localCalibrationFile(store: ModelStore): string {
  return path.join(store.folder, 'calibration.json');
}

/** Returns the file. */
export function saveCalibration(
  store: ModelStore,
  parts: Omit<Calibration, 'version'>,
): string {
  const file = localCalibrationFile(store);
  fs.writeFileSync(
    file,
    `${JSON.stringify({version: VERSION, ...parts}, null, 2)}\n`,
  );
  return file;
}

/** Undefined for one of an older version. */
function read(file: string): Calibration | undefined {
  try {
    const fitted = JSON.parse(fs.readFileSync(file, 'utf8'));
    return fitted.version < VERSION
      ? undefined
      : calibrationSchema.parse(fitted);
  } catch (cause) {
    throw new ModelError(
      `${file} is not a calibration of this version. Fit it again or delete it.`,
      {cause},
    );
  }
}

export function loadCalibration<Role extends 'scout' | 'namer'>(
  store: ModelStore,
  role: Role,
): NonNullable<Calibration[Role]> {
  const {id, title} = store.model;
  const file = localCalibrationFile(store);
  const hasLocal = fs.existsSync(file);
  const local = hasLocal ? read(file) : undefined;
  if (hasLocal && !local) {
    store.progress.note(
      `${file} is from an older version, so the shipped calibration is used. ` +
        'Fit it again or delete it.',
    );
  }
  const calibration =
    local?.[role] ??
    read(packagePath('server/identification/calibrations', `${id}.json`))?.[
      role
    ];
  if (!calibration) {
    throw new ModelError(`${title} has no calibration as the ${role}.`);
  }
  return calibration;
}
