import {SCALE_BYTES} from '../store/vectorFile';
import {ELEMENT, Graph} from './Graph';

/**
 * From photo vectors, [batch, length], to their similarity with each of the
 * packed vectors that lie end to end in `packed`.
 */
export function comparisonGraph(
  packed: Uint8Array,
  vectorLength: number,
): Uint8Array {
  const bytes = Buffer.from(packed.buffer, packed.byteOffset, packed.length);
  const stride = SCALE_BYTES + vectorLength;
  const count = bytes.length / stride;
  const scales = new Float32Array(count);
  const rows = new Int8Array(count * vectorLength);
  for (let row = 0; row < count; row++) {
    const start = row * stride;
    scales[row] = bytes.readFloatLE(start);
    rows.set(
      bytes.subarray(start + SCALE_BYTES, start + stride),
      row * vectorLength,
    );
  }
  const graph = new Graph(ELEMENT.float);
  const matrix = graph.op(
    'Cast',
    [graph.constant(rows, [count, vectorLength])],
    {to: ELEMENT.float},
  );
  const products = graph.op('Gemm', [graph.input, matrix], {transB: 1});
  return graph.encode(graph.op('Mul', [products, graph.constant(scales)]));
}
