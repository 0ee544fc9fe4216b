import type { Motion, Motions, Posture } from '@catalogue/figure/motion';
import type { LegPlant } from '@catalogue/figure/rig/pose';
import { WORLD } from '@catalogue/figure/space/frame';
import { splitStance, squatting, STANCES, type Stance } from '../../shared/standing';
import { alternate, flight, passThroughPose, stopAtPose } from '../../shared/tempo';
import { createMotion, type Load } from '../common/load';
import { BAR_ON_BACK, DUMBBELLS, HANDS_AT_HIPS, HANDS_CLASPED, TRAP_BAR } from '../common/loads';
import { createRoundTrip, rotateKey } from '../common/poses';
import { poseRearFootOnBench } from '../lunges/splitSquat';
import { poseExtension } from '../weightlifting/phases';
import {
    clearArms,
    createJumpKeys,
    FLIGHT_LEG,
    liftLeftLeg,
    poseCrouch,
    standAt,
    swingArms,
    TUCKED_LEG,
    type Jump,
} from './jump';

const createRepKeys = (jump: Jump) => [standAt(WORLD.origin, jump.stance), ...createJumpKeys(jump)];

const createVerticalJump = (jump: Jump, view?: Motion['view']): Motion => ({
    keys: createRepKeys(jump),
    view,
    posterKey: 3,
});

const createLoadedJump = (load: Load, stance?: Stance) =>
    createMotion(load, clearArms(createRepKeys({ stance, riseCm: 20 })), { posterKey: 3 });

/** Body rotation at each of the six keys of a rep. */
const HALF_TURN_DEGREES = [0, 0, 0, 90, 180, 180];

const createHalfTurnJump = (): Motion => {
    const keys = createRepKeys({ stance: 'shoulder', depth: 0.55 });
    const outbound = keys.map((key, index) => rotateKey(key, HALF_TURN_DEGREES[index] ?? 0));
    const inbound = keys.map((key, index) => rotateKey(key, 180 - (HALF_TURN_DEGREES[index] ?? 0)));
    return { keys: [...outbound, ...inbound], view: 'side' };
};

const POP_APEX: Posture = { at: [-2, 105, 0], legs: { ...FLIGHT_LEG, out: 5, point: 25 } };
const WIDE_FEET: LegPlant = { foot: [0, 0, 28], turn: 24 };
const POP_SQUAT = createRoundTrip([
    { ...squatting(0.12, 'together', 8), moveS: 0.14, holdS: 0 },
    { at: [-2, 97, 0], legs: { ...STANCES.together, heel: 28 }, moveS: 0.14 },
    { ...POP_APEX, moveS: 0.14 },
    { at: [-4, 93, 0], lean: 6, legs: { ...WIDE_FEET, heel: 24 }, moveS: 0.22 },
    { ...squatting(0.85), legs: WIDE_FEET, moveS: 0.38, holdS: 0.05 },
]);

const LUNGE_TAKE_OFF: Posture = {
    ...splitStance(0),
    at: [-43, 88, 0],
    rightLeg: { foot: [0, 0, 11], heel: 25 },
};
const LUNGE_ARMS = { leftArm: swingArms(40, 85), rightArm: swingArms(-35, 75) };
const JUMPING_LUNGE = alternate([
    passThroughPose({ ...LUNGE_TAKE_OFF, ...LUNGE_ARMS }, 0.24),
    stopAtPose({ ...splitStance(0.95), ...LUNGE_ARMS }, 0.32),
    passThroughPose({ ...LUNGE_TAKE_OFF, ...LUNGE_ARMS }, 0.28),
    passThroughPose(
        {
            at: [-43, 118, 0],
            lean: 4,
            legs: { ...FLIGHT_LEG, hip: 14, knee: 40 },
            arms: swingArms(5, 80),
        },
        0.24,
    ),
]);

const BULGARIAN_TAKE_OFF: Posture = {
    ...poseRearFootOnBench(0),
    at: [-22, 96, 0],
    rightLeg: { foot: [0, 0, 10], heel: 35 },
};
const BULGARIAN_JUMP = [
    stopAtPose(poseRearFootOnBench(0.85), 0.6, 0.1),
    ...flight(
        BULGARIAN_TAKE_OFF,
        {
            ...BULGARIAN_TAKE_OFF,
            at: [-27, 109, 0],
            rightLeg: { ...FLIGHT_LEG, hip: 36, knee: 48 },
        },
        BULGARIAN_TAKE_OFF,
        0.32,
    ),
];

const KNEELING_FOOT: LegPlant = { foot: [-52, 0, 12], heel: 78 };
const KNEELING_JUMP = [
    stopAtPose({ at: [0, 49, 0], legs: KNEELING_FOOT }, 0.7, 0.3),
    stopAtPose({ at: [-26, 42, 0], lean: 46, legs: KNEELING_FOOT, arms: swingArms(-55) }, 0.7),
    passThroughPose({ at: [-4, 56, 0], lean: 10, legs: KNEELING_FOOT, arms: swingArms(100) }, 0.22),
    passThroughPose(
        {
            at: [-8, 84, 0],
            lean: 18,
            legs: { ...TUCKED_LEG, hip: 62, knee: 120 },
            arms: swingArms(110),
        },
        0.2,
    ),
    stopAtPose(poseCrouch(0.8, 'shoulder', swingArms(75)), 0.25, 0.4),
    stopAtPose(poseCrouch(0.3, 'shoulder'), 0.6),
    stopAtPose(
        { at: [-12, 52, 0], lean: 14, rightLeg: STANCES.shoulder, leftLeg: KNEELING_FOOT },
        0.8,
    ),
];

export const verticalJumpMotions: Motions = {
    'vertical-jump': createVerticalJump({ riseCm: 42, apex: { arms: swingArms(170, 5) } }),
    'tuck-jump': createVerticalJump({
        riseCm: 38,
        apex: {
            lean: 10,
            legs: { ...TUCKED_LEG, hip: 112, knee: 125, point: 25 },
            arms: swingArms(65, 35),
        },
    }),
    'butt-kick-jump': createVerticalJump(
        { apex: { legs: { ...FLIGHT_LEG, hip: 10, knee: 145 }, arms: swingArms(45, 60) } },
        'side',
    ),
    'star-jump': createVerticalJump(
        {
            stance: 'together',
            depth: 0.7,
            apex: {
                legs: { ...FLIGHT_LEG, out: 34 },
                arms: { raise: 135, plane: 85, isPlumb: true },
            },
        },
        'front',
    ),
    'jumping-lunge': { keys: JUMPING_LUNGE, view: [68, 10], posterKey: 1 },
    'bulgarian-split-squat-jump': createMotion(HANDS_AT_HIPS, BULGARIAN_JUMP, {
        view: [68, 10],
        posterKey: 2,
    }),
    'single-leg-vertical-jump': {
        keys: liftLeftLeg(createRepKeys({ riseCm: 22, depth: 0.32 })),
        view: [68, 10],
        posterKey: 3,
    },
    'kneeling-jump': { keys: KNEELING_JUMP, view: [68, 10], posterKey: 1 },
    'snap-down': {
        keys: [
            standAt(WORLD.origin),
            stopAtPose(poseExtension('hip', swingArms(172, 5)), 0.7, 0.3),
            stopAtPose(poseCrouch(0.4, 'hip', swingArms(-35)), 0.32, 2),
        ],
    },
    'jump-squat': createVerticalJump({ stance: 'shoulder', depth: 0.92, landingDepth: 0.5 }),
    'dumbbell-jump-squat': createLoadedJump(DUMBBELLS),
    'barbell-jump-squat': createLoadedJump(BAR_ON_BACK, 'shoulder'),
    'trap-bar-jump': createLoadedJump(TRAP_BAR),
    'half-turn-jump-squat': createHalfTurnJump(),
    'pop-squat': createMotion(HANDS_CLASPED, POP_SQUAT, { view: [24, 10] }),
};
