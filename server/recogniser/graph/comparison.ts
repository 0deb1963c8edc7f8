import {SCALE_BYTES} from '../store/vectorFile';
import {ELEMENT, Graph} from './Graph';

/** The photo's vector is rounded to bytes too, with a scale for each block. */
const BLOCK = 16;
const MULTIPLY_AS_BYTES = 4;
/** MatMulNBits takes unsigned bytes. */
const ZERO_POINT = 128;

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
  const blocks = vectorLength / BLOCK;
  const scales = new Float32Array(count);
  const rows = new Uint8Array(count * vectorLength);
  for (let row = 0; row < count; row++) {
    const start = row * stride;
    scales[row] = bytes.readFloatLE(start);
    bytes.copy(rows, row * vectorLength, start + SCALE_BYTES, start + stride);
  }
  for (let at = 0; at < rows.length; at++) {
    rows[at] += ZERO_POINT;
  }
  const graph = new Graph(ELEMENT.float);
  const products = graph.op(
    'com.microsoft:MatMulNBits',
    [
      graph.input,
      graph.constant(rows, [count, blocks, BLOCK]),
      graph.constant(new Float32Array(count * blocks).fill(1), [count, blocks]),
    ],
    {
      K: vectorLength,
      N: count,
      bits: 8,
      block_size: BLOCK,
      accuracy_level: MULTIPLY_AS_BYTES,
    },
  );
  return graph.encode(graph.op('Mul', [products, graph.constant(scales)]));
}
