import {
  type Candidate,
  dangerAtStage,
  type IdentifyReply,
  type InsectReply,
  type LookedLike,
  type Subject,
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

type Row = [heading: string, text: string | false | undefined];

/** What raised the warning above the named species' own level, if anything did. */
function whyRaised({
  worstDangerCause: cause,
  worstDangerReason: reason,
}: IdentifyReply): string | undefined {
  const opening =
    cause?.kind === 'neighbour'
      ? 'The photo also seems to show'
      : 'It could also be';
  if (cause?.lookedLike) {
    return `${opening} ${LOOKED_LIKE[cause.lookedLike]}.`;
  }
  return reason ? `${opening} ${reason.phrase}. ${reason.note}` : undefined;
}

function dangerRows(reply: InsectReply): Row[] {
  const own = dangerAtStage(reply, reply.isPlainlyAdult);
  const sentence = ({dangerLevel, dangerNote}: typeof own): string =>
    `${dangerLevel}. ${dangerNote ?? ''}`.trim();
  const why = whyRaised(reply) ?? 'The photo is too unclear to call it safe.';
  const isRaised = reply.worstDangerLevel !== own.dangerLevel;
  return [
    ['Danger', isRaised ? `${reply.worstDangerLevel}. ${why}` : sentence(own)],
    ['This species', isRaised && sentence(own)],
    ['Its larva', own === reply.adult && sentence(reply)],
  ];
}

/** In the form that --focus takes. */
function placeOf({box}: Subject): string {
  const middle = [box.x + box.width / 2, box.y + box.height / 2];
  return middle.map(share => share.toFixed(2)).join(',');
}

function rowsOf(reply: InsectReply): Row[] {
  const {sureGroup, sizeRangeMm: size, subjects = []} = reply;
  const measure = reply.sizeMeasure === 'wingspan' ? 'wingspan' : 'long';
  const naming: Row[] =
    reply.confidence < UNCERTAIN_BELOW
      ? [
          [
            'Uncertain match',
            sureGroup?.phrase ?? 'zoom in for a surer answer',
          ],
          ['Best guess', nameOf(reply)],
        ]
      : [['Species', nameOf(reply)]];
  return [
    ...naming,
    ...dangerRows(reply),
    ...subjects.map((one): Row => [
      one.named ? 'Found at' : 'Also found',
      one.named
        ? placeOf(one)
        : `${placeOf(one)}: perhaps ${one.scientificName}, ${one.dangerLevel}`,
    ]),
    [
      'Family',
      `${reply.familyCommonName} (${reply.family}), ${percent(reply.familyConfidence)}`,
    ],
    ['Life stage', reply.lifeStage],
    [
      'Adult size',
      `${[...new Set([size.min, size.max])].join(' to ')} mm ${measure}`,
    ],
    [
      'Lives in',
      reply.rangeIsUnknown ? 'not known' : reply.habitatRegions.join(', '),
    ],
    ['Look in', reply.habitats?.join(', ')],
    ['Behaviour', reply.description],
    ['Look-alikes', reply.alternatives.map(nameOf).join('; ')],
  ];
}

export function describeReply(reply: IdentifyReply): string {
  if (!reply.isInsect) {
    const hint = reply.lookedLike
      ? `This looks like ${LOOKED_LIKE[reply.lookedLike]}.`
      : whyRaised(reply);
    return [
      '  No insect recognised.',
      hint,
      'Do not touch what you cannot name.',
    ]
      .filter(Boolean)
      .join(' ');
  }
  return rowsOf(reply)
    .filter(([, text]) => text)
    .map(([heading, text]) => `  ${heading.padEnd(16)} ${text}`)
    .join('\n');
}
