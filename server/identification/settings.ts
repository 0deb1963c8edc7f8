import path from 'node:path';
import envPaths from 'env-paths';
import {z} from 'zod';
import {ModelError} from '../recogniser';
import {type ModelEntry, MODELS} from './models';

export interface ModelSettings {
  /** The namer. Unset: the default one, or its stand-in. */
  model?: ModelEntry;
  modelDir: string;
  hub: string;
}

function modelNamed(name: string): ModelEntry {
  const plain = (text: string): string => text.toLowerCase().replace(/\W/g, '');
  const model = MODELS.find(({id, repository}) =>
    [id, repository].map(plain).includes(plain(name)),
  );
  if (!model) {
    const known = MODELS.map(({id}) => id).join(', ');
    throw new ModelError(`MODEL is "${name}", but it must be one of ${known}.`);
  }
  return model;
}

export function readModelSettings(env: NodeJS.ProcessEnv): ModelSettings {
  const hub = env.HF_ENDPOINT || 'https://huggingface.co';
  if (!z.url({protocol: /^https?$/}).safeParse(hub).success) {
    throw new ModelError('HF_ENDPOINT must be an http or https address.');
  }
  const {cache} = envPaths('insect-encyclopedia', {suffix: ''});
  return {
    model: env.MODEL ? modelNamed(env.MODEL) : undefined,
    modelDir: path.resolve(env.MODEL_DIR || path.join(cache, 'models')),
    hub: hub.replace(/\/+$/, ''),
  };
}
