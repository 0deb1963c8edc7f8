export {ModelError} from '../recogniser';
export {BusyError, type Identifier, type IdentifyOptions} from './Identifier';
export {MAX_WAITING_PHOTOS, startIdentifier} from './startIdentifier';
