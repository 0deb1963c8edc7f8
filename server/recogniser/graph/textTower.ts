import type {TextTower} from '../Model';
import type {Value} from './Graph';
import type {Layers} from './Layers';

/**
 * Takes embedded tokens, [batch, length, width]: the embedding table is most of
 * a model's size, so it stays on disk. The text is read at its last position.
 */
export function textTower(layers: Layers, tower: TextTower): Value {
  const {graph} = layers;
  const positions = graph.op('Slice', [
    layers.tensor(tower.positions),
    graph.integers(0),
    graph.op('Shape', [graph.input], {start: 1, end: 2}),
  ]);
  let tokens = graph.op('Add', [graph.input, positions]);
  for (const block of tower.blocks) {
    tokens = layers.block(
      tokens,
      block,
      block === tower.blocks.at(-1)
        ? {keep: all => graph.slice(all, 1, -1)}
        : {causal: tower.causal},
    );
  }
  return layers.unitVectors(
    layers.project(layers.norm(tokens, tower.finalNorm), tower.projection),
  );
}
