import fs from 'node:fs';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import type {Model, Precision} from '../Model';
import {ELEMENT, Graph} from './Graph';
import {imageTower} from './imageTower';
import {Layers} from './Layers';
import {Safetensors, type WeightsFile} from './Safetensors';
import {textTower} from './textTower';

export interface TowerRequest {
  model: Model;
  weights: WeightsFile;
  tower: 'image' | 'text';
  precision: Precision;
  /** Written last, so a graph that exists is whole. */
  graphFile: string;
}

const ALIGNMENT = 64;

export const sidecarOf = (graphFile: string): string => `${graphFile}.weights`;

export function writeTower(request: TowerRequest): void {
  const {model, tower, precision, graphFile} = request;
  const sidecarFile = sidecarOf(graphFile);
  const sidecar = fs.openSync(sidecarFile, 'w');
  let end = 0;
  const graph = new Graph(
    tower === 'image' ? ELEMENT.uint8 : ELEMENT.float,
    bytes => {
      const offset = end;
      const padding = (ALIGNMENT - (bytes.length % ALIGNMENT)) % ALIGNMENT;
      fs.writeFileSync(sidecar, bytes);
      fs.writeFileSync(sidecar, new Uint8Array(padding));
      end += bytes.length + padding;
      return {location: path.basename(sidecarFile), offset};
    },
  );
  const weights = new Safetensors(request.weights);
  const layers = new Layers(graph, weights, model[tower], precision);
  const result =
    tower === 'image'
      ? imageTower(layers, model.image)
      : textTower(layers, model.text);
  weights.close();
  fs.fsyncSync(sidecar);
  fs.closeSync(sidecar);
  writeFileAtomic.sync(graphFile, Buffer.from(graph.encode(result)));
}
