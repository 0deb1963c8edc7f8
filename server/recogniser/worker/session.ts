import os from 'node:os';
import {InferenceSession, Tensor} from 'onnxruntime-node';

export type Run = (
  input: Float32Array | Uint8Array,
  dims: number[],
) => Promise<Float32Array>;

export async function openGraph(graph: string | Uint8Array): Promise<Run> {
  const options: InferenceSession.SessionOptions = {
    intraOpNumThreads: os.availableParallelism(),
    extra: {
      session: {
        // Between photos the cores belong to decoding and to the other graph.
        force_spinning_stop: '1',
        // Smaller shares of work, so that one busy core holds up the rest less.
        dynamic_block_base: '4',
      },
    },
  };
  const session = await (typeof graph === 'string'
    ? InferenceSession.create(graph, options)
    : InferenceSession.create(graph, options));
  return async (input, dims) => {
    const tensor =
      input instanceof Float32Array
        ? new Tensor(input, dims)
        : new Tensor('uint8', input, dims);
    const {output} = await session.run({input: tensor});
    return output.data as Float32Array;
  };
}
