import {
  areaOf,
  type Box,
  type DangerLevel,
  type IdentifyReply,
  type Subject,
  worstOf,
} from '../../contract';
import type {AnyPhoto} from './records';
import {canHurt} from './warning';

/** Of the frame's area. A larger box is a close-up's, and points at nothing. */
const CLOSE_UP_FROM = 0.6;

export function isCloseUp(box: Box): boolean {
  return areaOf(box) >= CLOSE_UP_FROM;
}

export type Mark = Omit<Subject, 'scientificName'>;

/** The named animal, and any other that can hurt. */
export function marksOf(photo: AnyPhoto): Mark[] {
  if (photo.speciesId !== null) {
    const {box} = photo;
    return box ? [{box, named: true, dangerLevel: 'harmless'}] : [];
  }
  return (photo.reply?.subjects ?? []).filter(
    ({named, dangerLevel}) => named || canHurt({level: dangerLevel}),
  );
}

/** The worst of the other marked animals. */
export function neighbourLevelOf({
  subjects = [],
}: IdentifyReply): DangerLevel | undefined {
  const others = subjects.filter(({named, box}) => !named && !isCloseUp(box));
  const level = worstOf(
    'harmless',
    ...others.map(({dangerLevel}) => dangerLevel),
  );
  return canHurt({level}) ? level : undefined;
}

/** Where the named insect is, unless it fills the photo. */
export function namedBoxOf(reply: IdentifyReply | null): Box | undefined {
  return reply?.subjects?.find(({named, box}) => named && !isCloseUp(box))?.box;
}

export function thumbnailOf(photo: AnyPhoto): {
  localPhotoUri: string;
  box?: Box;
} {
  const box = photo.speciesId === null ? namedBoxOf(photo.reply) : photo.box;
  return {localPhotoUri: photo.localPhotoUri, box};
}

/** The smallest box that holds them all. */
export function boxAround(boxes: Box[]): Box {
  const x = Math.min(...boxes.map(box => box.x));
  const y = Math.min(...boxes.map(box => box.y));
  return {
    x,
    y,
    width: Math.max(...boxes.map(box => box.x + box.width)) - x,
    height: Math.max(...boxes.map(box => box.y + box.height)) - y,
  };
}
