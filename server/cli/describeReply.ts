import {
  type Candidate,
  type IdentifyReply,
  type InsectReply,
  type LookedLike,
  UNCERTAIN_BELOW,
} from '../../contract';

const LOOKED_LIKE: Record<LookedLike, string> = {
  'spider-or-tick': 'a spider or a tick. They are not insects, and some bite',
  scorpion: 'a scorpion. They are not insects, and they sting',
  'centipede-or-millipede':
    'a centipede or a millipede. They are not insects, and some bite or stain',
};

const percent = (chance: number): string => `${Math.round(chance * 100)}%`;

function nameOf({commonName, scientificName, confidence}: Candidate): string {
  const latin = commonName === scientificName ? '' : ` (${scientificName})`;
  return `${commonName}${latin}, ${percent(confidence)}`;
}

function dangerOf(reply: InsectReply): string {
  const {worstDangerLevel: level, worstDangerReason: reason} = reply;
  if (reason) {
    return `${level}. It could also be ${reason.phrase}. ${reason.note}`;
  }
  return level === reply.dangerLevel
    ? `${level}. ${reply.dangerNote ?? ''}`.trim()
    : `${level}. The photo is too unclear to call it safe.`;
}

function rowsOf(reply: InsectReply): [string, string][] {
  const {sureGroup, sizeRangeMm: size} = reply;
  const measure = reply.sizeMeasure === 'wingspan' ? 'wingspan' : 'long';
  const naming: [string, string][] =
    reply.confidence < UNCERTAIN_BELOW
      ? [
          ['Uncertain match', sureGroup?.phrase ?? 'try a closer photo'],
          ['Best guess', nameOf(reply)],
        ]
      : [['Species', nameOf(reply)]];
  return [
    ...naming,
    ['Danger', dangerOf(reply)],
    [
      'Family',
      `${reply.familyCommonName} (${reply.family}), ${percent(reply.familyConfidence)}`,
    ],
    ['Life stage', reply.lifeStage],
    [
      'Adult size',
      `${[...new Set([size.min, size.max])].join(' to ')} mm ${measure}`,
    ],
    ['Lives in', reply.habitatRegions.join(', ')],
    ['Behaviour', reply.description],
    ['Look-alikes', reply.alternatives.map(nameOf).join('; ')],
  ];
}

export function describeReply(reply: IdentifyReply): string {
  if (!reply.isInsect) {
    const hint = reply.lookedLike
      ? ` This looks like ${LOOKED_LIKE[reply.lookedLike]}.`
      : '';
    return `  No insect recognised.${hint} Do not touch what you cannot name.`;
  }
  return rowsOf(reply)
    .map(([heading, text]) => `  ${heading.padEnd(16)} ${text}`)
    .join('\n');
}
