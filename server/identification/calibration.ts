import fs from 'node:fs';
import path from 'node:path';
import {z} from 'zod';
import {packagePath} from '../packageRoot';
import {ModelError, type ModelStore} from '../recogniser';
import {FEATURES} from './Evidence';

const probability = z.number().min(0).max(1);
const weightsSchema = z.record(z.enum(FEATURES), z.number());
const curveSchema = z.object({slope: z.number(), offset: z.number()});

/** Turns a raw probability into the share of such answers that are right. */
export type Curve = z.infer<typeof curveSchema>;

const calibrationSchema = z.object({
  version: z.literal(1),
  /** For telling one insect from another. */
  weights: weightsSchema,
  /** For telling insects from everything else. */
  refusalWeights: weightsSchema,
  speciesCurve: curveSchema,
  groupCurve: curveSchema,
  /** A photo is refused when non-insects hold more probability than this. */
  refuseAbove: probability,
  /** A danger level counts when it holds, with those above it, more than this. */
  warnAbove: probability,
  /** Below 1 it flattens the second, prior-free look at danger. */
  warningSharpness: z.number().positive(),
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
export function localCalibrationFile(store: ModelStore): string {
  return path.join(store.folder, 'calibration.json');
}

export function loadCalibration(store: ModelStore): Calibration {
  const local = localCalibrationFile(store);
  const file = fs.existsSync(local)
    ? local
    : packagePath(
        'server/identification/calibrations',
        `${store.model.id}.json`,
      );
  try {
    return calibrationSchema.parse(JSON.parse(fs.readFileSync(file, 'utf8')));
  } catch (cause) {
    throw new ModelError(
      `${file} is not a calibration of this version. Fit it again or delete it.`,
      {cause},
    );
  }
}
