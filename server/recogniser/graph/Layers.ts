import type {
  BlockTensors,
  Layer,
  Precision,
  Projection,
  Transformer,
} from '../Model';
import type {Graph, Value} from './Graph';
import {multiplierOf} from './multiply';
import type {Safetensors} from './Safetensors';

export interface BlockOptions {
  causal?: boolean;
  /** Picks the tokens whose results are needed, when not all are. */
  keep?(tokens: Value): Value;
}

/** The parts of a transformer. Tokens are [batch, position, width]. */
export class Layers {
  constructor(
    readonly graph: Graph,
    readonly weights: Safetensors,
    private readonly shape: Transformer,
    private readonly precision: Precision,
  ) {}

  inFullPrecision(): Layers {
    return new Layers(this.graph, this.weights, this.shape, 'fp32');
  }

  tensor(name: string, dims?: number[]): Value {
    const tensor = this.weights.tensor(name);
    return this.graph.constant(tensor.data, dims ?? tensor.dims);
  }

  norm(tokens: Value, prefix: string): Value {
    return this.graph.op(
      'LayerNormalization',
      [tokens, this.tensor(`${prefix}weight`), this.tensor(`${prefix}bias`)],
      {epsilon: {float: this.shape.epsilon}},
    );
  }

  linear(tokens: Value, layer: Layer, addBias = 'Add'): Value {
    const linear = this.weights.linear(layer);
    return this.graph.op(addBias, [
      multiplierOf(this.graph, tokens, this.precision)(linear),
      this.graph.constant(linear.bias),
    ]);
  }

  attention(
    queries: Value,
    tokens: Value,
    names: Omit<BlockTensors, 'attentionNorm'>,
    causal = false,
  ): Value {
    const {graph, precision} = this;
    const [query, key, value] = [names.query, names.key, names.value].map(
      layer => this.weights.linear(layer),
    );
    const fromTokens = multiplierOf(graph, tokens, precision);
    const fromQueries =
      queries === tokens ? fromTokens : multiplierOf(graph, queries, precision);
    const mixed = graph.op(
      'com.microsoft:MultiHeadAttention',
      [
        fromQueries(query),
        fromTokens(key),
        fromTokens(value),
        graph.constant(
          Float32Array.of(...query.bias, ...key.bias, ...value.bias),
        ),
      ],
      {num_heads: this.shape.heads, unidirectional: Number(causal)},
    );
    return this.linear(mixed, names.attentionOut);
  }

  withMlp(tokens: Value, names: Omit<BlockTensors, 'attentionNorm'>): Value {
    const hidden = this.linear(
      this.norm(tokens, names.mlpNorm),
      names.mlpIn,
      `com.microsoft:${this.shape.gelu === 'erf' ? 'BiasGelu' : 'FastGelu'}`,
    );
    return this.graph.op('Add', [tokens, this.linear(hidden, names.mlpOut)]);
  }

  block(
    tokens: Value,
    names: BlockTensors,
    {causal, keep = all => all}: BlockOptions = {},
  ): Value {
    const normed = this.norm(tokens, names.attentionNorm);
    const attended = this.attention(keep(normed), normed, names, causal);
    return this.withMlp(this.graph.op('Add', [keep(tokens), attended]), names);
  }

  project(token: Value, projection: Projection): Value {
    return typeof projection === 'string'
      ? this.graph.op('MatMul', [token, this.tensor(projection)])
      : this.inFullPrecision().linear(token, projection);
  }

  unitVectors(tokens: Value): Value {
    return this.graph.op('LpNormalization', [tokens]);
  }
}
