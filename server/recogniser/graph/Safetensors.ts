import fs from 'node:fs';
import type {Layer} from '../Model';

export interface Tensor {
  dims: number[];
  data: Float32Array;
}

/** `weight` has a row for each output. */
export interface Linear {
  outputs: number;
  inputs: number;
  weight: Float32Array;
  bias: Float32Array;
}

export interface WeightsFile {
  path: string;
  /** How much was left out after the header, in an excerpt. */
  skippedBytes?: number;
}

interface HeaderEntry {
  dtype: string;
  shape: number[];
  data_offsets: [number, number];
}

/** Reads tensors one at a time, so that the file is never in memory. */
export class Safetensors {
  private readonly descriptor: number;
  private readonly header: Partial<Record<string, HeaderEntry>>;
  private readonly dataStart: number;
  private readonly file: string;

  constructor({path, skippedBytes = 0}: WeightsFile) {
    this.file = path;
    this.descriptor = fs.openSync(path, 'r');
    const [length] = this.fill(new Uint32Array(1), 0);
    this.header = JSON.parse(this.fill(Buffer.alloc(length), 8).toString());
    this.dataStart = 8 + length - skippedBytes;
  }

  tensor(name: string): Tensor {
    const {shape, data_offsets: offsets} = this.entry(name);
    const data = new Float32Array((offsets[1] - offsets[0]) / 4);
    return {dims: shape, data: this.fill(data, this.dataStart + offsets[0])};
  }

  /** Copies one row of a matrix that may be too large to read whole. */
  readRow(name: string, row: number, into: Float32Array): void {
    const [start] = this.entry(name).data_offsets;
    this.fill(into, this.dataStart + start + row * into.byteLength);
  }

  linear({prefix, part}: Layer): Linear {
    const {dims, data} = this.tensor(`${prefix}weight`);
    const bias = this.header[`${prefix}bias`]
      ? this.tensor(`${prefix}bias`).data
      : new Float32Array(dims[0]);
    const inputs = data.length / dims[0];
    const outputs = part === undefined ? dims[0] : dims[0] / 3;
    const first = (part ?? 0) * outputs;
    return {
      outputs,
      inputs,
      weight: data.subarray(first * inputs, (first + outputs) * inputs),
      bias: bias.subarray(first, first + outputs),
    };
  }

  close(): void {
    fs.closeSync(this.descriptor);
  }

  private entry(name: string): HeaderEntry {
    const entry = this.header[name];
    if (entry?.dtype !== 'F32') {
      throw new Error(`${this.file} has no 32-bit tensor named ${name}`);
    }
    return entry;
  }

  private fill<View extends NodeJS.ArrayBufferView>(
    view: View,
    position: number,
  ): View {
    const length = view.byteLength;
    if (fs.readSync(this.descriptor, view, 0, length, position) < length) {
      throw new Error(`${this.file} is cut off`);
    }
    return view;
  }
}
