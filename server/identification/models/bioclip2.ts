import type {BlockTensors} from '../../recogniser';
import type {ModelEntry} from './ModelEntry';
import type {Facts} from './wordings';

function openClipBlocks(tower: string, length: number): BlockTensors[] {
  return Array.from({length}, (_, index) => {
    const block = `${tower}.resblocks.${index}.`;
    const stacked = `${block}attn.in_proj_`;
    return {
      attentionNorm: `${block}ln_1.`,
      query: {prefix: stacked, part: 0},
      key: {prefix: stacked, part: 1},
      value: {prefix: stacked, part: 2},
      attentionOut: {prefix: `${block}attn.out_proj.`},
      mlpNorm: `${block}ln_2.`,
      mlpIn: {prefix: `${block}mlp.c_fc.`},
      mlpOut: {prefix: `${block}mlp.c_proj.`},
    };
  });
}

/** The form that it was taught in. */
function taxonomic({lineage, name}: Facts): string[] {
  return [`a photo of ${lineage}${name ? ` with common name ${name}` : ''}.`];
}

export const BIOCLIP_2: ModelEntry = {
  id: 'bioclip-2',
  title: 'BioCLIP 2',
  repository: 'imageomics/bioclip-2',
  revision: '2957b322090f9cb17ae72c71981c7218a28d81e0',
  weights: {
    name: 'open_clip_model.safetensors',
    expected: {
      bytes: 1_710_517_724,
      sha256:
        'b7b2bf6fbc95799e42630e394cf95803892ab447c1a8ab629dbc82fbeaf7dfef',
    },
  },
  tokenizer: {name: 'tokenizer.json'},
  vectorLength: 768,
  image: {
    width: 1024,
    heads: 16,
    gelu: 'erf',
    epsilon: 1e-5,
    precision: 'int8',
    input: {side: 224, kernel: 'cubic'},
    mean: [0.48145466, 0.4578275, 0.40821073],
    deviation: [0.26862954, 0.26130258, 0.27577711],
    patchSide: 14,
    patches: {prefix: 'visual.conv1.'},
    positions: 'visual.positional_embedding',
    firstNorm: 'visual.ln_pre.',
    blocks: openClipBlocks('visual.transformer', 24),
    finalNorm: 'visual.ln_post.',
    pooling: {classToken: 'visual.class_embedding', projection: 'visual.proj'},
  },
  text: {
    width: 768,
    heads: 12,
    gelu: 'erf',
    epsilon: 1e-5,
    // An int8 text tower is reported to halve the first BioCLIP's accuracy.
    precision: 'fp32',
    tokens: 'token_embedding.weight',
    positions: 'positional_embedding',
    contextLength: 77,
    causal: true,
    blocks: openClipBlocks('transformer', 12),
    finalNorm: 'ln_final.',
    projection: 'text_projection',
  },
  wordings: {
    main: taxonomic,
    extended: taxonomic,
    animal: taxonomic,
    subject: ({lineage, phrase}) =>
      lineage
        ? taxonomic({lineage, name: phrase?.replace(/^an? /, '')})
        : [`a photo of ${phrase}.`],
  },
};
