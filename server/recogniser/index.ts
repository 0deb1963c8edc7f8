export {ModelError, UnusableModelError} from './errors';
export {BIOCLIP_2} from './models/bioclip2';
export type {Model, Precision} from './models/Model';
export {SIGLIP_2} from './models/siglip2';
export {NO_PROGRESS, type Progress, TERMINAL_PROGRESS} from './progress';
export {Recogniser} from './Recogniser';
export {ModelStore} from './store/ModelStore';
export type {Description} from './store/vectorFile';
