import type { Key, Motions, Posture } from '@catalogue/figure/motion';
import { onBone } from '@catalogue/figure/props/machines';
import {
    KNEE_CM,
    kneelingLeg,
    ON_HANDS_CM,
    quadruped,
    supine,
} from '@catalogue/motions/shared/floor';
import { passThroughPose, rep, stopAtPose } from '@catalogue/motions/shared/tempo';
import { placeHands } from '../common/fitting';
import { FLOOR_VIEW, RUNNERS_LUNGE } from '../common/postures';
import { DEEP_SQUAT, LEANING_ON_HANDS } from '../common/stretching';
import { buildAlternatingReps, buildRep, buildSideToSide } from '../common/timing';

const ALL_FOURS = quadruped();

const SEATED_WIDE: Posture = {
    ...LEANING_ON_HANDS,
    legs: { ankle: [54, 8, 30], kneeTo: [0.5, 1, 0.2], slides: true },
};

const circleKnee = (hip: number, out: number): Key =>
    passThroughPose(
        {
            ...ALL_FOURS,
            pin: 'leftKnee',
            at: [0, KNEE_CM, -9],
            rightLeg: { hip, out, knee: 100 + Math.max(0, hip), point: 40, isPlumb: true },
        },
        0.7,
    );

const createRockBack = (hip: number): Posture => ({
    ...ALL_FOURS,
    pin: 'leftKnee',
    at: [0, KNEE_CM, -9],
    level: ['shoulders', ON_HANDS_CM - hip / 4],
    leftLeg: kneelingLeg(hip),
    rightLeg: { foot: [-4, 0, 83], turn: 10, kneeTo: 'up' },
});

const SQUAT_HANDS_DOWN: Posture = {
    ...DEEP_SQUAT,
    at: [-21, 35, 0],
    lean: 52,
    bend: 22,
    arms: { palm: [30, 0, 10] },
};

export const floorHipMobilityMotions: Motions = {
    'worlds-greatest-stretch': {
        keys: [
            stopAtPose(RUNNERS_LUNGE, 1.1, 0.3),
            stopAtPose(
                {
                    ...RUNNERS_LUNGE,
                    lean: 78,
                    twist: -28,
                    rightArm: { raise: 0, out: -4, elbow: 100, rotate: -65, isPlumb: true },
                },
                1.1,
                0.7,
            ),
            stopAtPose(
                {
                    ...RUNNERS_LUNGE,
                    lean: 48,
                    twist: 75,
                    sideBend: -8,
                    look: 25,
                    rightArm: { raise: 172, plane: 90, isPlumb: true },
                },
                1.5,
                1,
            ),
        ],
        view: [66, 12],
        posterKey: 2,
    },
    '90-90-hip-switch': {
        keys: buildSideToSide(
            {
                ...SEATED_WIDE,
                roll: 28,
                twist: -18,
                rightLeg: { ankle: [54, 7, 30], kneeTo: [0.25, 0.05, 1], slides: true },
                leftLeg: { ankle: [50, 7, 32], kneeTo: [0.3, 0.15, -1], slides: true },
            },
            2.4,
            SEATED_WIDE,
        ),
        view: [18, 30],
    },
    'quadruped-hip-circles': {
        keys: [
            circleKnee(35, 4),
            circleKnee(20, 58),
            circleKnee(-72, 36),
            circleKnee(-72, 2),
            circleKnee(-14, 8),
        ],
        view: [112, 22],
        posterKey: 1,
    },
    'adductor-rock-back': {
        keys: rep(createRockBack(0), createRockBack(48), { outS: 1.4 }),
        view: [52, 24],
    },
    'deep-squat-with-rotation': {
        keys: buildAlternatingReps(
            SQUAT_HANDS_DOWN,
            {
                lean: 38,
                bend: 14,
                twist: 62,
                look: 30,
                rightArm: { raise: 168, plane: 90, isPlumb: true },
            },
            { outS: 1.3, backS: 1.2, holdS: 0.6 },
        ),
        view: [22, 10],
    },
    'heel-slide': {
        keys: buildRep(
            { ...supine(), rightLeg: { ankle: [84.8, 7, 11], point: 15, slides: true } },
            { rightLeg: { ankle: [36, 8, 11], point: 25, slides: true } },
            { outS: 1.8, backS: 1.8 },
        ),
        view: FLOOR_VIEW,
    },
    'sciatic-nerve-floss': {
        keys: buildRep(
            placeHands(
                { ...supine(), rightLeg: { hip: 95, knee: 105 } },
                onBone('thigh', [-6, -26, 0], 'right'),
            ),
            { rightLeg: { hip: 95, knee: 12 } },
            { outS: 1.3 },
        ),
        view: FLOOR_VIEW,
    },
};
