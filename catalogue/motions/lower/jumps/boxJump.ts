import type { Key, Motions, Posture } from '@catalogue/figure/motion';
import { bench, BENCH_HEIGHT_CM, box } from '@catalogue/figure/props/furniture';
import type { Vec } from '@catalogue/figure/space/vector';
import { movePose } from '@catalogue/figure/timeline/movePose';
import { SEATED_CM } from '../../shared/furnished';
import { STANCES, standing } from '../../shared/standing';
import { alternate, flight, passThroughPose, stopAtPose } from '../../shared/tempo';
import { liftFoot } from '../common/poses';
import {
    BOX,
    BOX_DISTANCE_CM,
    BOX_HEIGHT_CM,
    createBoxCrossing,
    plantFoot,
} from '../lunges/stepUp';
import { createJumpKeys, FLIGHT_LEG, liftLeftLeg, standAt, swingArms, TUCKED_LEG } from './jump';

const FLOOR_POSITION: Vec = [-BOX_DISTANCE_CM, 0, 0];
const LOW_BOX_HEIGHT_CM = 24;
const VIEW = [72, 10] as const;

const createJumpOntoBox = (heightCm: number, from = FLOOR_POSITION) =>
    createJumpKeys({
        from,
        to: [-4, heightCm, 0],
        riseCm: 12 + heightCm / 2,
        landingDepth: 0.55,
        apex: { lean: 18, legs: { ...TUCKED_LEG, hip: 70, knee: 126 }, arms: swingArms(80) },
    });

/** Stands on the box, then steps backward to the floor, left foot first. */
const createStepDownKeys = (heightCm: number): Key[] => {
    const rightLeg = plantFoot(-4, heightCm);
    return [
        standAt([-4, heightCm, 0]),
        passThroughPose(
            {
                at: [-22, heightCm + 78, 0],
                lean: 20,
                rightLeg,
                leftLeg: liftFoot([-44, heightCm, 12]),
            },
            0.5,
        ),
        stopAtPose(
            { at: [-44, 91, 0], lean: 14, rightLeg, leftLeg: plantFoot(-BOX_DISTANCE_CM, 0) },
            0.5,
        ),
        passThroughPose(
            {
                at: [-52, 92, 0],
                lean: 6,
                rightLeg: liftFoot([-40, heightCm, 12], 20),
                leftLeg: plantFoot(-BOX_DISTANCE_CM, 0),
            },
            0.3,
        ),
    ];
};

const SEATED: Posture = {
    at: [-BOX_DISTANCE_CM - 40, SEATED_CM - 1, 0],
    legs: plantFoot(-BOX_DISTANCE_CM, 0),
    arms: swingArms(20, 50),
};

const SEATED_BOX_JUMP = [
    stopAtPose(SEATED, 0.9, 0.3),
    stopAtPose({ ...SEATED, lean: 36, nod: -18, arms: swingArms(-50) }, 0.5),
    ...createJumpOntoBox(BOX_HEIGHT_CM).slice(1),
    ...createStepDownKeys(BOX_HEIGHT_CM),
    standAt(FLOOR_POSITION),
];

const SIDE_POSITION: Vec = [-4, 0, -62];
const LATERAL_BOX_JUMP = [
    standAt(SIDE_POSITION),
    ...createJumpOntoBox(LOW_BOX_HEIGHT_CM, SIDE_POSITION),
    standAt([-4, LOW_BOX_HEIGHT_CM, 0]),
    stopAtPose(
        {
            at: [-14, 84, -36],
            lean: 16,
            rightLeg: plantFoot(-4, LOW_BOX_HEIGHT_CM),
            leftLeg: { ...STANCES.hip, foot: [-4, 0, 74] },
        },
        0.8,
    ),
];

const STEP_FOOT = plantFoot(-8, LOW_BOX_HEIGHT_CM);
const STEP_TAKE_OFF: Posture = {
    at: [-14, LOW_BOX_HEIGHT_CM + 97, 0],
    lean: 6,
    rightLeg: { ...STEP_FOOT, heel: 35 },
    leftLeg: { ...FLIGHT_LEG, hip: -14, knee: 22 },
    arms: swingArms(100),
};
const STEP_UP_JUMP = [
    stopAtPose(
        {
            at: [-38, 84, 0],
            lean: 28,
            rightLeg: STEP_FOOT,
            leftLeg: { ...plantFoot(-BOX_DISTANCE_CM, 0), heel: 12 },
            arms: swingArms(-48),
        },
        0.4,
        0.4,
    ),
    ...flight(
        STEP_TAKE_OFF,
        {
            ...STEP_TAKE_OFF,
            at: [-14, LOW_BOX_HEIGHT_CM + 120, 0],
            rightLeg: { ...FLIGHT_LEG, hip: 14, knee: 20 },
            arms: swingArms(150),
        },
        { ...STEP_TAKE_OFF, arms: swingArms(60) },
        0.35,
    ),
];

const SHUFFLE_STEP_CM = 18;
const SHUFFLE_LANDING: Posture = {
    at: [-14, 80, 28],
    lean: 22,
    rightLeg: { foot: [0, 0, 48], heel: 8 },
    leftLeg: { foot: [0, SHUFFLE_STEP_CM, -4] },
    arms: swingArms(15, 85),
};
const SHUFFLE_TAKE_OFF: Posture = {
    ...SHUFFLE_LANDING,
    at: [-8, 104, 16],
    lean: 14,
    rightLeg: liftFoot([0, 16, 40]),
};
const LATERAL_SHUFFLE = alternate([
    passThroughPose(SHUFFLE_TAKE_OFF, 0.15),
    stopAtPose(SHUFFLE_LANDING, 0.2),
    passThroughPose(SHUFFLE_TAKE_OFF, 0.2),
    passThroughPose(
        {
            at: [-6, 118, 0],
            lean: 12,
            legs: liftFoot([0, SHUFFLE_STEP_CM + 10, 14]),
            arms: SHUFFLE_LANDING.arms,
        },
        0.15,
    ),
]);

export const boxJumpMotions: Motions = {
    'box-jump': {
        keys: [
            standAt(FLOOR_POSITION),
            ...createJumpOntoBox(BOX_HEIGHT_CM),
            ...createStepDownKeys(BOX_HEIGHT_CM),
        ],
        props: [BOX],
        view: VIEW,
        posterKey: 3,
    },
    'seated-box-jump': {
        keys: SEATED_BOX_JUMP,
        props: [BOX, bench([-BOX_DISTANCE_CM - 44, BENCH_HEIGHT_CM, 0], 'z', 80)],
        view: VIEW,
        posterKey: 1,
    },
    'single-leg-box-jump': {
        keys: [
            ...liftLeftLeg([
                standAt(FLOOR_POSITION),
                ...createJumpOntoBox(LOW_BOX_HEIGHT_CM),
                standAt([-4, LOW_BOX_HEIGHT_CM, 0]),
            ]),
            ...createStepDownKeys(LOW_BOX_HEIGHT_CM),
            standAt(FLOOR_POSITION),
            passThroughPose(
                {
                    ...movePose(standing(), FLOOR_POSITION),
                    leftLeg: liftFoot([-BOX_DISTANCE_CM, 8, 12]),
                },
                0.2,
            ),
        ],
        props: [box([0, LOW_BOX_HEIGHT_CM, 0], 46)],
        view: VIEW,
        posterKey: 5,
    },
    'lateral-box-jump': {
        keys: LATERAL_BOX_JUMP,
        props: [box([0, LOW_BOX_HEIGHT_CM, 0], 46, 48)],
        view: 'front',
        posterKey: 3,
    },
    'box-jump-over': {
        keys: createBoxCrossing(createJumpOntoBox(BOX_HEIGHT_CM), plantFoot(-4, BOX_HEIGHT_CM)),
        props: [BOX],
        view: 'side',
        posterKey: 3,
    },
    'step-up-jump': {
        keys: STEP_UP_JUMP,
        props: [box([0, LOW_BOX_HEIGHT_CM, 0], 46)],
        view: VIEW,
        posterKey: 2,
    },
    'lateral-box-shuffle': {
        keys: LATERAL_SHUFFLE,
        props: [box([0, SHUFFLE_STEP_CM, 0], 50, 40)],
        view: 'front',
        posterKey: 1,
    },
};
