export {
  DownloadError,
  ModelError,
  RefusedModelError,
  UnusableModelError,
} from './errors';
export type {BlockTensors, Model, Precision, Transformer} from './Model';
export {NO_PROGRESS, type Progress, TERMINAL_PROGRESS} from './progress';
export {Recogniser} from './Recogniser';
export {ModelStore} from './store/ModelStore';
export type {Description} from './store/vectorFile';
export type {Likeness} from './worker/tasks';
