import type { Muscle } from '@src/core/exercises/taxonomy';
import { add, type Vec } from '../space/vector';
import type { BoneName } from './bones';

export type Region = Muscle | 'bare' | 'hair' | 'shoe';

/** A solid in its bone's frame, on the right side. The body is all of them melted together. */
export interface Form {
    /** A `taper` has a radius at each end; an `oval` has a depth and a width at its middle. */
    kind: 'taper' | 'oval';
    region: Region;
    from: Vec;
    to: Vec;
    radii: readonly [number, number];
}

const taper = (region: Region, from: Vec, to: Vec, fromRadius: number, toRadius: number): Form => ({
    kind: 'taper',
    region,
    from,
    to,
    radii: [fromRadius, toRadius],
});

const belly = (region: Region, from: Vec, to: Vec, depth: number, width = depth): Form => ({
    kind: 'oval',
    region,
    from,
    to,
    radii: [depth, width],
});

const egg = (region: Region, centre: Vec, [depth, height, width]: Vec) =>
    belly(region, add(centre, [0, height, 0]), add(centre, [0, -height, 0]), depth, width);

export const ANATOMY: Record<BoneName, readonly Form[]> = {
    hips: [
        egg('bare', [-0.3, 2.5, 0], [9.4, 12, 13.6]),
        egg('glutes', [-4, -1, 6.8], [7.4, 10.8, 7.8]),
        egg('abductors', [-0.6, 2, 11.2], [6.2, 10.4, 4.2]),
        belly('hipFlexors', [4.6, 10, 9.6], [6, -7, 7], 3.2, 3.6),
        egg('abs', [5, 7, 0], [4.4, 9.5, 6]),
    ],
    waist: [
        egg('bare', [0.4, 6, 0], [8.6, 16, 12]),
        egg('obliques', [1.4, 7, 8.6], [6.8, 14, 4.8]),
        egg('abs', [7.2, 4, 3], [2.8, 4.6, 3.5]),
        egg('abs', [7.6, 10.6, 3.2], [2.8, 4.2, 3.6]),
        belly('lowerBack', [-5.8, -6, 3.2], [-6.2, 23, 3.6], 3.3, 4),
    ],
    ribs: [egg('bare', [0.2, 11, 0], [10, 16, 13.4]), egg('abs', [8.1, 6, 3.3], [2.8, 4.4, 3.7])],
    chest: [
        egg('bare', [-0.3, -9, 0], [10, 14.6, 14.8]),
        taper('chest', [4.4, -4.8, 4.2], [2.6, -3.6, 13.4], 5.2, 4),
        taper('chest', [5.5, -9.2, 4.6], [4, -8.2, 9.8], 5.6, 5.7),
        belly('lats', [-3.6, -35, 5.5], [-3.4, -4, 13.6], 6.2, 5.4),
        egg('upperBack', [-7.2, -11, 4.2], [4, 11, 5]),
        egg('rotatorCuff', [-5.8, -5.8, 10.8], [3.6, 6.6, 5.6]),
        egg('traps', [-5.4, 0.5, 2.8], [3.8, 9, 5.4]),
    ],
    neck: [
        taper('neck', [0, -2, 0], [1.5, 11, 0], 5.4, 4.7),
        belly('neck', [5.4, -3, 1], [0.5, 12, 4.4], 1.6),
    ],
    head: [
        egg('bare', [0.8, 2, 0], [8.6, 8.4, 6.8]),
        belly('hair', [7, 9.8, 0], [-9.6, -1.6, 0], 7.4, 7.7),
        egg('bare', [3, -2.6, 0], [6.2, 7.8, 5.9]),
        taper('bare', [0.8, -5.4, 3.6], [6.4, -8.8, 0.8], 1.8, 1.7),
        taper('bare', [8.4, 1, 0], [10, -2.4, 0], 0.5, 1.1),
        egg('bare', [-0.4, -0.6, 7.3], [1.5, 2.6, 0.9]),
    ],
    girdle: [
        taper('traps', [-2.8, 6.2, -15.5], [-1.4, 1.6, -3.5], 3.2, 2.8),
        taper('bare', [3.6, 1, -16], [0.6, 1.6, -2.5], 1.8, 2.2),
        egg('bare', [0, -3, -3.6], [5.2, 6.4, 4.6]),
    ],
    upperArm: [
        taper('bare', [0, -1, 0], [0, -29, 0], 4.2, 3.3),
        belly('frontDelts', [2.4, 4.6, -0.8], [1.6, -13, 1.2], 3.8),
        belly('sideDelts', [0, 5, 1.4], [0, -14.5, 2.4], 3.9),
        belly('rearDelts', [-2.6, 4.4, -0.6], [-1.6, -12.5, 1.2], 3.7),
        belly('biceps', [1.9, -7.5, -0.5], [1.7, -28.5, -0.2], 3.7, 3.6),
        belly('triceps', [-2.2, -5, -0.2], [-1.5, -28, 0], 3.7, 4.2),
    ],
    forearm: [
        taper('bare', [0, -1, 0], [0, -25.5, 0], 3.2, 2.35),
        belly('forearms', [0.5, 1.5, 0], [0, -21, 0], 4.3, 3.9),
    ],
    thigh: [
        taper('bare', [0, -3, 0], [0, -42, 0], 7.4, 4.6),
        belly('quads', [3.8, -3, 0.4], [2.6, -41, 0], 5, 5.2),
        belly('quads', [1.2, -6, 3.6], [1, -40, 2.4], 5.4, 4.7),
        belly('quads', [2.4, -21, -2.4], [1.8, -43, -2], 3.8),
        belly('hamstrings', [-3.8, -5, 0.2], [-2, -42, 0], 5.2, 6),
        belly('adductors', [0, 0, -3.6], [-0.4, -32, -2.8], 5.2, 4.6),
    ],
    shin: [
        taper('bare', [0, -2, 0], [0, -41, 0], 4.5, 2.7),
        egg('bare', [2.9, 0.6, 0], [1.8, 3.2, 2.6]),
        belly('calves', [-2.8, -2, 1.8], [-2.4, -25, 1.4], 3.8, 3.5),
        belly('calves', [-2.8, -2, -1.8], [-2.4, -27, -1.4], 3.9, 3.6),
        belly('calves', [-2, -12, 0], [-1.4, -38, 0], 2.8, 3.4),
        belly('shins', [2.2, -5, 1], [1, -36, 0.4], 2.7, 2.9),
    ],
    foot: [
        taper('shoe', [-3, -4.6, 0], [-0.8, -1.4, 0], 3.3, 3.2),
        taper('shoe', [1, -1.6, 0], [12, -5.2, 0], 3.1, 2.6),
        taper('shoe', [-2, -5.6, 1], [12.5, -5.7, 2.3], 2.3, 2.2),
        taper('shoe', [-2, -5.6, -1], [12.5, -5.7, -2.1], 2.3, 2.2),
    ],
    toes: [egg('shoe', [1.8, -0.1, -0.2], [5.6, 2.3, 4.2])],
};
