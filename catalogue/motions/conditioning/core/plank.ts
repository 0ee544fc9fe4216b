import type { Motions, Posture } from '@catalogue/figure/motion';
import { bench, BENCH_HEIGHT_CM, stabilityBall } from '@catalogue/figure/props/furniture';
import { sliders } from '@catalogue/figure/props/gear';
import { straps } from '@catalogue/figure/props/stations';
import { cosDeg, sinDeg } from '@catalogue/figure/space/vector';
import { ELBOW_CM, forearmPlank, KNEE_CM, quadruped } from '@catalogue/motions/shared/floor';
import { alternate, cycle, hold, rep } from '@catalogue/motions/shared/tempo';
import { plantToes } from '../common/fitting';
import { buildFloorMotion } from '../common/lying';
import { extendLegs, HAND_BEHIND_BACK, HIGH_PLANK, WIDE_PLANK } from '../common/postures';
import { drawBosu, PLATE_ON_BACK } from '../common/props';
import { buildHold } from '../common/timing';

const ALL_FOURS = quadruped();

const raiseElbows = (heightCm: number, x = 0, z = 0): Posture => ({
    ...forearmPlank(),
    at: [x, heightCm + ELBOW_CM, z],
    legs: { hip: 0, out: 5, point: -10 },
});

const ON_BALL_PLANK = plantToes(raiseElbows(57));
const stirPot = (phase: number): Posture => ({
    ...ON_BALL_PLANK,
    rightArm: {
        hand: [33 + 8 * cosDeg(360 * phase), 63, 6 + 9 * sinDeg(360 * phase)],
        elbowTo: [1, -0.7, 0.1],
        isFist: true,
    },
    leftArm: {
        hand: [33 + 8 * cosDeg(360 * phase), 63, 6 - 9 * sinDeg(360 * phase)],
        elbowTo: [1, -0.7, 0.1],
        isFist: true,
    },
});

const createBodySaw = (raise: number): Posture => ({
    ...forearmPlank(),
    arms: { raise, elbow: 89 - raise, rotate: -10, isPlumb: true, isFist: true },
    legs: { hip: 0, point: -4, slides: true },
});

const REVERSE_PLANK_SEAT: Posture = {
    at: [0, 12, 0],
    lean: -34,
    nod: 15,
    arms: { palm: [-42, 0, 23], turn: 25, elbowTo: 'back' },
    legs: { ankle: [84, 8, 7], point: 40, slides: true },
};

export const plankMotions: Motions = {
    plank: buildFloorMotion(hold(forearmPlank())),
    'high-plank': buildFloorMotion(hold(HIGH_PLANK)),
    'knee-plank': buildFloorMotion(
        hold({
            ...forearmPlank(),
            lean: 72,
            level: ['knees', KNEE_CM],
            legs: { hip: 0, knee: 22, point: 68 },
        }),
    ),
    'weighted-plank': buildFloorMotion(hold(forearmPlank()), PLATE_ON_BACK),
    'long-lever-plank': buildFloorMotion(hold(createBodySaw(38))),
    'feet-elevated-plank': buildFloorMotion(
        hold({ ...forearmPlank(), level: ['toes', BENCH_HEIGHT_CM], nod: -15 }),
        bench([-138, BENCH_HEIGHT_CM, 0], 'z'),
    ),
    'one-arm-plank': buildFloorMotion(
        buildHold(
            WIDE_PLANK,
            { rightArm: HAND_BEHIND_BACK },
            { ...WIDE_PLANK, rightArm: { hand: [-30, 42, 38], elbowTo: [-1, 0, 0.6] } },
        ),
    ),
    'stability-ball-plank': buildFloorMotion(hold(raiseElbows(56)), stabilityBall(12)),
    'stir-the-pot': buildFloorMotion(alternate(cycle(2, stirPot, 8)), ({ hands }) =>
        stabilityBall(hands[0] - 19, hands[2]),
    ),
    'bosu-plank': buildFloorMotion(hold(raiseElbows(17)), drawBosu(12, 'dome')),
    'suspension-plank': buildFloorMotion(
        hold({ ...forearmPlank(), level: ['ankles', 32], legs: extendLegs() }),
        straps([-138, 240, 0], 'feet'),
    ),
    'bear-plank': buildFloorMotion(
        buildHold(
            {
                at: [0, 49, 0],
                lean: 80,
                arms: ALL_FOURS.arms,
                legs: { foot: [-52, 0, 10], heel: 78 },
            },
            { at: [0, 58, 0], lean: 90 },
        ),
    ),
    'reverse-plank': buildFloorMotion(
        buildHold(REVERSE_PLANK_SEAT, { at: [4, 39, 0], lean: -69, nod: 8 }),
    ),
    'abdominal-draw-in': {
        keys: buildHold({ ...ALL_FOURS, abdomenCm: 4.5 }, { abdomenCm: -4 }),
        view: [88, 4],
        closeUp: 'upperBody',
        posterKey: 1,
    },
    'body-saw': buildFloorMotion(rep(createBodySaw(-10), createBodySaw(36)), sliders()),
};
