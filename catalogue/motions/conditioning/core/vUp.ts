import type { Motion, Motions, Posture } from '@catalogue/figure/motion';
import { bench, BENCH_HEIGHT_CM } from '@catalogue/figure/props/furniture';
import { loose } from '@catalogue/figure/props/mounts';
import { sphere, type Prop } from '@catalogue/figure/props/shapes';
import { medicineBall, plate } from '@catalogue/figure/props/weights';
import type { Arm } from '@catalogue/figure/rig/pose';
import { between } from '@catalogue/figure/space/vector';
import { HANDS_BEHIND_HEAD } from '@catalogue/motions/shared/arms';
import { floorSeated, supine } from '@catalogue/motions/shared/floor';
import { hold, stopAtPose } from '@catalogue/motions/shared/tempo';
import { holdInFront } from '../common/loads';
import { buildFloorMotion, SUPINE_REACH, TABLETOP, TABLETOP_LEGS } from '../common/lying';
import { ARMS_UP, extendLegs } from '../common/postures';
import {
    buildAlternatingReps,
    buildHold,
    buildRep,
    buildSideToSide,
    type PoseOverrides,
} from '../common/timing';

const HOLLOW_BODY: Posture = {
    ...supine(),
    bend: 26,
    nod: 14,
    arms: { ...ARMS_UP, raise: 176 },
    legs: extendLegs(18),
};
const FOLDED: PoseOverrides = {
    lean: -62,
    bend: 34,
    nod: 5,
    arms: { raise: 108, out: -5 },
    legs: extendLegs(92),
};
const RECLINED: Posture = { ...floorSeated('bent'), lean: -38, bend: 8, nod: 18 };

const buildKneeTuck = (seatCm: number, arms: Arm) =>
    buildRep(
        { at: [0, seatCm + 11, 0], lean: -58, bend: 14, nod: 25, arms, legs: extendLegs(42) },
        { lean: -44, bend: 24, nod: 12, legs: { hip: 116, knee: 108, point: 30 } },
        { outS: 0.8, backS: 1 },
    );

const buildRussianTwist = (handOut: number, base: Posture, ...props: Prop[]): Motion => {
    const middle = { ...base, arms: holdInFront(38, -14, handOut) };
    return {
        keys: buildSideToSide(
            { ...middle, twist: 62, arms: holdInFront(38, -26, handOut) },
            0.9,
            middle,
        ),
        props,
        view: [42, 20],
    };
};

const createBallPass = (holder: 'hands' | 'feet', overrides: PoseOverrides): Posture => ({
    ...supine(),
    arms: { raise: 158, out: 10 },
    legs: { hip: 15, out: 16, point: 20 },
    dial: holder === 'hands' ? 0 : 1,
    ...overrides,
});
const HANDOVER: PoseOverrides = {
    bend: 52,
    nod: 5,
    arms: { raise: 112, out: 10 },
    legs: { hip: 92, out: 16, point: 20 },
};
const drawPassedBall: Prop = ({ hands, left, right, dial }) =>
    sphere(between(hands, between(left.ankle, right.ankle), dial), 27);

export const vUpMotions: Motions = {
    'hollow-hold': buildFloorMotion(hold(HOLLOW_BODY, SUPINE_REACH)),
    'tuck-hollow-hold': buildFloorMotion(
        buildHold(TABLETOP, {
            bend: 34,
            nod: 16,
            arms: { raise: 36, out: 8 },
            legs: { ...TABLETOP_LEGS, hip: 100, knee: 108 },
        }),
    ),
    'hollow-rock': buildFloorMotion([
        stopAtPose({ ...HOLLOW_BODY, bend: 32, lean: -76 }, 0.6),
        stopAtPose({ ...HOLLOW_BODY, bend: 32, at: [-5, 17, 0], lean: -112 }, 0.6),
    ]),
    'pilates-hundred': buildFloorMotion(
        [26, 42].map((raise) =>
            stopAtPose(
                {
                    ...supine(),
                    bend: 36,
                    nod: 20,
                    arms: { raise, out: 8, grip: 90 },
                    legs: extendLegs(42),
                },
                0.28,
            ),
        ),
    ),
    'boat-pose': buildFloorMotion(
        buildHold({ ...RECLINED, arms: { raise: 58, out: 4 } }, { bend: 2, legs: extendLegs(96) }),
    ),
    'v-up': buildFloorMotion(buildRep(SUPINE_REACH, FOLDED, { outS: 0.8, backS: 1.1 })),
    'single-leg-v-up': buildFloorMotion(
        buildAlternatingReps(
            SUPINE_REACH,
            { ...FOLDED, leftLeg: extendLegs(28) },
            { outS: 0.8, backS: 1 },
        ),
    ),
    'medicine-ball-v-up': buildFloorMotion(
        buildRep(
            { ...SUPINE_REACH, arms: { raise: 174, out: -3 } },
            { ...FOLDED, arms: { raise: 118, out: -3 } },
        ),
        medicineBall(loose, 12),
    ),
    'tuck-up': buildFloorMotion(
        buildRep(
            SUPINE_REACH,
            {
                lean: -48,
                bend: 30,
                nod: 10,
                arms: { raise: 65, out: 6 },
                legs: { hip: 116, knee: 110, point: 30 },
            },
            { outS: 0.8, backS: 1.1 },
        ),
    ),
    'double-crunch': buildFloorMotion(
        buildRep(
            {
                ...supine(),
                nod: 4,
                arms: HANDS_BEHIND_HEAD,
                legs: { hip: 58, knee: 100, point: 25 },
            },
            {
                at: [-3, 16, 0],
                lean: -114,
                bend: 72,
                nod: 15,
                legs: { hip: 98, knee: 110, point: 25 },
            },
        ),
    ),
    'stability-ball-pass': buildFloorMotion(
        [
            stopAtPose(createBallPass('hands', {}), 1.2),
            stopAtPose(createBallPass('hands', HANDOVER), 1.1),
            stopAtPose(createBallPass('feet', HANDOVER), 0.25),
            stopAtPose(createBallPass('feet', {}), 1.2),
            stopAtPose(createBallPass('feet', HANDOVER), 1.1),
            stopAtPose(createBallPass('hands', HANDOVER), 0.25),
        ],
        drawPassedBall,
    ),
    'seated-knee-tuck': buildFloorMotion(
        buildKneeTuck(0, { palm: [-30, 0, 26], turn: 20, elbowTo: 'back' }),
    ),
    'bench-knee-tuck': buildFloorMotion(
        buildKneeTuck(BENCH_HEIGHT_CM, {
            hand: [-22, BENCH_HEIGHT_CM - 1, 18],
            elbowTo: 'back',
            isFist: true,
        }),
        bench([-45, BENCH_HEIGHT_CM, 0]),
    ),
    'russian-twist': buildRussianTwist(2, RECLINED),
    'weighted-russian-twist': buildRussianTwist(17, RECLINED, plate(loose)),
    'medicine-ball-russian-twist': buildRussianTwist(
        13,
        { ...RECLINED, legs: { hip: 88, knee: 65, point: 25 } },
        medicineBall(loose, 12),
    ),
};
