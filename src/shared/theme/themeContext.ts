import { createContext, useContext } from 'react';
import { memoizeByKey } from '../collections/memoizeByKey';
import { LIGHT_PALETTE, type Palette } from './palette';

export const PaletteContext = createContext<Palette>(LIGHT_PALETTE);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Returns a hook that provides the styles of the current palette, created once per palette. */
export function createStylesHook<Styles>(createStyles: (palette: Palette) => Styles): () => Styles {
  const getStyles = memoizeByKey(createStyles);
  return function useStyles() {
    return getStyles(usePalette());
  };
}
