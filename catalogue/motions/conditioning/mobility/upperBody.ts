import type { Motion, Motions, Posture } from '@catalogue/figure/motion';
import { bandBetweenHands } from '@catalogue/figure/props/bands';
import { bench, BENCH_HEIGHT_CM, wall } from '@catalogue/figure/props/furniture';
import type { Prop } from '@catalogue/figure/props/shapes';
import { stick } from '@catalogue/figure/props/weights';
import type { Arm } from '@catalogue/figure/rig/pose';
import { cosDeg, sinDeg } from '@catalogue/figure/space/vector';
import { kneelingLeg, ON_HANDS_CM, plank, prone, quadruped } from '@catalogue/motions/shared/floor';
import { hinged, STANCES, standing } from '@catalogue/motions/shared/standing';
import { alternate, cycle, rep, stopAtPose } from '@catalogue/motions/shared/tempo';
import { plantPalms } from '../common/postures';
import {
    buildAlternatingReps,
    buildRep,
    buildRoundTrip,
    buildSideToSide,
    type PoseOverrides,
} from '../common/timing';

const STANDING = standing();
const ALL_FOURS = quadruped();

const circleArms = (phase: number): Posture => {
    const radiusCm = 20 - 11 * cosDeg(360 * phase);
    const degrees = 4 * 360 * phase;
    return {
        ...STANDING,
        arms: { raise: 90 + radiusCm * cosDeg(degrees), plane: 86 - radiusCm * sinDeg(degrees) },
    };
};

const buildDislocates = (prop: Prop): Motion => ({
    keys: buildRoundTrip(
        [14, 95, 180, 262, 335].map((raise) => ({
            ...STANDING,
            arms: { raise, out: 36, grip: 'overhand' },
        })),
        0.6,
        0.2,
    ),
    props: [prop],
    view: [48, 10],
    posterKey: 2,
});

const slideOnWall = (raise: number, elbow: number): Arm => ({
    raise,
    plane: 100,
    rotate: 90,
    elbow,
    palmTo: 'forward',
});

const createScapularPlank = (protract: number): Posture => ({
    ...plank(0, { handOut: 21 }),
    level: ['shoulders', ON_HANDS_CM + protract],
    arms: { ...plantPalms(0, 21), protract },
});

const CHEST_LIFTED: Posture = { ...prone(), bend: -12, nod: -6 };

/** A prone arm in the body's frontal plane; a `plane` over 90 lifts it from the floor. */
const spreadArms = (raise: number, plane: number, elbow = 0): PoseOverrides => ({
    arms: { raise, plane, elbow, rotate: 90, grip: -70 },
});
const liftArms = (raise: number, elbow?: number) => {
    const lowered = { ...CHEST_LIFTED, ...spreadArms(raise, 76, elbow) };
    return [
        stopAtPose(lowered, 0.6),
        stopAtPose({ ...lowered, ...spreadArms(raise, 112, elbow) }, 0.6, 0.3),
        stopAtPose(lowered, 0.6),
    ];
};

export const upperBodyMobilityMotions: Motions = {
    'arm-circles': { keys: cycle(4.4, circleArms, 32), view: 'frontQuarter' },
    'shoulder-rolls': {
        keys: cycle(2, (phase) => ({
            ...STANDING,
            bend: 4 * cosDeg(360 * phase),
            arms: {
                raise: 0,
                out: 8,
                elbow: 10,
                shrug: 3 + 5 * sinDeg(360 * phase),
                protract: 5.5 * cosDeg(360 * phase),
            },
        })),
        closeUp: 'upperBody',
    },
    'cross-body-arm-swings': {
        keys: alternate([
            stopAtPose({ ...STANDING, arms: { raise: 88, plane: 102, elbow: 5 } }, 0.6),
            stopAtPose(
                {
                    ...STANDING,
                    rightArm: { raise: 94, plane: -32, rotate: -120, elbow: 40 },
                    leftArm: { raise: 68, plane: -32, rotate: -115, elbow: 40 },
                },
                0.6,
            ),
        ]),
        view: [20, 14],
    },
    'shoulder-dislocates': buildDislocates(stick()),
    'band-shoulder-dislocates': buildDislocates(bandBetweenHands),
    'wall-angel': {
        keys: buildRep(
            { at: [-12, 91, 0], legs: STANCES.hip, arms: slideOnWall(78, 100) },
            { arms: slideOnWall(158, 18) },
            { outS: 1.6, backS: 1.6 },
        ),
        props: [wall(-24)],
        view: [26, 8],
    },
    'scapular-push-up': {
        keys: rep(createScapularPlank(5), createScapularPlank(-6), { backS: 1 }),
        view: [62, 14],
    },
    'shoulder-pendulum': {
        keys: cycle(1.8, (phase) => ({
            ...hinged(78, 25),
            leftArm: { palm: [40, BENCH_HEIGHT_CM, 24] },
            rightArm: {
                raise: 13 * cosDeg(360 * phase),
                out: 4 + 13 * sinDeg(360 * phase),
                isPlumb: true,
            },
        })),
        props: [bench([72, BENCH_HEIGHT_CM, -26], 'x', 90)],
    },
    'reverse-snow-angel': {
        keys: buildRep({ ...CHEST_LIFTED, ...spreadArms(14, 100) }, spreadArms(165, 96), {
            outS: 1.8,
            backS: 1.8,
            via: { ...CHEST_LIFTED, ...spreadArms(90, 96) },
        }),
        view: [62, 38],
    },
    'floor-y-t-w-raise': {
        keys: [...liftArms(145), ...liftArms(90), ...liftArms(52, 105)],
        view: [42, 36],
        posterKey: 1,
    },
    'neck-half-circles': {
        keys: buildSideToSide({ ...STANDING, headTilt: 40 }, 2.6, { ...STANDING, nod: 55 }),
        view: 'front',
        closeUp: 'neck',
    },
    'neck-rotation': {
        keys: buildAlternatingReps(STANDING, { look: 72 }, { outS: 1.2, backS: 1.1, holdS: 0.5 }),
        view: 'front',
        posterKey: 1,
        closeUp: 'neck',
    },
    'chin-tuck': {
        keys: buildRep(
            { ...STANDING, bend: 4, nod: -6, headGlide: 18 },
            { bend: 2, nod: 2, headGlide: -17 },
            { holdS: 2, backS: 1 },
        ),
        view: 'side',
        closeUp: 'neck',
    },
    'wrist-circles': {
        keys: cycle(1.6, (phase) => ({
            ...STANDING,
            arms: {
                raise: 18,
                out: 6,
                elbow: 88,
                grip: 55 + 45 * sinDeg(360 * phase),
                wrist: 58 * cosDeg(360 * phase),
            },
        })),
        closeUp: 'upperBody',
    },
    'elbow-circles': {
        keys: cycle(1.6, (phase) => ({
            ...STANDING,
            arms: {
                raise: 86,
                plane: 86,
                elbow: 72 + 52 * cosDeg(360 * phase),
                rotate: 78 * sinDeg(360 * phase),
            },
        })),
        view: [22, 10],
    },
    'quadruped-wrist-rocks': {
        keys: buildRep(
            { ...ALL_FOURS, legs: kneelingLeg(12) },
            { legs: kneelingLeg(-22) },
            { outS: 1.3 },
        ),
        view: 'side',
    },
};
