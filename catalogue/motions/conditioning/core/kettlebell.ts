import type { Motions, Posture } from '@catalogue/figure/motion';
import { loose } from '@catalogue/figure/props/mounts';
import { kettlebell, kettlebells } from '@catalogue/figure/props/weights';
import { cosDeg, sinDeg, type Vec } from '@catalogue/figure/space/vector';
import { standing, TALL_CM } from '@catalogue/motions/shared/standing';
import { alternate, cycle } from '@catalogue/motions/shared/tempo';
import { buildRep } from '../common/timing';

const PASSED_BELL = kettlebell('hanging', loose);

/** The hands follow mirrored paths, so they meet in front and behind for each handover. */
const passAroundWaist = (phase: number): Posture => {
    const sideways = sinDeg(360 * phase);
    const [x, y] = [29 * cosDeg(360 * phase) - 2, 90 - 7 * Math.abs(sideways)];
    return {
        ...standing(),
        loose: [x, y, 37 * sideways],
        arms: { hand: [x, y, 4 + 33 * Math.abs(sideways)], elbowTo: [-1, 0, 0.6], grip: 70 },
    };
};

const getLegOrbitPoint = (degrees: number): Vec => [
    6 - 28 * sinDeg(degrees),
    52,
    29 * (1 - cosDeg(degrees)),
];

const passAroundRightLeg = (phase: number): Posture => ({
    at: [-22, 72, 0],
    lean: 62,
    nod: -30,
    twist: 14 * sinDeg(360 * phase),
    legs: { foot: [0, 0, 33], turn: 15 },
    loose: getLegOrbitPoint(360 * phase),
    rightArm: { hand: getLegOrbitPoint(360 * phase), elbowTo: 'out' },
    leftArm: { hand: getLegOrbitPoint(-360 * phase), elbowTo: 'out' },
});

const WINDMILL_TOP: Posture = {
    at: [-2, TALL_CM, 0],
    rightLeg: { foot: [0, 0, 24], turn: -25 },
    leftLeg: { foot: [4, 0, 28], turn: 45 },
    rightArm: { raise: 180, plane: 90, isPlumb: true },
    leftArm: { raise: 18, out: 2, isPlumb: true },
};
const WINDMILL = buildRep(
    WINDMILL_TOP,
    {
        at: [-14, 92, 16],
        turn: -48,
        lean: 62,
        roll: 35,
        twist: 45,
        sideBend: -8,
        look: 55,
        leftArm: { raise: 0, isPlumb: true },
    },
    { outS: 2, backS: 1.6 },
);

export const kettlebellMotions: Motions = {
    'kettlebell-around-the-world': {
        keys: cycle(2.2, passAroundWaist),
        props: [PASSED_BELL],
        view: 'frontQuarter',
    },
    'kettlebell-figure-8': {
        keys: alternate(cycle(1.6, passAroundRightLeg, 8)),
        props: [PASSED_BELL],
        view: [22, 10],
    },
    'kettlebell-windmill': {
        keys: WINDMILL,
        props: [kettlebells('right', 'racked')],
        view: [22, 8],
    },
    'double-kettlebell-windmill': {
        keys: WINDMILL,
        props: [kettlebells('right', 'racked'), kettlebells('left', 'hanging')],
        view: [22, 8],
    },
};
