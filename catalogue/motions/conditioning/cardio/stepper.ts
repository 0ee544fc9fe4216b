import { range } from 'es-toolkit';
import type { Motion, Motions, Posture } from '@catalogue/figure/motion';
import { flywheel, monitor } from '@catalogue/figure/props/cardio';
import { box, post } from '@catalogue/figure/props/furniture';
import { handles, solePlates } from '@catalogue/figure/props/machines';
import { beam, block, bothSides, rod, tube, type Prop } from '@catalogue/figure/props/shapes';
import { forSide } from '@catalogue/figure/props/stations';
import { SIDES, type Arm, type Leg } from '@catalogue/figure/rig/pose';
import { add, atanDeg, cosDeg, sinDeg } from '@catalogue/figure/space/vector';
import { gait, WALK } from '@catalogue/motions/shared/gait';
import { cycle } from '@catalogue/motions/shared/tempo';
import { removeTravel } from '../common/locomotion';
import { buildSideToSide } from '../common/timing';

const stepOnEllipse = (degrees: number): Leg => ({
    foot: [24 * sinDeg(degrees), 26 + 7 * cosDeg(degrees), 11],
    slides: true,
});
const gripEllipticalHandle = (degrees: number): Arm => ({
    hand: [42 - 14 * sinDeg(degrees), 138, 27],
    grip: 'neutral',
});
const ELLIPTICAL: Prop = [
    beam([-80, 3, 0], [66, 3, 0], 6),
    flywheel([-66, 27, 0], 22),
    post([62, 135, 0], 56),
    monitor([60, 142, 0]),
    rod([58, 95, -27], [58, 95, 27]),
    solePlates(),
    handles(),
    (body) =>
        SIDES.map((side) => {
            const pedal = add(body[side].sole.origin, [0, -4, 0]);
            const joint = forSide([58 + pedal[0], 28, 20], side);
            return tube(
                [
                    body[side].hand,
                    forSide([58, 95, 27], side),
                    joint,
                    pedal,
                    [-66 + pedal[0] * 0.7, 2 * pedal[1] - 17, pedal[2]],
                ],
                1.9,
                'frame',
            );
        }),
];

const createClimberPose = (rise: number): Posture => ({
    at: [-18, 103, 0],
    lean: 14,
    rightArm: { hand: [36 + 5 * rise, 172 + 24 * rise, 22], grip: 'overhand' },
    leftArm: { hand: [36 - 5 * rise, 172 - 24 * rise, 22], grip: 'overhand' },
    rightLeg: { foot: [6 + 4 * rise, 32 + 18 * rise, 13], slides: true },
    leftLeg: { foot: [6 - 4 * rise, 32 - 18 * rise, 13], slides: true },
});
const VERTICAL_CLIMBER: Prop = [
    beam([2, 3, 0], [46, 220, 0], 7),
    beam([70, 3, 0], [24, 110, 0]),
    block([30, 2, 0], [100, 4, 60]),
    solePlates(),
    (body) =>
        SIDES.map((side) => {
            const [x, y, z] = body[side].hand;
            return rod([x, y, 0], [x, y, 1.3 * z]);
        }),
];

const TREAD_CM = 28;
const RISER_CM = 18;
const STAIR_END_CM = 72;
const STAIR_GAIT = gait({
    ...WALK,
    strideCm: 2 * TREAD_CM,
    strideS: 1.4,
    slope: atanDeg(RISER_CM, TREAD_CM),
    groundCm: 50,
    hipsCm: 87,
    liftCm: 13,
    heel: [0, 26],
    lean: 12,
});
const STAIR_CLIMB: Motion = {
    ...STAIR_GAIT,
    keys: STAIR_GAIT.keys.map((key) => ({
        ...key,
        leftLeg: key.leftLeg && { ...key.leftLeg, slope: 0 },
        rightLeg: key.rightLeg && { ...key.rightLeg, slope: 0 },
    })),
};

/** Two steps pass under the figure in each loop. Step 0 is under the right foot at phase 0. */
const drawStairs: Prop = ({ phase }) =>
    range(-3, 6).map((index) => {
        const step = index - 2 * phase;
        const backX = Math.max(-STAIR_END_CM, 3 + step * TREAD_CM);
        const frontX = Math.min(STAIR_END_CM, 3 + (step + 1) * TREAD_CM);
        const heightCm = 60 + step * RISER_CM;
        return frontX > backX && heightCm > 0
            ? box([(backX + frontX) / 2, heightCm, 0], frontX - backX, 62)
            : [];
    });
const ON_RAIL: Arm = { hand: [26, 149, 33], grip: 'neutral' };
const STAIR_MACHINE: Prop = [
    drawStairs,
    monitor([68, 186, 0]),
    beam([70, 174, -33], [70, 174, 33]),
    bothSides((sign) => [
        tube(
            [
                [-60, 4, sign * 33],
                [-45, 112, sign * 33],
                [26, 148, sign * 33],
                [70, 174, sign * 33],
                [74, 4, sign * 33],
            ],
            2,
            'frame',
        ),
        beam([-72, 8, sign * 34], [72, 100, sign * 34], 9),
    ]),
];

export const stepperMotions: Motions = {
    elliptical: {
        keys: cycle(1.2, (phase) => ({
            at: [-4, 109, 0],
            lean: 5,
            rightLeg: stepOnEllipse(360 * phase),
            leftLeg: stepOnEllipse(360 * phase + 180),
            rightArm: gripEllipticalHandle(360 * phase),
            leftArm: gripEllipticalHandle(360 * phase + 180),
        })),
        props: [ELLIPTICAL],
        view: 'side',
        posterKey: 3,
    },
    'vertical-climber': {
        keys: buildSideToSide(createClimberPose(1), 0.7),
        props: [VERTICAL_CLIMBER],
        view: [108, 10],
    },
    'stair-climb': { ...STAIR_CLIMB, props: [drawStairs], view: [96, 10] },
    'stair-climber': {
        keys: removeTravel(STAIR_CLIMB).map((key) => ({
            ...key,
            leftArm: ON_RAIL,
            rightArm: ON_RAIL,
        })),
        props: [STAIR_MACHINE],
        view: [100, 10],
    },
};
