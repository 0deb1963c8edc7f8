const FAMILIAR_THINGS = [
  {thing: 'sandGrain', mm: 1},
  {thing: 'sesameSeed', mm: 3},
  {thing: 'riceGrain', mm: 6},
  {thing: 'pea', mm: 9},
  {thing: 'fingernail', mm: 13},
  {thing: 'coin', mm: 22},
  {thing: 'paperClip', mm: 32},
  {thing: 'key', mm: 55},
  {thing: 'bankCard', mm: 86},
  {thing: 'pen', mm: 140},
  {thing: 'dinnerPlate', mm: 260},
] as const;

export type FamiliarThing = (typeof FAMILIAR_THINGS)[number];

export function nearestFamiliarThing(sizeMm: number): FamiliarThing {
  const distance = ({mm}: FamiliarThing): number =>
    Math.abs(Math.log(mm / sizeMm));
  return FAMILIAR_THINGS.reduce((best, next) =>
    distance(next) < distance(best) ? next : best,
  );
}
