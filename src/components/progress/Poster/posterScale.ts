import { createContext, use } from 'react';

/** Posters are laid out for this width, and scaled to the space available for the preview. */
export const POSTER_DESIGN_WIDTH = 360;

export const PosterScaleContext = createContext(1);

export const usePosterScale = (): number => use(PosterScaleContext);
