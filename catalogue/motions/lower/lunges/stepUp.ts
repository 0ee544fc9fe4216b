import type { Key, Motion, Motions, Posture } from '@catalogue/figure/motion';
import { box } from '@catalogue/figure/props/furniture';
import type { LegPlant } from '@catalogue/figure/rig/pose';
import type { Vec } from '@catalogue/figure/space/vector';
import { movePose } from '@catalogue/figure/timeline/movePose';
import { armsHanging } from '../../shared/arms';
import { STANCES, standing } from '../../shared/standing';
import { mirror } from '../../shared/tempo';
import { createLoad, createMotion, type Load } from '../common/load';
import {
    BAR_ON_BACK,
    DUMBBELL_OVERHEAD,
    DUMBBELLS,
    HANDS_AT_HIPS,
    KETTLEBELL_GOBLET,
} from '../common/loads';
import {
    createRoundTrip,
    createTurnKeys,
    liftFoot,
    rotateKey,
    translateKeys,
} from '../common/poses';

export const BOX_HEIGHT_CM = 44;

/** Distance from the centre of a box to the standing position in front of it. */
export const BOX_DISTANCE_CM = 52;

export const plantFoot = (x: number, y: number): LegPlant => ({ ...STANCES.hip, foot: [x, y, 12] });

const ON_BOX = plantFoot(-8, BOX_HEIGHT_CM);
export const BOX = box([0, BOX_HEIGHT_CM, 0], 46);

export const CLIMB: Posture[] = [
    { at: [-46, 91, 0], lean: 14, rightLeg: ON_BOX, leftLeg: plantFoot(-BOX_DISTANCE_CM, 0) },
    { at: [-30, 106, 0], lean: 24, rightLeg: ON_BOX, leftLeg: liftFoot([-48, 14, 12]) },
    { at: [-15, 130, 0], lean: 10, rightLeg: ON_BOX, leftLeg: liftFoot([-38, 48, 12]) },
];
const ON_TOP: Posture = { at: [-10, 93 + BOX_HEIGHT_CM, 0], legs: ON_BOX };

const createStepUp = (load: Load, top = ON_TOP) =>
    createMotion(load, createRoundTrip([...CLIMB, top], 1.2, 1.6), {
        props: [BOX],
        view: [70, 10],
        posterKey: 1,
    });

/** Performs `ascentKeys`, steps off the far side, turns, and returns with the other leg leading. */
export const createBoxCrossing = (ascentKeys: readonly Key[], trailingFoot: LegPlant): Key[] => {
    const crossing: Key[] = [
        { ...movePose(standing(), [-BOX_DISTANCE_CM, 0, 0]), moveS: 0.3 },
        ...ascentKeys,
        {
            at: [8, 116, 0],
            lean: 20,
            leftLeg: trailingFoot,
            rightLeg: liftFoot([38, 42, 12], 10),
            moveS: 0.45,
            flows: true,
        },
        {
            at: [36, 91, 0],
            lean: 10,
            leftLeg: { ...trailingFoot, heel: 55 },
            rightLeg: plantFoot(BOX_DISTANCE_CM, 0),
            moveS: 0.45,
        },
        {
            at: [48, 92, 0],
            lean: 5,
            leftLeg: liftFoot([28, 44, 12], 70),
            rightLeg: plantFoot(BOX_DISTANCE_CM, 0),
            moveS: 0.25,
            flows: true,
        },
        { ...movePose(standing(), [BOX_DISTANCE_CM, 0, 0]), moveS: 0.3 },
    ];
    return [
        ...crossing,
        ...translateKeys(createTurnKeys(false), [BOX_DISTANCE_CM, 0, 0]),
        ...crossing.map((key) => rotateKey(mirror(key), 180)),
        ...translateKeys(createTurnKeys(true), [-BOX_DISTANCE_CM, 0, 0]),
    ];
};

const createSideStepUp = (load: Load, heightCm: number, poses: Posture[]): Motion => ({
    ...createMotion(load, createRoundTrip(poses, 1.3, 1.6), {
        props: [box([4, heightCm, 42], 50, 54)],
        posterKey: 0,
    }),
    view: 'front',
});

const createLateralStepUp = (load: Load) => {
    const rightLeg: LegPlant = { foot: [2, 38, 46], turn: 12 };
    return createSideStepUp(load, 38, [
        { at: [-8, 90, 12], lean: 14, rightLeg, leftLeg: { foot: [0, 0, 4] } },
        { at: [-12, 104, 30], lean: 24, rightLeg, leftLeg: liftFoot([0, 14, 0], 20) },
        { at: [-5, 126, 38], lean: 10, rightLeg, leftLeg: liftFoot([0, 42, -10], 10) },
        { at: [0, 131, 36], rightLeg, leftLeg: { foot: [2, 38, -25] } },
    ]);
};

const createCrossoverStepUp = () => {
    const leftLeg: LegPlant = { foot: [18, 28, -26] };
    return createSideStepUp(HANDS_AT_HIPS, 28, [
        { at: [-8, 90, 4], lean: 14, leftLeg, rightLeg: { foot: [-10, 0, 4] } },
        { at: [4, 112, 24], lean: 18, leftLeg, rightLeg: liftFoot([-14, 31, 14]) },
        { at: [15, 121, 36], leftLeg, rightLeg: { foot: [16, 28, 48] } },
    ]);
};

const createStepDown = (
    topFootPosition: Vec,
    bottomFootPosition: Vec,
    bottom: Posture,
    view: Motion['view'],
) => {
    const rightLeg: LegPlant = { foot: [0, 20, 9] };
    return createMotion(
        HANDS_AT_HIPS,
        createRoundTrip(
            [
                { at: [-3, 113, 3], rightLeg, leftLeg: liftFoot(topFootPosition, -5) },
                { ...bottom, rightLeg, leftLeg: liftFoot(bottomFootPosition, -15) },
            ],
            1.7,
            1,
        ),
        { props: [box([-6, 20, topFootPosition[0] > 10 ? 0 : 24], 40, 50)], view },
    );
};

export const stepUpMotions: Motions = {
    'step-up': createStepUp(HANDS_AT_HIPS),
    'dumbbell-step-up': createStepUp(DUMBBELLS),
    'barbell-step-up': createStepUp(BAR_ON_BACK),
    'goblet-step-up': createStepUp(KETTLEBELL_GOBLET),
    'one-arm-overhead-step-up': createStepUp(DUMBBELL_OVERHEAD),
    'step-up-with-knee-raise': createStepUp(HANDS_AT_HIPS, {
        ...ON_TOP,
        leftLeg: liftFoot([26, BOX_HEIGHT_CM + 40, 11]),
    }),
    'lateral-step-up': createLateralStepUp(HANDS_AT_HIPS),
    'dumbbell-lateral-step-up': createLateralStepUp(
        createLoad(
            { arms: armsHanging(29), rightArm: armsHanging(41, 'neutral', -14) },
            DUMBBELLS.prop,
        ),
    ),
    'crossover-step-up': createCrossoverStepUp(),
    'dumbbell-box-step-over': createMotion(
        DUMBBELLS,
        createBoxCrossing(
            [
                ...CLIMB.map((pose, index) => ({
                    ...pose,
                    moveS: index === 0 ? 0.6 : 0.35,
                    flows: index > 0,
                })),
                {
                    at: [-4, 132, 0],
                    lean: 10,
                    rightLeg: ON_BOX,
                    leftLeg: plantFoot(6, BOX_HEIGHT_CM),
                    moveS: 0.35,
                },
            ],
            plantFoot(6, BOX_HEIGHT_CM),
        ),
        { props: [BOX], view: 'side', posterKey: 2 },
    ),
    'forward-step-down': createStepDown(
        [26, 25, 9],
        [32, 0, 9],
        { at: [-12, 84, 3], lean: 18 },
        'side',
    ),
    'lateral-step-down': createStepDown(
        [4, 21, 14],
        [8, 0, 15],
        { at: [-20, 89, 3], lean: 28 },
        [28, 10],
    ),
};
