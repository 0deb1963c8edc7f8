import type {Box} from '../../contract';
import {Picture} from '../images';
import type {Likeness, Recogniser} from '../recogniser';
import type {Size} from './scout/Crops';
import {detailOf} from './scout/heatMaps';

export interface View extends Likeness {
  /** How much there is to see in each patch. */
  detail: number[];
}

/** The models' views of one photo. */
export interface Eyes {
  size: Size;
  /** The photo, less any screenshot bars. */
  frame: Box;
  look(recogniser: Recogniser, box: Box): Promise<View>;
}

/** Rejects with an UnreadablePhotoError. */
export async function eyesOn(photo: Buffer, scout: Recogniser): Promise<Eyes> {
  const picture = await Picture.decode(photo);
  const whole = await picture.frame(scout.model.image.input);
  return {
    size: {width: picture.width, height: picture.height},
    frame: whole.box,
    async look(recogniser, box) {
      const {input, patchSide, mapsPatches} = recogniser.model.image;
      const pixels =
        recogniser === scout && box === whole.box
          ? whole.pixels
          : await picture.view(box, input);
      // The model runs in another process meanwhile.
      const likeness = recogniser.compare(pixels);
      const detail = mapsPatches ? detailOf(pixels, patchSide) : [];
      return {...(await likeness), detail};
    },
  };
}
