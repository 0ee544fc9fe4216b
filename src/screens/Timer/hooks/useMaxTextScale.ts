import { useIsShortScreen } from './useIsShortScreen';

const SHORT_SCREEN_MAX_SCALE = 1.4;

/** Caps text on a short screen, where the dial and the current set must fit without scrolling. */
export const useMaxTextScale = (): number | undefined =>
    useIsShortScreen() ? SHORT_SCREEN_MAX_SCALE : undefined;
