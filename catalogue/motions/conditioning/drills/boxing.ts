import type { Key, Motions, Posture } from '@catalogue/figure/motion';
import { rod, sphere, tube, type Prop } from '@catalogue/figure/props/shapes';
import { SIDES, type Arm, type Heading, type LegPlant } from '@catalogue/figure/rig/pose';
import { add, type Vec } from '@catalogue/figure/space/vector';
import { hinged } from '@catalogue/motions/shared/standing';
import { alternate, passThroughPose, stopAtPose } from '@catalogue/motions/shared/tempo';
import { buildRep, type PoseOverrides } from '../common/timing';

const placeFist = (hand: Vec, elbowTo: Heading = [0, -1, 0.15], grip = 0): Arm => ({
    hand,
    from: 'shoulders',
    elbowTo,
    grip,
    isFist: true,
});

const GUARD_ARM: Arm = { hand: [22, 10, 11], from: 'chest', elbowTo: 'down', isFist: true };
const REAR_FOOT: LegPlant = { foot: [-26, 0, 16], turn: 30, heel: 14 };
const GUARD: Posture = {
    at: [-4, 87, 0],
    lean: 6,
    twist: 22,
    look: -22,
    nod: 6,
    arms: GUARD_ARM,
    leftLeg: { foot: [22, 0, 12], turn: -10 },
    rightLeg: REAR_FOOT,
};
const LEAD_TURN: PoseOverrides = { twist: 42, look: -42 };
const REAR_TURN: PoseOverrides = {
    at: [3, 87, 0],
    roll: -12,
    twist: -26,
    look: 38,
    rightLeg: { ...REAR_FOOT, turn: 8, heel: 38 },
};

const JAB_CROSS = [
    stopAtPose(GUARD, 0.3, 0.35),
    stopAtPose({ ...GUARD, ...LEAD_TURN, leftArm: placeFist([75, 8, 4], [0, -1, 0.5], 80) }, 0.2),
    passThroughPose(GUARD, 0.22),
    stopAtPose({ ...GUARD, ...REAR_TURN, rightArm: placeFist([72, 8, 2], [0, -1, 0.5], 80) }, 0.22),
];

/** A lead punch and then a rear punch, each travelling from `windUp` to `impact`. */
const buildPunchPair = (windUp: Arm, impact: Arm, dipCm: number): Key[] => {
    const loaded: Posture = { ...GUARD, at: add(GUARD.at, [0, -dipCm, 0]) };
    return [
        stopAtPose(GUARD, 0.35, 0.15),
        passThroughPose({ ...loaded, twist: 0, look: 0, leftArm: windUp }, 0.22),
        stopAtPose({ ...GUARD, ...LEAD_TURN, leftArm: impact }, 0.2, 0.05),
        stopAtPose(GUARD, 0.35, 0.1),
        passThroughPose({ ...loaded, rightArm: windUp }, 0.22),
        stopAtPose({ ...GUARD, ...REAR_TURN, rightArm: impact }, 0.2, 0.05),
    ];
};

const HEAVY_BAG: Prop = [
    tube(
        [
            [99, 90, 0],
            [99, 165, 0],
        ],
        18,
        'pad',
    ),
    rod([99, 180, 0], [99, 230, 0], 0.8),
    (body) => SIDES.map((side) => sphere(body[side].hand, 7, 'band')),
];

const SQUARE_GUARD: Posture = { ...hinged(4, 18), arms: GUARD_ARM };
const CHAMBER: Posture = {
    ...SQUARE_GUARD,
    at: [-2, 91, -7],
    lean: -8,
    rightLeg: { hip: 100, knee: 115 },
};

export const boxingMotions: Motions = {
    'shadow-boxing': { keys: JAB_CROSS, view: [62, 8] },
    'heavy-bag-boxing': { keys: JAB_CROSS, props: [HEAVY_BAG], view: 'side' },
    'hook-punches': {
        keys: buildPunchPair(
            placeFist([30, 2, 42], [-0.4, -0.5, 1]),
            placeFist([44, 8, -8], [0.3, 0, 1]),
            2,
        ),
        view: [32, 14],
    },
    uppercuts: {
        keys: buildPunchPair(
            placeFist([28, -26, 16], [-0.5, -1, 0.1], -60),
            placeFist([42, 18, 2], 'down', -70),
            7,
        ),
    },
    'front-kick': {
        keys: alternate([
            stopAtPose(SQUARE_GUARD, 0.35, 0.2),
            passThroughPose(CHAMBER, 0.3),
            stopAtPose(
                { ...CHAMBER, lean: -18, bend: 12, rightLeg: { hip: 80, knee: 4, point: -5 } },
                0.2,
                0.05,
            ),
            passThroughPose(CHAMBER, 0.25),
        ]),
        view: [66, 8],
    },
    'knee-strike': {
        keys: buildRep(
            { ...GUARD, twist: 0, look: 0, arms: placeFist([48, 14, 9]) },
            {
                at: [20, 94, -6],
                lean: -14,
                bend: 20,
                arms: placeFist([36, -26, 14]),
                rightLeg: { foot: [42, 50, 8], heel: 55 },
            },
            { outS: 0.4, backS: 0.6, holdS: 0.05 },
        ),
        view: [66, 8],
    },
};
