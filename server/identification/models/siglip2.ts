import type {BlockTensors, Model, Transformer} from '../../recogniser';
import type {ModelEntry} from './ModelEntry';
import {caption, portrait, specimenLabel, type Wordings} from './wordings';

interface Size {
  width: number;
  heads: number;
  layers: number;
  side: number;
}

/** The file holds its header, then the text tower, then the image tower. */
interface Checkpoint {
  headerEnd: number;
  textEnd: number;
  bytes: number;
  sha256: Record<'whole' | 'text' | 'image', string>;
}

const HEAD = 'vision_model.head.';
const WEIGHTS = 'model.safetensors';

function tower(
  name: string,
  {width, heads, layers}: Size,
): Omit<Transformer, 'finalNorm'> {
  return {
    width,
    heads,
    gelu: 'tanh',
    epsilon: 1e-6,
    precision: 'int8',
    positions: `${name}.embeddings.position_embedding.weight`,
    blocks: Array.from({length: layers}, (_, index): BlockTensors => {
      const block = `${name}.encoder.layers.${index}.`;
      return {
        attentionNorm: `${block}layer_norm1.`,
        query: {prefix: `${block}self_attn.q_proj.`},
        key: {prefix: `${block}self_attn.k_proj.`},
        value: {prefix: `${block}self_attn.v_proj.`},
        attentionOut: {prefix: `${block}self_attn.out_proj.`},
        mlpNorm: `${block}layer_norm2.`,
        mlpIn: {prefix: `${block}mlp.fc1.`},
        mlpOut: {prefix: `${block}mlp.fc2.`},
      };
    }),
  };
}

function shape(size: Size): Pick<Model, 'vectorLength' | 'image' | 'text'> {
  return {
    vectorLength: size.width,
    image: {
      ...tower('vision_model', size),
      input: {side: size.side, kernel: 'linear'},
      mean: [0.5, 0.5, 0.5],
      deviation: [0.5, 0.5, 0.5],
      patchSide: 16,
      patches: {prefix: 'vision_model.embeddings.patch_embedding.'},
      finalNorm: 'vision_model.post_layernorm.',
      pooling: {
        probe: `${HEAD}probe`,
        query: {prefix: `${HEAD}attention.in_proj_`, part: 0},
        key: {prefix: `${HEAD}attention.in_proj_`, part: 1},
        value: {prefix: `${HEAD}attention.in_proj_`, part: 2},
        attentionOut: {prefix: `${HEAD}attention.out_proj.`},
        mlpNorm: `${HEAD}layernorm.`,
        mlpIn: {prefix: `${HEAD}mlp.fc1.`},
        mlpOut: {prefix: `${HEAD}mlp.fc2.`},
      },
    },
    text: {
      ...tower('text_model', size),
      tokens: 'text_model.embeddings.token_embedding.weight',
      contextLength: 64,
      causal: false,
      finalNorm: 'text_model.final_layer_norm.',
      projection: {prefix: 'text_model.head.'},
    },
  };
}

function files({
  headerEnd,
  textEnd,
  bytes,
  sha256,
}: Checkpoint): Pick<Model, 'weights' | 'towerWeights' | 'tokenizer'> {
  return {
    weights: {name: WEIGHTS, expected: {bytes, sha256: sha256.whole}},
    towerWeights: {
      text: {
        name: 'text-tower.part-of-safetensors',
        excerpt: {of: WEIGHTS, ranges: [[0, textEnd]]},
        expected: {bytes: textEnd, sha256: sha256.text},
      },
      image: {
        name: 'image-tower.part-of-safetensors',
        excerpt: {
          of: WEIGHTS,
          ranges: [
            [0, headerEnd],
            [textEnd, bytes],
          ],
        },
        expected: {bytes: headerEnd + bytes - textEnd, sha256: sha256.image},
      },
    },
    tokenizer: {
      name: 'tokenizer.json',
      expected: {
        bytes: 34_363_039,
        sha256:
          'cb9140fae3ac5122c972d37adf83e1248471a38147ad76f8215c8872c6fd8322',
      },
    },
  };
}

const BASE_WORDINGS: Wordings = {
  main: facts => [
    facts.latin,
    caption(facts),
    facts.name && `a photo of a ${facts.name}.`,
    specimenLabel(facts),
  ],
  // A vector of its own for each of their looks would cost memory, for no gain.
  extended: facts => [caption(facts), specimenLabel(facts), portrait(facts)],
  animal: facts => [caption(facts), specimenLabel(facts)],
  look: facts => [portrait(facts)],
  group: ({latin, phrase, look}) => [
    latin,
    phrase && `a photo of ${phrase}.`,
    look && `${phrase ?? latin}: ${look}`,
  ],
  larva: ({latin, name, young, look}) => [`${name ?? latin} ${young}: ${look}`],
  subject: ({phrase}) => [`a photo of ${phrase}.`],
};

const BASE = shape({width: 768, heads: 12, layers: 12, side: 224});

export const SIGLIP_2: ModelEntry = {
  id: 'siglip-2',
  title: 'SigLIP 2',
  repository: 'google/siglip2-base-patch16-224',
  revision: '75de2d55ec2d0b4efc50b3e9ad70dba96a7b2fa2',
  ...files({
    headerEnd: 49_024,
    textEnd: 1_129_264_008,
    bytes: 1_500_800_904,
    sha256: {
      whole: '612923381c76ec5a9bed335d1c48827e3f2e506ac31b044b63b2031fadee6a0b',
      text: 'fecef132c2bc721ec362f3cac838f27c5eaa4dd168a8655a71cb7185dec56ddd',
      image: '6fe38e4e77df5f63da0f0ab0b38bacd10f13122921b8c28c7d2926ad9701c3d9',
    },
  }),
  ...BASE,
  image: {...BASE.image, mapsPatches: true},
  wordings: BASE_WORDINGS,
};

export const SIGLIP_2_LARGE: ModelEntry = {
  id: 'siglip-2-large',
  title: 'SigLIP 2 large',
  repository: 'google/siglip2-large-patch16-256',
  revision: '787800c8990e6f058423089178e718139608408c',
  ...files({
    headerEnd: 97_216,
    textEnd: 2_262_379_464,
    bytes: 3_526_204_360,
    sha256: {
      whole: 'fa34f822f016dbb167d8d0e3a8af99b5e199aa28573360d4295252b9ec418e2a',
      text: 'fa5a2679fc874b0970f98518491c222bcb88ce35a30649ab5a28d9d5653dc47e',
      image: 'b0f80d906b70a497b3f96dd8bb5ca6ca15835a46d2420a9b07b19493ea01857b',
    },
  }),
  ...shape({width: 1024, heads: 16, layers: 24, side: 256}),
  // Its text tower is slow, so it has fewer wordings.
  wordings: {
    main: facts => [caption(facts), specimenLabel(facts)],
    extended: facts => [caption(facts)],
    look: BASE_WORDINGS.look,
    larva: BASE_WORDINGS.larva,
  },
};
