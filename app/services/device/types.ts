import type {Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {Place} from '../../../contract';

/** A photo as the camera or the gallery hands it over, in a temporary file. */
export interface RawPhoto {
  uri: string;
  /** A gallery photo's own date, in ISO 8601. */
  takenAt?: string;
  /** The same on the calendar of where it was taken. */
  takenOn?: string;
  /** Equal for equal gallery files. */
  fingerprint?: string;
  /** A gallery photo's own place, unrounded. */
  place?: Place;
}

/** A file of the gallery that has been chosen, and not yet read. */
export interface ChosenFile {
  uri: string;
  name: string;
  byteCount: number;
}

/** A photo as it is kept: upright, shrunk and without metadata. */
export type PreparedPhoto = Record<PhotoSize, Uint8Array<ArrayBuffer>>;

export type CameraAccess = 'asking' | 'granted' | 'denied' | 'unavailable';

export interface CameraAbilities {
  hasTorch: boolean;
  maxZoom: number;
}

export interface CameraHandle {
  takePhoto(): Promise<RawPhoto>;
  /** The point is in layout units from the viewfinder's top left corner. */
  focusAt(point: {x: number; y: number}): void;
}

export interface ViewfinderProps {
  ref?: Ref<CameraHandle>;
  active: boolean;
  torch: boolean;
  /** From 1, the normal lens, up to `maxZoom`. */
  zoom: number;
  onReady(abilities: CameraAbilities): void;
  onError(): void;
}

/** Of what a screen reader is asked to say. */
export type Priority = 'default' | 'high';

export type PhotoSize = 'thumbnail' | 'full';

export interface StoredPhotoProps {
  localPhotoUri: string;
  size: PhotoSize;
  fit: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
  /** Without one, screen readers skip the photo. */
  label?: string;
}

export interface PlaceMapProps {
  place: Place;
  dark: boolean;
  label: string;
  style?: StyleProp<ViewStyle>;
}

export interface KeyValueStore {
  keys(): Promise<readonly string[]>;
  /** Every key that starts with one of the prefixes, with its value. */
  entriesUnder(prefixes: string[]): Promise<[string, string | null][]>;
  getMany(keys: string[]): Promise<(string | null)[]>;
  setMany(entries: [string, string][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface FileImageProps {
  uri: string;
  fit: StoredPhotoProps['fit'];
}

/** Lets one piece of work run at a time, in the order of asking. */
export interface Lock {
  runExclusive<Result>(work: () => Promise<Result>): Promise<Result>;
}
