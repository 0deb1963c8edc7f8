import {Safetensors, type WeightsFile} from '../graph/Safetensors';
import type {Model} from '../Model';
import {openGraph} from './session';
import {openTokeniser} from './tokenise';

export interface TextFiles {
  graphFile: string;
  weights: WeightsFile;
  tokenizerFile: string;
}

export interface TextEncoder {
  encode(texts: string[]): Promise<Float32Array[]>;
}

const BATCH_SIZE = 8;

export async function openTextEncoder(
  {text: tower, vectorLength}: Model,
  files: TextFiles,
): Promise<TextEncoder> {
  const {width} = tower;
  const tokenise = openTokeniser(files.tokenizerFile, tower);
  const weights = new Safetensors(files.weights);
  const run = await openGraph(files.graphFile);

  function encodeBatch(batch: number[][]): Promise<Float32Array> {
    const ids = batch.flat();
    const embedded = new Float32Array(ids.length * width);
    for (const [at, id] of ids.entries()) {
      const row = embedded.subarray(at * width, (at + 1) * width);
      weights.readRow(tower.tokens, id, row);
    }
    return run(embedded, [batch.length, batch[0].length, width]);
  }

  async function encode(texts: string[]): Promise<Float32Array[]> {
    const tokens = texts.map(tokenise);
    const vectors = new Array<Float32Array>(texts.length);
    for (const length of new Set(tokens.map(ids => ids.length))) {
      const alike = [...tokens.keys()].filter(
        index => tokens[index].length === length,
      );
      while (alike.length > 0) {
        const batch = alike.splice(0, BATCH_SIZE);
        const rows = await encodeBatch(batch.map(index => tokens[index]));
        for (const [row, index] of batch.entries()) {
          vectors[index] = rows.slice(
            row * vectorLength,
            (row + 1) * vectorLength,
          );
        }
      }
    }
    return vectors;
  }

  return {encode};
}
