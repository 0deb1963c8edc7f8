import {createContext, useContext} from 'react';
import {LIGHT, type Palette} from './theme';

export const PaletteContext = createContext(LIGHT);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
