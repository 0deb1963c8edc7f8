import type {CSSProperties, ReactElement} from 'react';
import type {FileImageProps} from '../types';

export function FileImage({uri, fit}: FileImageProps): ReactElement {
  return <img src={uri} alt="" style={{...FILL, objectFit: fit}} />;
}

const FILL: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
};
