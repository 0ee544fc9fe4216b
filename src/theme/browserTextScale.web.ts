/** The user's preferred text size, which a browser does not apply to sizes in pixels. */
export const browserTextScale = (): number =>
    parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
