import type {Precision} from '../Model';
import type {Graph, Value} from './Graph';
import type {Linear} from './Safetensors';

/** Multiplies by a layer's weights. The caller adds the bias. */
export type Multiplier = (layer: Linear) => Value;

// Without VNNI, x86 adds pairs of products in 16 bits, which 8-bit weights overflow.
const LARGEST_WEIGHT = 63;

function quantiseWeights({weight, inputs, outputs}: Linear): {
  columns: Int8Array;
  scales: Float32Array;
} {
  const columns = new Int8Array(weight.length);
  const scales = new Float32Array(outputs);
  for (let output = 0; output < outputs; output++) {
    const row = weight.subarray(output * inputs, (output + 1) * inputs);
    let largest = 1e-12;
    for (let input = 0; input < inputs; input++) {
      largest = Math.max(largest, Math.abs(row[input]));
    }
    const scale = largest / LARGEST_WEIGHT;
    scales[output] = scale;
    for (let input = 0; input < inputs; input++) {
      columns[input * outputs + output] = Math.floor(row[input] / scale + 0.5);
    }
  }
  return {columns, scales};
}

/**
 * Each token gets a scale of its own. A few tokens are hundreds of times larger
 * than the rest, so a shared scale would ruin the others, and it would make a
 * photo's answer depend on the photos in the same batch.
 */
function int8Multiplier(graph: Graph, tokens: Value): Multiplier {
  const largest = graph.op('ReduceMax', [graph.op('Abs', [tokens])], {
    axes: [-1],
  });
  const tokenScales = graph.op('Add', [
    graph.op('Mul', [largest, graph.scalar(1 / 127)]),
    graph.scalar(1e-12),
  ]);
  const zero = graph.constant(Uint8Array.of(128), []);
  const bytes = graph.op('QuantizeLinear', [
    graph.op('Div', [tokens, tokenScales]),
    graph.scalar(1),
    zero,
  ]);
  return layer => {
    const {columns, scales} = quantiseWeights(layer);
    const product = graph.op('com.microsoft:MatMulIntegerToFloat', [
      bytes,
      graph.constant(columns, [layer.inputs, layer.outputs]),
      graph.scalar(1),
      graph.constant(scales),
      zero,
    ]);
    return graph.op('Mul', [product, tokenScales]);
  };
}

export function multiplierOf(
  graph: Graph,
  tokens: Value,
  precision: Precision,
): Multiplier {
  return precision === 'int8'
    ? int8Multiplier(graph, tokens)
    : ({weight, outputs, inputs}) =>
        graph.op('MatMul', [
          tokens,
          graph.op('Transpose', [graph.constant(weight, [outputs, inputs])]),
        ]);
}
