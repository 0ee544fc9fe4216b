import type { Key, Motions, Posture, ViewAngles } from '@catalogue/figure/motion';
import { box } from '@catalogue/figure/props/furniture';
import { BAR_HEIGHT_CM, fixedBar } from '@catalogue/figure/props/stations';
import { barbell, PLATE_RADIUS_CM } from '@catalogue/figure/props/weights';
import { SIDES, type Arm, type LegPlant } from '@catalogue/figure/rig/pose';
import { placed, WORLD, yawed } from '@catalogue/figure/space/frame';
import { scale, type Vec } from '@catalogue/figure/space/vector';
import { movePose } from '@catalogue/figure/timeline/movePose';
import { armsHanging, armsOverhead } from '@catalogue/motions/shared/arms';
import { plank } from '@catalogue/motions/shared/floor';
import { hanging } from '@catalogue/motions/shared/furnished';
import { alternate, mirror, passThroughPose, stopAtPose } from '@catalogue/motions/shared/tempo';
import { plantToes } from '../common/fitting';
import { ARMS_UP, HIGH_PLANK } from '../common/postures';
import { drawRestingDumbbell } from '../common/props';

/** Where the figure stands when its plank has the palms at x = 0. */
const STAND_X = -48;
const FEET: LegPlant = { foot: [STAND_X, 0, 17], turn: 10 };
const UPRIGHT: Posture = { at: [STAND_X - 2, 92.5, 0], legs: FEET };
const CROUCH: Posture = {
    at: [-66, 48, 0],
    lean: 68,
    bend: 24,
    nod: -20,
    arms: HIGH_PLANK.arms,
    legs: { ...FEET, heel: 20 },
};
const KICK: Posture = {
    ...CROUCH,
    at: [-57, 72, 0],
    lean: 102,
    bend: 8,
    legs: { foot: [-104, 16, 12], heel: 70, slides: true },
};
const CHEST_DOWN: Posture = { ...plantToes(plank(1.1, { handOut: 21 })), legs: HIGH_PLANK.legs };
const LOADED: Posture = {
    at: [STAND_X - 16, 70, 0],
    lean: 35,
    nod: -15,
    arms: { raise: 15, out: 12, elbow: 20 },
    legs: FEET,
};

const JUMP_BACK = [passThroughPose(KICK, 0.22), stopAtPose(HIGH_PLANK, 0.22)];
const PUSH_UP = [stopAtPose(CHEST_DOWN, 0.45), stopAtPose(HIGH_PLANK, 0.45)];
const JUMP_IN = [passThroughPose(KICK, 0.22), stopAtPose(CROUCH, 0.22)];
const FLOOR_PHASE = [stopAtPose(CROUCH, 0.55), ...JUMP_BACK, ...PUSH_UP, ...JUMP_IN];

const createJumpApex = (heightCm: number, tuckCm = 0): Posture => ({
    at: [STAND_X, 97 + heightCm, 0],
    arms: tuckCm > 0 ? { raise: 55, elbow: 50 } : ARMS_UP,
    lean: tuckCm / 4,
    legs: { ...FEET, foot: [STAND_X + tuckCm / 4, heightCm + tuckCm, 15], heel: 30, slides: true },
});

/** The floor phase and a jump that lands `offset` from the take-off. */
const buildBurpee = (apex: Posture, offset = WORLD.origin): Key[] => [
    ...FLOOR_PHASE,
    passThroughPose(LOADED, 0.25),
    passThroughPose(movePose(apex, scale(offset, 0.5)), 0.38),
    stopAtPose(movePose(LOADED, offset), 0.38),
];

const ONE_FOOT_BACK: Posture = {
    ...CROUCH,
    at: [-60, 52, 0],
    lean: 78,
    bend: 12,
    rightLeg: HIGH_PLANK.legs,
};

const BOX_TOP: Vec = [68, 45, 0];
const NEAR_BOX: Vec = [56, 0, 0];
const ON_BOX: Vec = [BOX_TOP[0] - STAND_X - 6, BOX_TOP[1], 0];
const STEPPING_UP_TO_BOX: Posture = {
    ...UPRIGHT,
    at: [-22, 88, 0],
    rightLeg: movePose(UPRIGHT, NEAR_BOX).legs,
};
const BOX_JUMP = [
    passThroughPose(STEPPING_UP_TO_BOX, 0.6),
    stopAtPose(movePose(LOADED, NEAR_BOX), 0.45),
    passThroughPose(movePose(createJumpApex(38, 24), [76, 0, 0]), 0.38),
    stopAtPose(movePose(LOADED, ON_BOX), 0.3),
    stopAtPose(movePose(UPRIGHT, ON_BOX), 0.5, 0.2),
    passThroughPose(
        {
            ...movePose(UPRIGHT, NEAR_BOX),
            at: [20, 91, 0],
            lean: 15,
            leftLeg: movePose(UPRIGHT, ON_BOX).legs,
        },
        0.7,
    ),
    passThroughPose(STEPPING_UP_TO_BOX, 0.7),
    stopAtPose(UPRIGHT, 0.45),
];

const hangAboveFeet = (pull: number) => movePose(hanging(pull), [STAND_X, 0, 0]);

const ON_DUMBBELLS: Arm = { hand: [-8, 6.6, 27], grip: 'neutral', elbowTo: [-0.6, -1, 0.3] };
const LEVEL_DUMBBELLS = SIDES.map((side) => drawRestingDumbbell((body) => body[side].hand));
const gripDumbbells = (key: Key): Key => ({ ...key, arms: ON_DUMBBELLS });
const ROW = [
    stopAtPose(
        {
            ...HIGH_PLANK,
            twist: 12,
            rightArm: { ...ON_DUMBBELLS, hand: [-24, 44, 26], elbowTo: [-1, -0.5, 0.1] },
        },
        0.5,
    ),
    stopAtPose(HIGH_PLANK, 0.5),
];
const LOCKOUT: Posture = { ...UPRIGHT, arms: armsOverhead(24, 'neutral') };
const RACKED: Arm = { raise: 35, elbow: 135, handOut: 24, isPlumb: true, grip: 'neutral' };
const LOWERED: Posture = { ...LOADED, arms: armsHanging(28, 'neutral', 10) };

/** Wide enough for two dumbbells to swing between the knees. */
const WIDE_FEET: LegPlant = { foot: [STAND_X, 0, 38], turn: 25 };
const WIDE_CROUCH: Posture = { ...CROUCH, legs: { ...WIDE_FEET, heel: 20 } };
const DEVIL_PRESS_SWING = [
    passThroughPose({ at: [-70, 66, 0], lean: 62, arms: armsHanging(8, 'neutral', 12) }, 0.35),
    stopAtPose({ at: [-72, 76, 0], lean: 68, arms: armsHanging(8, 'neutral', -28) }, 0.3),
    passThroughPose({ ...UPRIGHT, arms: { ...armsHanging(12, 'neutral', 75), elbow: 35 } }, 0.4),
    stopAtPose(LOCKOUT, 0.4, 0.3),
    passThroughPose({ ...UPRIGHT, arms: RACKED }, 0.5),
    passThroughPose({ ...LOADED, lean: 50, arms: armsHanging(18, 'neutral', 22) }, 0.5),
].map((key): Key => ({ ...key, legs: WIDE_FEET }));

const SIDE_VIEW: ViewAngles = [68, 10];

export const burpeeMotions: Motions = {
    burpee: { keys: buildBurpee(createJumpApex(20)), view: SIDE_VIEW, posterKey: 8 },
    'burpee-tuck-jump': {
        keys: buildBurpee(createJumpApex(32, 52)),
        view: SIDE_VIEW,
        posterKey: 8,
    },
    'burpee-broad-jump': {
        keys: buildBurpee(createJumpApex(18, 18), [120, 0, 0]),
        travel: [120, 0, 0],
        view: 'side',
        posterKey: 8,
    },
    'burpee-over-the-bar': {
        keys: alternate(
            buildBurpee(createJumpApex(22, 26), [0, 0, 116]).map((key) =>
                movePose(key, [0, 0, -58]),
            ),
        ),
        props: [barbell(() => yawed(placed(WORLD, [STAND_X, PLATE_RADIUS_CM, 0]), 90))],
        view: [30, 16],
        posterKey: 8,
    },
    'burpee-box-jump': {
        keys: [...FLOOR_PHASE, ...BOX_JUMP],
        props: [box(BOX_TOP, 44)],
        view: 'side',
        posterKey: 9,
    },
    'burpee-pull-up': {
        keys: [
            ...FLOOR_PHASE,
            passThroughPose(LOADED, 0.25),
            stopAtPose(hangAboveFeet(0), 0.5),
            stopAtPose(hangAboveFeet(1), 0.7, 0.1),
            stopAtPose(hangAboveFeet(0), 0.7),
            stopAtPose(LOADED, 0.45),
        ],
        props: [fixedBar(BAR_HEIGHT_CM, STAND_X)],
        posterKey: 9,
    },
    'squat-thrust': {
        keys: [stopAtPose(UPRIGHT, 0.6, 0.2), stopAtPose(CROUCH, 0.6), ...JUMP_BACK, ...JUMP_IN],
        view: SIDE_VIEW,
    },
    'half-burpee': {
        keys: [stopAtPose(HIGH_PLANK, 0.25, 0.2), ...JUMP_IN, passThroughPose(KICK, 0.3)],
        view: SIDE_VIEW,
    },
    'step-back-burpee': {
        keys: [UPRIGHT, CROUCH, ONE_FOOT_BACK, HIGH_PLANK, mirror(ONE_FOOT_BACK), CROUCH].map(
            (pose) => stopAtPose(pose, 0.7),
        ),
        view: SIDE_VIEW,
    },
    'devil-press': {
        keys: [
            ...[
                stopAtPose(WIDE_CROUCH, 0.55),
                ...JUMP_BACK,
                ...PUSH_UP,
                passThroughPose(KICK, 0.22),
                stopAtPose(WIDE_CROUCH, 0.22),
            ].map(gripDumbbells),
            ...DEVIL_PRESS_SWING,
        ],
        props: LEVEL_DUMBBELLS,
        posterKey: 10,
    },
    'man-maker': {
        keys: [
            ...[
                stopAtPose(CROUCH, 0.5),
                ...JUMP_BACK,
                ...PUSH_UP,
                ...alternate(ROW),
                ...JUMP_IN,
            ].map(gripDumbbells),
            passThroughPose({ ...UPRIGHT, arms: { ...armsHanging(27), elbow: 40 } }, 0.55),
            stopAtPose({ ...LOADED, at: [-70, 46, 0], arms: RACKED }, 0.55),
            passThroughPose({ ...UPRIGHT, arms: RACKED }, 0.6),
            stopAtPose(LOCKOUT, 0.45, 0.3),
            passThroughPose({ ...UPRIGHT, arms: RACKED }, 0.5),
            passThroughPose(LOWERED, 0.5),
        ],
        props: LEVEL_DUMBBELLS,
        posterKey: 12,
    },
};
