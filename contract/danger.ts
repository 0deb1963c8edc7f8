import {z} from 'zod';

/** From least to most dangerous. */
export const DANGER_LEVELS = [
  'harmless',
  'mild',
  'caution',
  'dangerous',
] as const;
export const dangerLevelSchema = z.enum(DANGER_LEVELS);
export type DangerLevel = z.infer<typeof dangerLevelSchema>;

export function isWorse(level: DangerLevel, than: DangerLevel): boolean {
  return DANGER_LEVELS.indexOf(level) > DANGER_LEVELS.indexOf(than);
}

export function worstOf(...levels: DangerLevel[]): DangerLevel {
  return levels.reduce((worst, level) =>
    isWorse(level, worst) ? level : worst,
  );
}
