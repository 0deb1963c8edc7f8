import type {BlockTensors, Model, Transformer} from './Model';

function tower(name: string): Omit<Transformer, 'finalNorm' | 'precision'> {
  return {
    width: 768,
    heads: 12,
    gelu: 'tanh',
    epsilon: 1e-6,
    positions: `${name}.embeddings.position_embedding.weight`,
    blocks: Array.from({length: 12}, (_, index): BlockTensors => {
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

const HEAD = 'vision_model.head.';

export const SIGLIP_2: Model = {
  id: 'siglip-2',
  title: 'SigLIP 2',
  repository: 'google/siglip2-base-patch16-224',
  revision: '75de2d55ec2d0b4efc50b3e9ad70dba96a7b2fa2',
  weights: {
    name: 'model.safetensors',
    expected: {
      bytes: 1_500_800_904,
      sha256:
        '612923381c76ec5a9bed335d1c48827e3f2e506ac31b044b63b2031fadee6a0b',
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
  vectorLength: 768,
  image: {
    ...tower('vision_model'),
    precision: 'int8',
    input: {side: 224, kernel: 'linear'},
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
    ...tower('text_model'),
    precision: 'int8',
    tokens: 'text_model.embeddings.token_embedding.weight',
    contextLength: 64,
    causal: false,
    finalNorm: 'text_model.final_layer_norm.',
    projection: {prefix: 'text_model.head.'},
  },
};
