import type { Key, Motions, Posture } from '@catalogue/figure/motion';
import { wall } from '@catalogue/figure/props/furniture';
import { hoop } from '@catalogue/figure/props/shapes';
import { landmine } from '@catalogue/figure/props/stations';
import type { Arm } from '@catalogue/figure/rig/pose';
import { atChest } from '../../shared/arms';
import { squatting, TALL_CM } from '../../shared/standing';
import { passThroughPose, stopAtPose } from '../../shared/tempo';
import { addProps, createLoad, createMotion, type Load } from '../common/load';
import { BAND_AT_SHOULDERS, holdInRightHand, MEDICINE_BALL } from '../common/loads';
import {
    BALL_IMPLEMENT,
    DUMBBELL_PAIR,
    KETTLEBELL_PAIR,
    PRESS_BAR,
    SINGLE_DUMBBELL,
    SINGLE_KETTLEBELL,
    type Implement,
} from './implements';
import { poseExtension, poseStanding } from './phases';

const SQUAT = squatting(1, 'shoulder', 24);

/** From the bottom of a front squat to the lockout, in one movement. */
export const createDriveKeys = ({ rack, press, lockout }: Implement): Key[] => [
    passThroughPose({ ...squatting(0.2, 'shoulder', 8), arms: rack }, 0.5),
    passThroughPose(poseStanding('shoulder', press), 0.2),
    stopAtPose(poseStanding('shoulder', lockout), 0.3, 0.2),
];

const createThruster = (implement: Implement) =>
    createMotion(
        implement.load,
        [
            passThroughPose(poseStanding('shoulder', implement.rack), 0.25),
            stopAtPose({ ...SQUAT, arms: implement.rack }, 0.85),
            ...createDriveKeys(implement),
            passThroughPose(poseStanding('shoulder', implement.press), 0.4),
        ],
        { posterKey: 1 },
    );

const BALL_RELEASE = poseExtension('shoulder', {
    hand: [30, 52, 15],
    from: 'shoulders',
    grip: 'neutral',
    elbowTo: [0.5, -1, 0.4],
});

const WALL_BALL = createMotion(
    addProps(MEDICINE_BALL, wall(82, 'x', 300), hoop([81, 272, 0], [1, 0, 0], 18, 1.5, 'band')),
    [
        stopAtPose(SQUAT, 0.55),
        passThroughPose(squatting(0.2, 'shoulder', 8), 0.4),
        passThroughPose(BALL_RELEASE, 0.18),
        passThroughPose(
            { ...poseStanding('shoulder', BALL_RELEASE.arms), nod: -25, loose: [67, 272, 0] },
            0.38,
        ),
        passThroughPose({ ...poseStanding('shoulder', BALL_RELEASE.arms), nod: -15 }, 0.4),
        passThroughPose(squatting(0.2, 'shoulder', 8), 0.22),
    ],
    { view: [104, 8], posterKey: 2 },
);

const LANDMINE_PIVOT_X = 172;
const LANDMINE_AT_SHOULDER: Arm = { ...atChest(17), hand: [18, 0, 17] };
const SINGLE_ARM_LANDMINE = holdInRightHand(
    landmine([LANDMINE_PIVOT_X, 0, 15], ({ right }) => right.hand),
);

const createLandminePress = (load: Load, bottom: Posture, rack: Arm, handOut: number) => {
    const racked: Posture = { ...poseStanding('shoulder', rack), at: [0, TALL_CM, 0], lean: 8 };
    const lockout: Posture = {
        ...racked,
        at: [8, TALL_CM, 0],
        lean: 16,
        arms: { hand: [50, 42, handOut], from: 'shoulders', grip: 'neutral' },
    };
    return createMotion(
        load,
        [
            passThroughPose(racked, 0.7),
            stopAtPose({ ...bottom, arms: rack }, 0.8),
            passThroughPose(racked, 0.45),
            stopAtPose(lockout, 0.4, 0.25),
        ],
        { view: [66, 10], posterKey: 3 },
    );
};

export const thrusterMotions: Motions = {
    'barbell-thruster': createThruster(PRESS_BAR),
    'wall-ball': WALL_BALL,
    'dumbbell-thruster': createThruster(DUMBBELL_PAIR),
    'one-arm-dumbbell-thruster': createThruster(SINGLE_DUMBBELL),
    'kettlebell-thruster': createThruster(KETTLEBELL_PAIR),
    'one-arm-kettlebell-thruster': createThruster(SINGLE_KETTLEBELL),
    'landmine-thruster': createLandminePress(
        createLoad({}, landmine([LANDMINE_PIVOT_X, 0, 0])),
        squatting(1, 'shoulder', 16),
        atChest(4),
        4,
    ),
    'one-arm-landmine-thruster': createLandminePress(
        SINGLE_ARM_LANDMINE,
        squatting(1, 'shoulder', 16),
        LANDMINE_AT_SHOULDER,
        17,
    ),
    'landmine-push-press': createLandminePress(
        SINGLE_ARM_LANDMINE,
        squatting(0.28, 'shoulder', 12),
        LANDMINE_AT_SHOULDER,
        17,
    ),
    'band-thruster': createThruster({ ...PRESS_BAR, load: BAND_AT_SHOULDERS }),
    'medicine-ball-thruster': createThruster(BALL_IMPLEMENT),
};
