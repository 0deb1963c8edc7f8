import type {Square} from '../images';

export type Precision = 'int8' | 'fp32';

/** From its first byte up to, but without, its end. */
export type ByteRange = [start: number, end: number];

export interface ModelFile {
  name: string;
  /** Set when it is some ranges of a larger published file, end to end. */
  excerpt?: {of: string; ranges: ByteRange[]};
  /** Absent where the publisher's file could not be fetched to measure it. */
  expected?: {bytes: number; sha256: string};
}

/**
 * The start of two tensor names, which `weight` and `bias` complete. `part`
 * picks the query, key or value from a tensor that stacks all three.
 */
export interface Layer {
  prefix: string;
  part?: 0 | 1 | 2;
}

export interface BlockTensors {
  attentionNorm: string;
  query: Layer;
  key: Layer;
  value: Layer;
  attentionOut: Layer;
  mlpNorm: string;
  mlpIn: Layer;
  mlpOut: Layer;
}

export interface Transformer {
  width: number;
  heads: number;
  gelu: 'erf' | 'tanh';
  epsilon: number;
  blocks: BlockTensors[];
  positions: string;
  finalNorm: string;
  precision: Precision;
}

/** A linear layer, or the name of a bare matrix to multiply by. */
export type Projection = Layer | string;

export interface ImageTower extends Transformer {
  input: Square;
  mean: [number, number, number];
  deviation: [number, number, number];
  patchSide: number;
  patches: Layer;
  firstNorm?: string;
  /** Also gives a vector for each patch, to tell where things are. */
  mapsPatches?: boolean;
  pooling:
    | {classToken: string; projection: Projection}
    | ({probe: string} & Omit<BlockTensors, 'attentionNorm'>);
}

export interface TextTower extends Transformer {
  tokens: string;
  contextLength: number;
  /** A causal tower needs no padding. Any other is padded to its context. */
  causal: boolean;
  projection: Projection;
}

/** Everything in which one image-text encoder differs from another. */
export interface Model {
  id: string;
  title: string;
  repository: string;
  revision: string;
  weights: ModelFile;
  /** The header with one tower's tensors, where those lie together. */
  towerWeights?: Record<'image' | 'text', ModelFile>;
  tokenizer: ModelFile;
  vectorLength: number;
  image: ImageTower;
  text: TextTower;
}
