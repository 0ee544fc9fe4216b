import { CLIP_BACKGROUND } from '@src/core/clips/address';
import type { Material } from '../props/shapes';

export type Colour = readonly [red: number, green: number, blue: number];

const createGrey = (level: number): Colour => [level, level, level];

export interface Finish {
    colour: Colour;
    /** The strength of its highlight, from 0 to 1. */
    gloss: number;
    /** How much it hides of the figure behind it, from 0 to 1. */
    cover: number;
}

// Greys are pure: video compression turns a faint tint into coloured blotches.
export const BACKGROUND_GREY = parseInt(CLIP_BACKGROUND.slice(-2), 16);
export const FLOOR_GREY = 54;
export const ACCENT: Colour = [242, 165, 65];
export const HAIR = createGrey(98);
export const SHOE = createGrey(124);
export const SKIN: Finish = { colour: createGrey(218), gloss: 0.14, cover: 1 };

export const FINISHES: Record<Material, Finish> = {
    steel: { colour: createGrey(166), gloss: 0.6, cover: 1 },
    iron: { colour: [88, 102, 126], gloss: 0.3, cover: 1 },
    plate: { colour: [70, 82, 104], gloss: 0.16, cover: 0.62 },
    frame: { colour: createGrey(96), gloss: 0.12, cover: 0.7 },
    pad: { colour: [62, 86, 122], gloss: 0.14, cover: 0.9 },
    wood: { colour: [118, 104, 90], gloss: 0.04, cover: 0.9 },
    band: { colour: [72, 184, 172], gloss: 0.15, cover: 1 },
    rope: { colour: [146, 140, 126], gloss: 0.04, cover: 1 },
    rubber: { colour: [74, 116, 142], gloss: 0.2, cover: 1 },
    wall: { colour: createGrey(78), gloss: 0, cover: 0.35 },
    marker: { colour: ACCENT, gloss: 0, cover: 1 },
};
