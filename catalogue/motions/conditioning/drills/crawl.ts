import type { Motion, Motions, Posture } from '@catalogue/figure/motion';
import { bench, BENCH_HEIGHT_CM } from '@catalogue/figure/props/furniture';
import { sliders } from '@catalogue/figure/props/gear';
import type { Leg } from '@catalogue/figure/rig/pose';
import { add, lerp } from '@catalogue/figure/space/vector';
import { movePose } from '@catalogue/figure/timeline/movePose';
import { armsHanging } from '@catalogue/motions/shared/arms';
import { plank } from '@catalogue/motions/shared/floor';
import { mirror, passThroughPose } from '@catalogue/motions/shared/tempo';
import { createPikePose, plantToes } from '../common/fitting';
import { stepSideways } from '../common/locomotion';
import {
    createCrabPose,
    HIGH_PLANK,
    PALMS_TOGETHER,
    plantPalms,
    RUNNERS_LUNGE,
} from '../common/postures';
import {
    buildAlternatingReps,
    buildRoundTrip,
    buildSideToSide,
    splitIntoSteps,
    type PoseOverrides,
} from '../common/timing';

const BEAR: Posture = {
    at: [-56, 59, 0],
    lean: 92,
    nod: -20,
    arms: plantPalms(0, 21),
    legs: { foot: [-106, 0, 12], heel: 74 },
};
const CRAB = createCrabPose(30, -62);

/** Each hand steps with the opposite foot. */
const buildCrawl = (base: Posture, stepCm: number, stepS: number): Motion => {
    const ahead = movePose(base, [stepCm / 2, 0, 0]);
    const behind = movePose(base, [-stepCm / 2, 0, 0]);
    const key = passThroughPose(
        {
            ...base,
            rightArm: ahead.arms,
            leftLeg: ahead.legs,
            leftArm: behind.arms,
            rightLeg: behind.legs,
        },
        stepS,
    );
    return {
        keys: [key, movePose(mirror(key), [stepCm, 0, 0])],
        travel: [2 * stepCm, 0, 0],
        view: [70, 12],
    };
};

const SPIDER: Posture = {
    at: [-54, 34, 0],
    lean: 84,
    nod: -25,
    arms: plantPalms(4, 30),
    legs: { foot: [-112, 0, 34], heel: 62, turn: 55, kneeTo: [0.25, 0.3, 1] },
};

const [PLANK_FOOT_X] = HIGH_PLANK.legs.foot;
const createWalkoutPose = (progress: number): Posture => {
    const palmX = lerp(PLANK_FOOT_X + 44, 0, progress);
    return {
        ...createPikePose({ ...HIGH_PLANK.legs, heel: 76 * progress ** 2 }, [palmX - 7, 55, 0]),
        arms: plantPalms(palmX, 21),
    };
};

const HAND_STEPS = splitIntoSteps(createWalkoutPose, 4).map((pose) => ({
    ...pose,
    leftLeg: pose.legs,
    rightLeg: pose.legs,
}));

const KNEE_DRIVE: Leg = { hip: 112, knee: 125, point: 25 };

/** Raises the hips of a plank so that a knee can pass under them. */
const CLIMBER: Posture = { ...HIGH_PLANK, at: [-57, 54, 0], lean: 84, bend: 5 };
const PASSING_LEGS: Leg = { hip: 58, knee: 85, point: 10 };

const buildClimber = (base: Posture, overrides: PoseOverrides, moveS = 0.4) =>
    buildSideToSide({ ...base, ...overrides }, moveS, {
        ...base,
        at: add(base.at, [0, 4, 0]),
        lean: (base.lean ?? 0) + 4,
        legs: PASSING_LEGS,
    });

const INCLINE_PLANK = plantToes(plank(0, { handsCm: BENCH_HEIGHT_CM }));

export const crawlMotions: Motions = {
    'bear-crawl': buildCrawl(BEAR, 22, 0.55),
    'crab-walk': buildCrawl(CRAB, 18, 0.55),
    'spider-crawl': { ...buildCrawl(SPIDER, 44, 0.9), view: [60, 32] },
    'duck-walk': buildCrawl(
        {
            at: [-16, 46, 0],
            lean: 28,
            nod: -18,
            arms: PALMS_TOGETHER,
            legs: { foot: [0, 0, 19], turn: 20 },
        },
        28,
        0.6,
    ),
    'lateral-bear-crawl': { keys: stepSideways(BEAR, 26, 0.5), view: [35, 16] },
    'lateral-plank-walk': { keys: stepSideways(HIGH_PLANK, 28, 0.55), view: [30, 18] },
    'crab-toe-touch': {
        keys: buildAlternatingReps(CRAB, {
            bend: 14,
            twist: 22,
            nod: 5,
            rightLeg: { hip: 82, knee: 8 },
            leftArm: { hand: [12, 98, -6] },
        }),
        view: [70, 12],
    },
    inchworm: {
        keys: buildRoundTrip(
            [
                { at: [PLANK_FOOT_X - 2, 93, 0], legs: { ...HIGH_PLANK.legs, heel: 0 } },
                {
                    ...createWalkoutPose(0),
                    at: [PLANK_FOOT_X - 14, 92, 0],
                    lean: 70,
                    bend: 20,
                    arms: armsHanging(21),
                },
                ...HAND_STEPS,
            ],
            0.5,
        ),
        view: 'side',
        posterKey: 4,
    },
    'sit-through': {
        keys: buildAlternatingReps(
            BEAR,
            {
                at: [-50, 26, -4],
                lean: 50,
                roll: 75,
                twist: -12,
                nod: 0,
                rightArm: { raise: 60, plane: 80, elbow: 120, isFist: true },
                rightLeg: { foot: [-98, 0, 12], turn: 80 },
                leftLeg: { ankle: [-56, 16, -80], kneeTo: [0, 1, -0.6], point: 20 },
            },
            {
                outS: 0.9,
                backS: 0.9,
                holdS: 0.25,
                via: {
                    ...BEAR,
                    at: [-54, 50, 0],
                    lean: 74,
                    roll: 35,
                    rightArm: { raise: 60, plane: 50, elbow: 90 },
                    rightLeg: { foot: [-102, 0, 12], turn: 40, heel: 45 },
                    leftLeg: { ankle: [-78, 26, -22], point: 10 },
                },
            },
        ),
        view: [40, 18],
    },
    'mountain-climber': { keys: buildClimber(CLIMBER, { rightLeg: KNEE_DRIVE }), view: [72, 12] },
    'cross-body-mountain-climber': {
        keys: buildClimber(
            CLIMBER,
            { roll: -24, twist: 24, rightLeg: { ...KNEE_DRIVE, out: -20 } },
            0.55,
        ),
        view: [42, 12],
    },
    'incline-mountain-climber': {
        keys: buildClimber(INCLINE_PLANK, { rightLeg: KNEE_DRIVE }),
        props: [bench([6, BENCH_HEIGHT_CM, 0], 'z')],
        view: 'side',
    },
    'slider-mountain-climber': {
        keys: buildSideToSide(
            {
                ...CLIMBER,
                rightLeg: { foot: [-80, 0, 9], heel: 66, slides: true },
                leftLeg: { ...HIGH_PLANK.legs, slides: true },
            },
            0.55,
        ),
        props: [sliders()],
        view: [72, 14],
    },
    groiner: {
        keys: buildSideToSide(RUNNERS_LUNGE, 0.8, {
            ...CLIMBER,
            at: [-56, 70, 0],
            lean: 102,
            legs: { foot: [-100, 16, 22], heel: 60, slides: true },
        }),
        view: [55, 16],
    },
};
