import { range } from 'es-toolkit';
import { pointIn } from '../space/frame';
import { along, between, cosDeg, sinDeg, type Vec } from '../space/vector';
import { handles } from './machines';
import { inHands } from './mounts';
import {
    beam,
    block,
    bothSides,
    disc,
    rod,
    sidesOf,
    sphere,
    tube,
    type Prop,
    type Sides,
} from './shapes';

const SHARES = range(33).map((step) => step / 32);

/** Its poles stand at `x`, 24 cm out and 105 cm high, and the rest lies beyond them. */
export const sled = (x: number): Prop => {
    const middle = x + (x < 0 ? -32 : 32);
    return [
        block([middle, 7, 0], [64, 3, 48]),
        rod([middle, 7, 0], [middle, 48, 0], 2.4),
        [12, 18, 24].map((height) => disc([middle, height, 0], [0, 1, 0], 21, 5.5)),
        bothSides((sign) => [
            beam([middle - 42, 3, sign * 24], [middle + 42, 3, sign * 24], 6),
            tube(
                [
                    [x, 5, sign * 24],
                    [x, 105, sign * 24],
                ],
                2,
            ),
        ]),
    ];
};

/** Waves run from the hands to an anchor ahead, `waves` times a loop; the left rope lags by a share of one. */
export const battleRopes = (waves: number, leftLag = 0, swing: Vec = [0, 1, 0]): Prop => {
    const anchor: Vec = [250, 6, 0];
    return [
        sphere(anchor, 6, 'iron'),
        (body) =>
            sidesOf('both').map((side) => {
                const path = SHARES.map((share): Vec => {
                    const line = between(body[side].hand, anchor, share);
                    const turns = 2 * share - waves * body.phase + (side === 'left' ? leftLag : 0);
                    const [x, y, z] = along(
                        line,
                        swing,
                        30 * sinDeg(180 * share) * (1 - share / 2) * sinDeg(360 * turns),
                    );
                    return [x, Math.max(2, y - 14 * sinDeg(180 * share)), z];
                });
                return tube(path, 2, 'rope');
            }),
    ];
};

export const climbingRope = (x: number): Prop =>
    tube(
        [
            [x, 4, 0],
            [x, 420, 0],
        ],
        2,
        'rope',
    );

/** Turns `turns` times a loop. It is overhead at the start of each turn and underfoot half way. */
export const jumpRope =
    (turns: number): Prop =>
    (body) => {
        const angle = 360 * turns * body.phase;
        const radius = body.hands[1] - 2;
        const bulge: Vec = [0.8 * sinDeg(angle), cosDeg(angle), 0];
        const path = SHARES.map((share) =>
            along(
                between(body.left.hand, body.right.hand, (1 - cosDeg(180 * share)) / 2),
                bulge,
                radius * sinDeg(180 * share),
            ),
        );
        return [tube(path, 0.7, 'band'), handles()];
    };

/** For hands 11 cm out and 10 cm above the floor. */
export const abWheel: Prop = (body) => {
    const { origin, z } = inHands(body);
    return [disc(origin, z, 10, 6, 'rubber'), disc(origin, z, 1.6, 34, 'steel')];
};

/** Discs on the floor under the lowest part of the feet, or under the hands. */
export const sliders =
    (under: 'feet' | 'hands' = 'feet', sides: Sides = 'both'): Prop =>
    (body) =>
        sidesOf(sides).map((side) => {
            const { hand, toes, sole } = body[side];
            const heel = pointIn(sole, [-8, 0, 0]);
            const share = Math.max(0, Math.min(1, 0.5 + (heel[1] - toes.origin[1]) / 10));
            const [x, , z] = under === 'hands' ? hand : between(heel, toes.origin, share);
            return disc([x, 0.5, z], [0, 1, 0], 11, 1, 'band');
        });
