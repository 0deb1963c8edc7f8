import type {ReactElement} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {usePalette} from '../styles/usePalette';

const SPOTS = [
  [46, 52, 3.25],
  [62, 52, 3.25],
  [40, 62, 4],
  [68, 62, 4],
  [46.5, 72, 3.25],
  [61.5, 72, 3.25],
];

export function Logo({size}: {size: number}): ReactElement {
  const {accent, onAccent, text} = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="24 24 60 60">
      <Path
        fill={accent}
        d="M53,44H41C35.5,48 32,53.5 32,60C32,72 41,81 53,82zM55,44H67C72.5,48 76,53.5 76,60C76,72 67,81 55,82z"
      />
      {SPOTS.map(([cx, cy, r]) => (
        <Circle key={`${cx},${cy}`} cx={cx} cy={cy} r={r} fill={onAccent} />
      ))}
      <Path fill={text} d="M42.5,42A11.7,11.7 0 0 1 65.5,42z" />
      <Path
        fill="none"
        stroke={text}
        strokeWidth={2.5}
        strokeLinecap="round"
        d="M50,34Q48.5,28 44,26.5M58,34Q59.5,28 64,26.5"
      />
    </Svg>
  );
}
