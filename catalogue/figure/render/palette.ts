import type { Material } from '../props/shapes';

export type Colour = readonly [red: number, green: number, blue: number];

export interface Finish {
    colour: Colour;
    /** The strength of its highlight, from 0 to 1. */
    gloss: number;
    /** How much it hides of the figure behind it, from 0 to 1. */
    cover: number;
}

export const GROUND: Colour = [19, 19, 22];
export const FLOOR: Colour = [46, 47, 54];
export const ACCENT: Colour = [242, 165, 65];
export const HAIR: Colour = [104, 110, 124];
export const SHOE: Colour = [112, 120, 136];
export const SKIN: Finish = { colour: [208, 213, 222], gloss: 0.14, cover: 1 };

export const FINISHES: Record<Material, Finish> = {
    steel: { colour: [158, 166, 180], gloss: 0.6, cover: 1 },
    iron: { colour: [84, 92, 108], gloss: 0.3, cover: 1 },
    plate: { colour: [78, 87, 104], gloss: 0.16, cover: 0.62 },
    frame: { colour: [86, 91, 102], gloss: 0.12, cover: 0.7 },
    pad: { colour: [66, 84, 112], gloss: 0.14, cover: 0.9 },
    wood: { colour: [118, 104, 90], gloss: 0.04, cover: 0.9 },
    band: { colour: [72, 184, 172], gloss: 0.15, cover: 1 },
    rope: { colour: [146, 140, 126], gloss: 0.04, cover: 1 },
    rubber: { colour: [74, 116, 142], gloss: 0.2, cover: 1 },
    wall: { colour: [54, 56, 64], gloss: 0, cover: 0.35 },
};
