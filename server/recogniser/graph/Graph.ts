import {onnx} from 'onnx-proto';

const {DataType, DataLocation} = onnx.TensorProto;
const {AttributeType} = onnx.AttributeProto;

/** The name of a tensor in the graph. */
export type Value = string;
export type Data = Float32Array | Int8Array | Uint8Array | BigInt64Array;
type Attributes = Record<string, number | number[] | {float: number}>;

export const ELEMENT = {
  float: DataType.FLOAT,
  uint8: DataType.UINT8,
  int8: DataType.INT8,
  int64: DataType.INT64,
};

const ELEMENT_OF = {
  Float32Array: ELEMENT.float,
  Int8Array: ELEMENT.int8,
  Uint8Array: ELEMENT.uint8,
  BigInt64Array: ELEMENT.int64,
};

/** Keeps large tensors out of the protobuf, which would copy them twice. */
export type Sidecar = (bytes: Uint8Array) => {location: string; offset: number};
const SIDECAR_FROM_BYTES = 16_384;

function attribute([name, value]: [
  string,
  Attributes[string],
]): onnx.IAttributeProto {
  if (typeof value === 'number') {
    return {name, type: AttributeType.INT, i: value};
  }
  return Array.isArray(value)
    ? {name, type: AttributeType.INTS, ints: value}
    : {name, type: AttributeType.FLOAT, f: value.float};
}

/** An ONNX model with one input, named `input`, and one output, `output`. */
export class Graph {
  readonly input: Value = 'input';
  private readonly nodes: onnx.INodeProto[] = [];
  private readonly constants: onnx.ITensorProto[] = [];

  constructor(
    private readonly inputElement: number,
    private readonly sidecar?: Sidecar,
  ) {}

  op(type: string, inputs: Value[], attributes: Attributes = {}): Value {
    return this.opWithOutputs(1, type, inputs, attributes)[0];
  }

  /** A type such as `com.microsoft:FastGelu` is one of ONNX Runtime's own. */
  opWithOutputs(
    count: number,
    type: string,
    inputs: Value[],
    attributes: Attributes = {},
  ): Value[] {
    const [opType, domain] = type.split(':').reverse();
    const name = `${opType}_${this.nodes.length}`;
    const output = Array.from({length: count}, (_, at) => `${name}_${at}`);
    this.nodes.push({
      name,
      opType,
      domain,
      input: inputs,
      output,
      attribute: Object.entries(attributes).map(attribute),
    });
    return output;
  }

  constant(data: Data, dims: number[] = [data.length]): Value {
    const name = `constant_${this.constants.length}`;
    const bytes = new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
    const place = bytes.length >= SIDECAR_FROM_BYTES && this.sidecar?.(bytes);
    this.constants.push({
      name,
      dims,
      dataType: ELEMENT_OF[data[Symbol.toStringTag]],
      ...(place
        ? {
            dataLocation: DataLocation.EXTERNAL,
            externalData: Object.entries({...place, length: bytes.length}).map(
              ([key, value]) => ({key, value: String(value)}),
            ),
          }
        : {rawData: bytes}),
    });
    return name;
  }

  scalar(value: number): Value {
    return this.constant(Float32Array.of(value), []);
  }

  integers(...values: number[]): Value {
    return this.constant(BigInt64Array.from(values, BigInt));
  }

  reshape(value: Value, ...dims: number[]): Value {
    return this.op('Reshape', [value, this.integers(...dims)]);
  }

  slice(value: Value, axis: number, start: number, end = 2 ** 31): Value {
    const bounds = [start, end, axis].map(bound => this.integers(bound));
    return this.op('Slice', [value, ...bounds]);
  }

  encode(result: Value): Uint8Array {
    const port = (name: string, elemType: number): onnx.IValueInfoProto => ({
      name,
      type: {tensorType: {elemType}},
    });
    return onnx.ModelProto.encode({
      irVersion: 8,
      opsetImport: [{version: 17}, {domain: 'com.microsoft', version: 1}],
      graph: {
        name: 'graph',
        node: [
          ...this.nodes,
          {opType: 'Identity', input: [result], output: ['output']},
        ],
        initializer: this.constants,
        input: [port(this.input, this.inputElement)],
        output: [port('output', ELEMENT.float)],
      },
    }).finish();
  }
}
