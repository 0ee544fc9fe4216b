import type { Motions } from '@catalogue/figure/motion';
import { bench, BENCH_HEIGHT_CM } from '@catalogue/figure/props/furniture';
import { plate } from '@catalogue/figure/props/weights';
import type { Body } from '@catalogue/figure/rig/body';
import type { Arm, ArmAngles } from '@catalogue/figure/rig/pose';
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
import { SEATED_CM } from '../../shared/furnished';
import { mirror } from '../../shared/tempo';
import { buildMotion, type ArmKey, type Position, type Sequence } from '../kit/buildMotion';
import { BAND_BETWEEN_HANDS, createSingleBand, createSingleCable } from '../kit/cables';
import {
    DUMBBELL_BY_ENDS,
    DUMBBELLS,
    KETTLEBELL_BY_HORNS,
    LIGHT_BARBELL,
    ONE_DUMBBELL,
} from '../kit/freeWeights';
import { HIGH_PRONE_BENCH, SIDE_LYING, STANDING } from '../kit/positions';
import {
    adjustRep,
    createJointRep,
    getLockout,
    reachFromChest,
    reachFromShoulders,
    reverseRep,
} from '../kit/reps';
import { reachOverhead } from './overheadPress';

const ELBOW_AT_SIDE: ArmAngles = { raise: 6, out: 5, elbow: 86 };
const EXTERNAL_ROTATION = createJointRep(
    { ...ELBOW_AT_SIDE, rotate: -52 },
    { rotate: 58 },
    [18, 20],
);
const INTERNAL_ROTATION = reverseRep(EXTERNAL_ROTATION);

const ELBOW_ABDUCTED: ArmAngles = { raise: 86, plane: 84, elbow: 90 };
const ABDUCTED_EXTERNAL_ROTATION = createJointRep(
    { ...ELBOW_ABDUCTED, rotate: -6 },
    { rotate: 84 },
    [52, 12],
);
const ABDUCTED_INTERNAL_ROTATION = reverseRep(ABDUCTED_EXTERNAL_ROTATION);

const ELBOW_HEIGHT_CM = 114;

const ELBOW_ON_KNEE: Position = {
    at: [0, SEATED_CM - 1, 0],
    lean: -4,
    bend: 10,
    leftLeg: { foot: [46, 0, 16] },
    rightLeg: { foot: [22, BENCH_HEIGHT_CM, 68], turn: 68, kneeTo: [0.1, 1, 0.1] },
    freeArm: { palm: [-4, BENCH_HEIGHT_CM, 30], turn: 70, elbowTo: 'back', shrug: -3 },
    sideBend: -8,
    furniture: bench([6, BENCH_HEIGHT_CM, 22], 'z', 130),
};
const KNEE_SUPPORTED_ROTATION = createJointRep(
    { raise: 72, plane: 68, elbow: 92, rotate: -40, isPlumb: true },
    { rotate: 66 },
    [24, 12],
);

/** On the right side, so that the working arm is the lower one. */
const ON_WORKING_SIDE: Position = {
    ...mirror(SIDE_LYING),
    freeArm: { raise: 0, out: 3, elbow: 10 },
};

const createCubanKeys = (handOut: number, lockoutOut: number) => {
    const rotateTo = (rotate: number): Arm => ({
        ...ELBOW_ABDUCTED,
        rotate,
        handOut: 45,
        grip: 'overhand',
    });
    return {
        hanging: {
            arm: reachFromShoulders(getLockout(15, handOut), [-0.4, 0, 1], 'overhand'),
            holdS: 0.25,
        },
        pulled: { arm: reachFromShoulders([17, -30, 45], [0, 1, 0.8], 'overhand'), moveS: 0.9 },
        level: { arm: rotateTo(0), moveS: 0.5, flows: true },
        rotated: { arm: rotateTo(66), moveS: 0.7, holdS: 0.1 },
        pressed: { arm: reachOverhead(lockoutOut), moveS: 0.8, holdS: 0.2 },
    } satisfies Record<string, ArmKey>;
};

const createCubanPress = (handOut: number, lockoutOut: number): Sequence => {
    const { hanging, pulled, level, rotated, pressed } = createCubanKeys(handOut, lockoutOut);
    return {
        keys: [hanging, pulled, level, rotated, pressed, rotated, level, pulled],
        view: [34, 10],
    };
};

const createCubanRotation = (handOut: number): Sequence => {
    const { pulled, level, rotated } = createCubanKeys(handOut, handOut);
    return { keys: [pulled, level, rotated, level], view: [40, 10] };
};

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

export const rotatorCuffMotions: Motions = {
    'cable-external-rotation': buildMotion(
        STANDING,
        EXTERNAL_ROTATION,
        createSingleCable([30, ELBOW_HEIGHT_CM, -76]),
    ),
    'band-external-rotation': buildMotion(
        STANDING,
        EXTERNAL_ROTATION,
        createSingleBand([30, ELBOW_HEIGHT_CM, -80]),
    ),
    'side-lying-dumbbell-external-rotation': buildMotion(
        SIDE_LYING,
        adjustRep(EXTERNAL_ROTATION, { rotate: -38 }, { rotate: 68 }),
        ONE_DUMBBELL,
        { view: [70, 18] },
    ),
    'standing-dumbbell-external-rotation': buildMotion(
        STANDING,
        ABDUCTED_EXTERNAL_ROTATION,
        ONE_DUMBBELL,
    ),
    'knee-supported-dumbbell-external-rotation': buildMotion(
        ELBOW_ON_KNEE,
        KNEE_SUPPORTED_ROTATION,
        ONE_DUMBBELL,
    ),
    'prone-dumbbell-external-rotation': buildMotion(
        HIGH_PRONE_BENCH,
        ABDUCTED_EXTERNAL_ROTATION,
        ONE_DUMBBELL,
        { view: [66, 20] },
    ),
    'cable-90-90-external-rotation': buildMotion(
        STANDING,
        ABDUCTED_EXTERNAL_ROTATION,
        createSingleCable([110, 104, 44]),
        { view: [64, 12] },
    ),
    'band-90-90-external-rotation': buildMotion(
        STANDING,
        ABDUCTED_EXTERNAL_ROTATION,
        createSingleBand([115, 104, 44]),
        { view: [60, 12] },
    ),
    'two-arm-band-external-rotation': buildMotion(
        STANDING,
        adjustRep(EXTERNAL_ROTATION, { grip: -85, rotate: -12 }, { rotate: 58 }),
        BAND_BETWEEN_HANDS,
    ),

    'cable-internal-rotation': buildMotion(
        STANDING,
        INTERNAL_ROTATION,
        createSingleCable([18, ELBOW_HEIGHT_CM, 98]),
    ),
    'band-internal-rotation': buildMotion(
        STANDING,
        INTERNAL_ROTATION,
        createSingleBand([18, ELBOW_HEIGHT_CM, 108]),
    ),
    'side-lying-dumbbell-internal-rotation': buildMotion(
        ON_WORKING_SIDE,
        createJointRep({ raise: 36, out: -10, elbow: 90, rotate: -10 }, { rotate: -85 }, [-66, 22]),
        ONE_DUMBBELL,
    ),
    'cable-90-90-internal-rotation': buildMotion(
        STANDING,
        ABDUCTED_INTERNAL_ROTATION,
        createSingleCable([-80, 200, 44]),
    ),
    'band-90-90-internal-rotation': buildMotion(
        STANDING,
        ABDUCTED_INTERNAL_ROTATION,
        createSingleBand([-90, 172, 44]),
    ),

    'dumbbell-cuban-press': buildMotion(STANDING, createCubanPress(19, 20), DUMBBELLS),
    'barbell-cuban-press': buildMotion(STANDING, createCubanPress(45, 45), LIGHT_BARBELL),
    'barbell-cuban-rotation': buildMotion(STANDING, createCubanRotation(45), LIGHT_BARBELL),

    'kettlebell-halo': buildMotion(STANDING, createHalo(8), KETTLEBELL_BY_HORNS),
    'plate-halo': buildMotion(STANDING, createHalo(14), { prop: plate(getHaloFrame, 'z', 15) }),
    'dumbbell-halo': buildMotion(STANDING, createHalo(16), DUMBBELL_BY_ENDS),
};
