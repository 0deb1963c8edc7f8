import type {ImageTower} from '../Model';
import {ELEMENT, type Value} from './Graph';
import type {Layers} from './Layers';

/** From RGB bytes, [batch, side, side, 3], to a token for each patch. */
function patchTokens(layers: Layers, tower: ImageTower): Value {
  const {graph} = layers;
  const {patchSide, input, mean, deviation} = tower;
  const grid = input.side / patchSide;
  const perChannel = (values: number[]): Value =>
    graph.constant(
      Float32Array.from(values, value => value * 255),
      [3, 1],
    );
  const bytes = graph.op(
    'Transpose',
    [graph.reshape(graph.input, -1, grid, patchSide, grid, patchSide, 3)],
    {perm: [0, 1, 3, 5, 2, 4]},
  );
  const channels = graph.op(
    'Cast',
    [graph.reshape(bytes, -1, 3, patchSide ** 2)],
    {to: ELEMENT.float},
  );
  const normalised = graph.op('Div', [
    graph.op('Sub', [channels, perChannel(mean)]),
    perChannel(deviation),
  ]);
  return layers
    .inFullPrecision()
    .linear(
      graph.reshape(normalised, -1, grid ** 2, 3 * patchSide ** 2),
      tower.patches,
    );
}

/** A learned token, repeated for each photo of the batch. */
function learnedToken(layers: Layers, name: string, width: number): Value {
  const {graph} = layers;
  const batch = graph.op('Shape', [graph.input], {end: 1});
  return graph.op('Expand', [
    layers.tensor(name, [1, 1, width]),
    graph.op('Concat', [batch, graph.integers(1, 1)], {axis: 0}),
  ]);
}

export function imageTower(layers: Layers, tower: ImageTower): Value {
  const {graph} = layers;
  const {pooling, blocks, width} = tower;
  const hasClassToken = 'classToken' in pooling;

  let tokens = patchTokens(layers, tower);
  if (hasClassToken) {
    const classToken = learnedToken(layers, pooling.classToken, width);
    tokens = graph.op('Concat', [classToken, tokens], {axis: 1});
  }
  tokens = graph.op('Add', [tokens, layers.tensor(tower.positions)]);
  if (tower.firstNorm) {
    tokens = layers.norm(tokens, tower.firstNorm);
  }
  let beforeLastBlock = tokens;
  for (const block of blocks) {
    beforeLastBlock = tokens;
    tokens = layers.block(
      tokens,
      block,
      hasClassToken && block === blocks.at(-1)
        ? {keep: all => graph.slice(all, 1, 0, 1)}
        : {},
    );
  }
  tokens = layers.norm(tokens, tower.finalNorm);

  if (hasClassToken) {
    return layers.unitVectors(layers.project(tokens, pooling.projection));
  }
  const head = layers.inFullPrecision();
  const probe = learnedToken(layers, pooling.probe, width);
  const pooled = head.withMlp(head.attention(probe, tokens, pooling), pooling);
  if (!tower.mapsPatches) {
    return layers.unitVectors(pooled);
  }
  // What the head would make of each patch, if that were the only one. The last
  // block spreads the main subject over all patches, so they are taken before it.
  const patches = layers.norm(beforeLastBlock, tower.finalNorm);
  const alone = layers.withMlp(
    layers.linear(layers.linear(patches, pooling.value), pooling.attentionOut),
    pooling,
  );
  return layers.unitVectors(graph.op('Concat', [pooled, alone], {axis: 1}));
}
