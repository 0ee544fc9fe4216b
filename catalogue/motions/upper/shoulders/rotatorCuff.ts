import type { Motions } from '@catalogue/figure/motion';
import { bench, BENCH_HEIGHT_CM } from '@catalogue/figure/props/furniture';
import type { Arm, ArmAngles } from '@catalogue/figure/rig/pose';
import { SEATED_CM } from '../../shared/furnished';
import { mirror } from '../../shared/tempo';
import { reachFromShoulders } from '@catalogue/motions/shared/arms';
import { buildMotion, type ArmKey, type Position, type Sequence } from '../kit/buildMotion';
import { BAND_BETWEEN_HANDS, createSingleBand, createSingleCable } from '../kit/cables';
import { DUMBBELLS, LIGHT_BARBELL, ONE_DUMBBELL } from '../kit/freeWeights';
import { HIGH_PRONE_BENCH, SEATED, SIDE_LYING, STANDING } from '../kit/positions';
import { adjustRep, createJointRep, getLockout, reverseRep } from '../kit/reps';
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
    [124, 12],
);
const ABDUCTED_INTERNAL_ROTATION = reverseRep(ABDUCTED_EXTERNAL_ROTATION);

const ELBOW_HEIGHT_CM = 114;

const ELBOW_ON_KNEE: Position = {
    at: [0, SEATED_CM - 1, 0],
    lean: -4,
    bend: 10,
    leftLeg: { foot: [46, 0, 16] },
    rightLeg: { foot: [22, BENCH_HEIGHT_CM, 68], turn: 68, kneeTo: [0.1, 1, 0.1] },
    freeArm: SEATED.freeArm,
    sideBend: 8,
    furniture: bench([6, BENCH_HEIGHT_CM, 22], 'z', 130),
};
const KNEE_SUPPORTED_ROTATION = createJointRep(
    { raise: 61, plane: 68, elbow: 104, rotate: -40, isPlumb: true },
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
        { view: [122, 24] },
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
        { view: [116, 18] },
    ),
    'cable-90-90-external-rotation': buildMotion(
        STANDING,
        ABDUCTED_EXTERNAL_ROTATION,
        createSingleCable([110, 104, 44]),
    ),
    'band-90-90-external-rotation': buildMotion(
        STANDING,
        ABDUCTED_EXTERNAL_ROTATION,
        createSingleBand([115, 104, 44]),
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
        createJointRep({ raise: 36, out: -10, elbow: 90, rotate: -10 }, { rotate: -85 }, [-42, 22]),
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
};
