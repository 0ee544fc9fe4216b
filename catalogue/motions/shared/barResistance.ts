import { band } from '@catalogue/figure/props/bands';
import { post } from '@catalogue/figure/props/furniture';
import { inHands } from '@catalogue/figure/props/mounts';
import { beam, block, bothSides, sphere, type Prop } from '@catalogue/figure/props/shapes';
import type { Body } from '@catalogue/figure/rig/body';
import { pointIn } from '@catalogue/figure/space/frame';
import { range } from 'es-toolkit';

const LINK_CM = 5;

const locateBarEnd =
    (sign: number, outCm = 54) =>
    (body: Body) =>
        pointIn(inHands(body), [0, 0, sign * outCm]);

/** Bands from a barbell to floor anchors centred on `x`. */
export const drawBandsToFloor = (x: number) =>
    bothSides((sign) => [
        band([x - 20, 3, sign * 54], locateBarEnd(sign), [x + 20, 3, sign * 54]),
        block([x, 2, sign * 54], [56, 4, 8]),
    ]);

/** Bands from a barbell to a frame above `x`. */
export const drawBandsFromAbove = (x: number, heightCm = 215) =>
    bothSides((sign) => [
        band([x - 5, heightCm, sign * 54], locateBarEnd(sign), [x + 5, heightCm, sign * 54]),
        beam([x - 56, heightCm, sign * 54], [x + 14, heightCm, sign * 54]),
        post([x - 56, heightCm, sign * 54], 14),
    ]);

/** A chain on each sleeve of a barbell. Links that reach the floor lie along it. */
export const drawChains =
    (lengthCm: number): Prop =>
    (body) =>
        bothSides((sign) => {
            const [x, y, z] = locateBarEnd(sign, 78)(body);
            return range(0, lengthCm, LINK_CM).map((downCm, index) => {
                const slackCm = Math.max(0, downCm - y + 3);
                return sphere(
                    [x + slackCm / 3, y - downCm + slackCm, z],
                    index % 2 ? 2 : 2.9,
                    'steel',
                );
            });
        });
