export const space = {
    none: 0,
    hair: 2,
    tight: 4,
    small: 8,
    row: 12,
    card: 14,
    page: 16,
    block: 20,
    wide: 32,
};
export type Space = keyof typeof space;

export const radius = {
    small: 8,
    card: 14,
    dialog: 16,
    tile: 20,
    /** A pill around one line at any text size, whose corners stay clear of a wrapped label. */
    control: 28,
    drawer: 56,
    round: 999,
};

/** The smallest side of anything that can be tapped. */
export const TARGET_SIZE = 44;

export const THUMBNAIL_SIZE = 52;

/** Content stays this narrow on a tablet. */
export const CONTENT_MAX_WIDTH = 640;

export const TEXT_VARIANTS = {
    display: { fontSize: 32, fontWeight: '800' },
    title: { fontSize: 24, fontWeight: '700' },
    heading: { fontSize: 20, fontWeight: '700' },
    subheading: { fontSize: 18, fontWeight: '700' },
    strong: { fontSize: 16, fontWeight: '600' },
    body: { fontSize: 16, fontWeight: '400' },
    small: { fontSize: 14, fontWeight: '400' },
    button: { fontSize: 14, fontWeight: '700' },
    label: { fontSize: 13, fontWeight: '700' },
    caption: { fontSize: 12, fontWeight: '400' },
    micro: { fontSize: 11, fontWeight: '600' },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;

export const WORDMARK_FONT = 'BricolageGrotesque';
