import type { Motions } from '@catalogue/figure/motion';
import { plate } from '@catalogue/figure/props/weights';
import type { Body } from '@catalogue/figure/rig/body';
import { frameAlong } from '@catalogue/figure/space/frame';
import {
    add,
    cosDeg,
    lerp,
    otherSide,
    scale,
    sinDeg,
    subtract,
    type Vec,
} from '@catalogue/figure/space/vector';
import { range } from 'es-toolkit';
import { reachFromChest } from '@catalogue/motions/shared/arms';
import { buildMotion, type ArmKey, type Sequence } from '../kit/buildMotion';
import { DUMBBELL_BY_ENDS, KETTLEBELL_BY_HORNS } from '../kit/freeWeights';
import { STANDING } from '../kit/positions';

/** Circles to the right and then to the left, with the hands `halfWidthCm` from the load's centre. */
const createHalo = (halfWidthCm: number): Sequence => {
    const createKey = (degrees: number): ArmKey => {
        const sideways = sinDeg(degrees);
        const centre: Vec = [2 + 23 * cosDeg(degrees), 13 + 13 * Math.abs(sideways), 21 * sideways];
        const toRightHand = scale([0, -sinDeg(50 * sideways), cosDeg(50 * sideways)], halfWidthCm);
        const behind = (1 - cosDeg(degrees)) / 2;
        const getElbowHeading = (crossing: number): Vec => [
            1,
            lerp(-1.2, 1, behind) + 0.6 * crossing,
            0.4,
        ];
        return {
            arm: reachFromChest(add(centre, toRightHand), getElbowHeading(-sideways), 0),
            leftArm: reachFromChest(
                otherSide(subtract(centre, toRightHand)),
                getElbowHeading(sideways),
                0,
            ),
            moveS: 0.36,
            flows: degrees % 360 !== 0,
        };
    };
    return { keys: [...range(0, 360, 45), ...range(360, 0, -45)].map(createKey), view: [36, 12] };
};

/** Faces the head from between the hands. */
const getHaloFrame = ({ hands, left, right, head }: Body) =>
    frameAlong(hands, subtract(right.hand, left.hand), subtract(hands, head.origin));

export const haloMotions: Motions = {
    'kettlebell-halo': buildMotion(STANDING, createHalo(8), KETTLEBELL_BY_HORNS),
    'plate-halo': buildMotion(STANDING, createHalo(14), { prop: plate(getHaloFrame, 'z', 15) }),
    'dumbbell-halo': buildMotion(STANDING, createHalo(16), DUMBBELL_BY_ENDS),
};
