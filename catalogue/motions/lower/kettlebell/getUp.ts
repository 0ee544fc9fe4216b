import type { Motion, Motions, Posture } from '@catalogue/figure/motion';
import type { Prop } from '@catalogue/figure/props/shapes';
import { dumbbells, kettlebells } from '@catalogue/figure/props/weights';
import type { Arm, LegPlant } from '@catalogue/figure/rig/pose';
import { KETTLEBELL_RACK } from '../../shared/arms';
import { supine } from '../../shared/floor';
import { TALL_CM } from '../../shared/standing';
import { passThroughPose, stopAtPose } from '../../shared/tempo';
import { BALANCING_ARM, createMotion } from '../common/load';
import { holdInRightHand } from '../common/loads';
import { createRoundTrip } from '../common/poses';

const VERTICAL_ARM: Arm = { raise: 180, elbow: 2, isPlumb: true, isFist: true, grip: 60 };
const PLANTED_FOOT: LegPlant = { foot: [45, 0, 18], turn: 8 };
const REAR_FOOT: LegPlant = { foot: [-52, 0, 10], heel: 78 };

const SUPINE: Posture = {
    ...supine(),
    rightArm: VERTICAL_ARM,
    leftArm: { palm: [-8, 0, 58], turn: 45, elbowTo: 'out', slides: true },
    rightLeg: PLANTED_FOOT,
    leftLeg: { ankle: [83, 7, 26], point: 15, slides: true },
};
const ON_ELBOW: Posture = {
    ...SUPINE,
    lean: -55,
    roll: -14,
    twist: -20,
    nod: 0,
    leftArm: { palm: [-26, 0, 48], turn: 70, elbowTo: [-1, 0.4, 0.2], slides: true },
};
const ON_HAND: Posture = { ...ON_ELBOW, lean: -24, tilt: -8, nod: -25 };
const BRIDGED: Posture = {
    ...ON_HAND,
    at: [10, 46, -6],
    lean: -62,
    tilt: -18,
    roll: -14,
    twist: -30,
    nod: 0,
};
const SWEEPING: Posture = {
    ...BRIDGED,
    at: [6, 52, -6],
    lean: -35,
    tilt: -28,
    roll: 0,
    twist: -10,
    sideBend: -25,
    leftLeg: { ankle: [8, 22, 14], point: 30, kneeTo: 'forward' },
};
const HALF_KNEELING: Posture = {
    at: [0, 50, 0],
    rightArm: VERTICAL_ARM,
    leftArm: BALANCING_ARM,
    rightLeg: PLANTED_FOOT,
    leftLeg: REAR_FOOT,
};
const KNEELING_ON_HAND: Posture = {
    ...HALF_KNEELING,
    at: [-10, 53, 0],
    tilt: -34,
    sideBend: -42,
    lean: -8,
    look: 50,
    leftArm: ON_ELBOW.leftArm,
};
const RISING: Posture = {
    ...HALF_KNEELING,
    at: [14, 80, 2],
    lean: 8,
    leftLeg: { ...REAR_FOOT, heel: 55 },
};
const STANDING: Posture = {
    ...HALF_KNEELING,
    at: [43, TALL_CM, 3],
    leftLeg: { foot: [45, 0, 11] },
};

const TO_BRIDGE = [SUPINE, ON_ELBOW, ON_HAND, BRIDGED].map((pose) => stopAtPose(pose, 0.7, 0.05));
const TO_STANDING = [
    ...TO_BRIDGE,
    passThroughPose(SWEEPING, 0.5),
    stopAtPose(KNEELING_ON_HAND, 0.6),
    stopAtPose(HALF_KNEELING, 0.7, 0.1),
    passThroughPose(RISING, 0.6),
    stopAtPose(STANDING, 0.6, 0.4),
];

const createGetUp = (prop: Prop, keys = TO_STANDING): Motion => ({
    keys: createRoundTrip(keys),
    props: [prop],
    view: [-52, 14],
    posterKey: 3,
});

const KETTLEBELL = kettlebells('right', 'racked');

const ANGLED_STANCE: Posture = {
    at: [-2, TALL_CM, 0],
    turn: -25,
    leftLeg: { foot: [8, 0, 26], turn: 45 },
    rightLeg: { foot: [0, 0, 22], turn: -20 },
};
const FOLDED: Posture = {
    ...ANGLED_STANCE,
    at: [-16, 78, 17],
    lean: 62,
    tilt: -16,
    twist: 70,
    look: 60,
    rightArm: VERTICAL_ARM,
    leftArm: { raise: 0, elbow: 25, isPlumb: true },
};

const BENT_PRESS = createMotion(
    holdInRightHand(KETTLEBELL),
    [
        stopAtPose({ ...ANGLED_STANCE, rightArm: KETTLEBELL_RACK }, 1.1, 0.3),
        passThroughPose(
            {
                ...ANGLED_STANCE,
                at: [-6, 89, 10],
                lean: 18,
                tilt: -10,
                twist: 40,
                look: 45,
                rightArm: { hand: [-4, 14, 34], from: 'shoulders', elbowTo: 'down' },
            },
            1,
        ),
        stopAtPose(FOLDED, 1.4, 0.4),
        stopAtPose({ ...ANGLED_STANCE, rightArm: VERTICAL_ARM }, 1.5, 0.3),
    ],
    { view: [8, 10], posterKey: 2 },
);

export const getUpMotions: Motions = {
    'turkish-get-up': createGetUp(KETTLEBELL),
    'dumbbell-turkish-get-up': createGetUp(dumbbells('right')),
    'bodyweight-turkish-get-up': createGetUp([]),
    'half-turkish-get-up': createGetUp(KETTLEBELL, TO_BRIDGE),
    'kettlebell-bent-press': BENT_PRESS,
};
