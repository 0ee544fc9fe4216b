import { CLIP_BACKGROUND } from '@src/core/clips/address';
import type { Accent } from '@src/core/settings';

/** The ink on every bright fill. */
const INK = '#1C1917';

/** A fill, then the shade that reads as text and the tint for backgrounds, in each scheme. */
export const ACCENT_SHADES = {
    bronze: { fill: '#F2A541', light: ['#8A4B00', '#FDEED9'], dark: ['#F5B460', '#2B1E0C'] },
    coral: { fill: '#FF8A75', light: ['#A8321C', '#FFE8E3'], dark: ['#FF9E8C', '#2E1915'] },
    lime: { fill: '#B5DD4A', light: ['#476300', '#F0F8DB'], dark: ['#BFE362', '#1E260C'] },
    lagoon: { fill: '#55CFD0', light: ['#00646B', '#DDF5F6'], dark: ['#6FD8D9', '#0F2525'] },
    lilac: { fill: '#BBA3FA', light: ['#5F3DC4', '#F1EDFE'], dark: ['#C5B1FB', '#221D2D'] },
} as const satisfies Record<Accent, unknown>;

/** Backgrounds for `onAccent` text, from green to red. */
export const NUTRI_GRADE_FILLS = {
    a: '#3ECF72',
    b: '#A5D647',
    c: '#F5C531',
    d: '#FB8B3C',
    e: '#F8705F',
};

const SCHEMES = {
    light: {
        page: '#FFFFFF',
        card: '#F3F4F6',
        border: '#E5E7EB',
        /** The edge of a field or an unticked control. */
        outline: '#8B909A',
        sheet: '#FFFFFF',
        text: INK,
        muted: '#5B606B',
        danger: '#B91C1C',
        dangerSoft: '#FDECEC',
        success: '#166F38',
        successSoft: '#E1F5E8',
        protein: '#B8324F',
        carbs: '#8A5D00',
        fat: '#6847C9',
        water: '#0B68B5',
        waterSoft: '#E3F0FC',
        mainMuscle: '#D9480F',
        secondaryMuscle: '#F5B25E',
    },
    dark: {
        page: '#000000',
        card: '#131316',
        border: '#27272C',
        outline: '#6B6E78',
        sheet: '#0A0A0C',
        text: '#F5F5F4',
        muted: '#A3A6AF',
        danger: '#FB8A8A',
        dangerSoft: '#301414',
        success: '#5FD68A',
        successSoft: '#0F2718',
        protein: '#F7849C',
        carbs: '#EBC24F',
        fat: '#B49CF7',
        water: '#62B6F7',
        waterSoft: '#0E2132',
        mainMuscle: '#FF7A33',
        secondaryMuscle: '#B08A52',
    },
};

export type Scheme = keyof typeof SCHEMES;

export const colorsFor = (scheme: Scheme, accent: Accent) => {
    const shades = ACCENT_SHADES[accent];
    const [accentText, accentSoft]: readonly [string, string] = shades[scheme];
    return {
        ...SCHEMES[scheme],
        accent: shades.fill as string,
        accentText,
        accentSoft,
        onAccent: INK,
        work: '#3ECF72',
        shortRest: '#5AAEF7',
        longRest: '#FB8B3C',
        ready: '#F5C531',
        scrim: 'rgba(0, 0, 0, 0.6)',
        wash: 'rgba(128, 128, 128, 0.35)',
        /** Behind and over camera and video pictures, in either scheme. */
        media: CLIP_BACKGROUND,
        onMedia: '#FFFFFF',
        recording: '#DC2626',
    };
};

export type ColorName = keyof ReturnType<typeof colorsFor>;
