import type { Key, Motions, Posture } from '@catalogue/figure/motion';
import { wall } from '@catalogue/figure/props/furniture';
import { loose } from '@catalogue/figure/props/mounts';
import { block, hoop, rod, type Prop } from '@catalogue/figure/props/shapes';
import { medicineBall } from '@catalogue/figure/props/weights';
import type { Arm } from '@catalogue/figure/rig/pose';
import { frameAlong, pointIn, shifted, WORLD } from '@catalogue/figure/space/frame';
import {
    along,
    between,
    cosDeg,
    otherSide,
    sinDeg,
    subtract,
    type Vec,
} from '@catalogue/figure/space/vector';
import { kneeling, supine } from '@catalogue/motions/shared/floor';
import {
    hinged,
    squatting,
    staggered,
    STANCES,
    standing,
} from '@catalogue/motions/shared/standing';
import { alternate, passThroughPose, stopAtPose } from '@catalogue/motions/shared/tempo';
import { placeHands } from '../common/fitting';
import { holdInFront } from '../common/loads';
import { type SceneOptions } from '../common/timing';

const BALL_RADIUS_CM = 12;
const BALL = medicineBall(loose, BALL_RADIUS_CM);
const WALL_X = 150;
const IMPACT_X = WALL_X - BALL_RADIUS_CM;

const holdBall = (raise: number, elbow = 8): Arm => ({
    raise,
    elbow,
    handOut: 13,
    grip: 'neutral',
    isPlumb: true,
});
const AT_CHEST = holdInFront(24, -8, 13);
const PUSHED = holdInFront(61, 0, 13);

/** The ball leaves the hands at `release`, reaches `target` and returns to them. */
const buildThrow = (windUp: Posture, release: Posture, target: Vec, flightS = 0.3): Key[] => [
    stopAtPose(windUp, 0.7, 0.25),
    passThroughPose(release, 0.3),
    passThroughPose({ ...release, loose: target }, flightS),
    passThroughPose(release, flightS + 0.1),
];

const AT_WALL: SceneOptions = {
    props: [BALL, wall(WALL_X, 'x', 240)],
    view: [100, 9],
    posterKey: 2,
};
const READY = hinged(10, 30, 'shoulder');
const LOW_HOLD: Posture = { ...squatting(0.6, 'shoulder', 50), arms: holdBall(-5) };
const OVERHEAD: Posture = { ...standing('shoulder'), bend: -8, arms: holdBall(172, 20) };
const EXTENDED: Posture = {
    ...OVERHEAD,
    bend: -28,
    nod: -20,
    arms: holdBall(190),
    legs: { ...STANCES.shoulder, heel: 28 },
};

/** The ball lands where `pickUp` has its hands. */
const buildSlam = (top: Posture, release: Posture, pickUp: Posture, landing: Vec): Key[] => [
    stopAtPose(top, 0.55, 0.1),
    passThroughPose(release, 0.28),
    stopAtPose(
        { ...pickUp, at: between(release.at, pickUp.at, 0.4), arms: holdBall(0), loose: landing },
        0.14,
    ),
    stopAtPose({ ...placeHands(pickUp, landing, 26), loose: landing }, 0.45),
    passThroughPose({ ...top, bend: 5, arms: holdBall(20, 85) }, 0.7),
];

const gripHammer = (pose: Posture, hand: Vec, degrees: number, spacingCm: number): Posture => ({
    ...pose,
    leftArm: { hand: otherSide(hand), isFist: true, slides: true },
    rightArm: {
        hand: along(hand, [cosDeg(degrees), sinDeg(degrees), 0], spacingCm),
        isFist: true,
        slides: true,
    },
});
const drawSledgehammer: Prop = ({ left, right }) => {
    const handle = frameAlong(left.hand, subtract(right.hand, left.hand));
    return [
        rod(pointIn(handle, [0, -6, 0]), pointIn(handle, [0, 76, 0]), 1.6, 'rope'),
        block(shifted(handle, [0, 76, 0]), [20, 9, 9], 'steel'),
    ];
};

export const ballMotions: Motions = {
    'medicine-ball-chest-pass': {
        keys: buildThrow(
            { ...READY, arms: AT_CHEST },
            { ...READY, arms: holdInFront(60, 10, 13) },
            [IMPACT_X, 142, 0],
        ),
        ...AT_WALL,
    },
    'supine-medicine-ball-chest-throw': {
        keys: buildThrow(
            { ...supine('bent'), arms: AT_CHEST },
            { ...supine('bent'), arms: PUSHED },
            [-51, 150, 0],
            0.4,
        ),
        props: [BALL],
        view: 'side',
        posterKey: 2,
    },
    'medicine-ball-overhead-throw': {
        keys: buildThrow(
            { ...staggered(-4), bend: -16, arms: holdBall(180, 80) },
            { ...staggered(14), bend: 12, arms: holdBall(125) },
            [IMPACT_X, 172, 0],
        ),
        ...AT_WALL,
    },
    'medicine-ball-scoop-throw': {
        keys: buildThrow(LOW_HOLD, { ...EXTENDED, bend: 0, nod: 0, arms: holdBall(85) }, [
            IMPACT_X,
            190,
            0,
        ]),
        ...AT_WALL,
    },
    'medicine-ball-sit-up-throw': {
        keys: buildThrow(
            { ...supine('bent'), arms: holdBall(256, 12) },
            { ...supine('bent'), lean: -25, bend: 25, arms: holdBall(135, 15) },
            [98, 110, 0],
        ).map((key) => ({ ...key, moveS: 1.5 * (key.moveS ?? 1) })),
        ...AT_WALL,
        props: [BALL, wall(110, 'x', 170)],
    },
    'medicine-ball-rotational-throw': {
        keys: buildThrow(
            { ...READY, at: [-10, 83, 8], turn: 20, twist: 50, arms: holdInFront(30, -42, 13) },
            {
                ...READY,
                at: [-4, 88, -8],
                turn: -35,
                twist: -45,
                rightLeg: { ...STANCES.shoulder, heel: 30 },
                arms: holdInFront(56, -14, 13),
            },
            [10, 125, -IMPACT_X],
        ),
        props: [BALL, wall(-WALL_X, 'z')],
        view: [20, 10],
        posterKey: 2,
    },
    'backward-medicine-ball-throw': {
        keys: [
            stopAtPose(LOW_HOLD, 0.6, 0.3),
            passThroughPose(EXTENDED, 0.45),
            passThroughPose({ ...EXTENDED, loose: [-95, 250, 0] }, 0.3),
            stopAtPose({ ...standing('shoulder'), loose: [-180, BALL_RADIUS_CM, 0] }, 0.65, 0.3),
            stopAtPose(
                {
                    ...squatting(1, 'shoulder', 66),
                    arms: { hand: [14, 14, 13], grip: 'neutral' },
                    loose: [14, BALL_RADIUS_CM, 0],
                },
                1.6,
            ),
        ],
        props: [BALL],
        view: 'side',
        posterKey: 2,
    },
    'medicine-ball-slam': {
        keys: buildSlam(
            OVERHEAD,
            { ...squatting(0.4, 'shoulder', 40), arms: holdBall(50) },
            { ...squatting(0.95, 'shoulder', 66), bend: 10 },
            [38, BALL_RADIUS_CM, 0],
        ),
        props: [BALL],
    },
    'rotational-medicine-ball-slam': {
        keys: alternate(
            buildSlam(
                OVERHEAD,
                { ...squatting(0.4, 'shoulder', 35), turn: 35, twist: 20, arms: holdBall(50) },
                { ...squatting(0.95, 'shoulder', 68), at: [-16, 46, 6], turn: 48, bend: 12 },
                [18, BALL_RADIUS_CM, 52],
            ),
        ),
        props: [BALL],
        view: 'front',
    },
    'kneeling-medicine-ball-slam': {
        keys: buildSlam(
            { ...kneeling(), bend: -8, arms: holdBall(172, 20) },
            { ...kneeling(0.2), lean: 25, arms: holdBall(65) },
            { ...kneeling(0.4), lean: 52, bend: 20 },
            [48, BALL_RADIUS_CM, 0],
        ),
        props: [BALL],
    },
    'sledgehammer-swing': {
        keys: [
            passThroughPose(gripHammer(READY, [24, 100, 8], 35, 40), 0.7),
            stopAtPose(
                gripHammer({ ...standing('shoulder'), twist: 30 }, [22, 168, 20], 140, 32),
                0.7,
            ),
            passThroughPose(gripHammer(READY, [48, 155, 6], 55, 16), 0.25),
            stopAtPose(gripHammer(squatting(0.4, 'shoulder', 45), [42, 62, 0], -18, 9), 0.2, 0.2),
        ],
        props: [drawSledgehammer, hoop([142, 14, 0], WORLD.y, 32, 14, 'iron')],
        view: [72, 12],
    },
};
