import {memo, type ReactElement} from 'react';
import {Ionicons, type IoniconsIconName} from '../services/device/Ionicons';
import {usePalette} from '../styles/usePalette';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Always decoration: the text or label beside it carries the meaning. */
export const Icon = memo(({name, size = 22, color}: Props): ReactElement => {
  const {text} = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? text} />;
});
