import type { Motion, Motions, Posture, ViewAngles } from '@catalogue/figure/motion';
import { foamRoller, wall } from '@catalogue/figure/props/furniture';
import { disc, sphere, type Prop } from '@catalogue/figure/props/shapes';
import type { Arm } from '@catalogue/figure/rig/pose';
import { WORLD } from '@catalogue/figure/space/frame';
import { cosDeg, sinDeg } from '@catalogue/figure/space/vector';
import { HANDS_BEHIND_HEAD, HANDS_ON_HIPS } from '@catalogue/motions/shared/arms';
import { ELBOW_CM, forearmPlank, ON_HANDS_CM, sideLying } from '@catalogue/motions/shared/floor';
import { STANCES } from '@catalogue/motions/shared/standing';
import { cycle } from '@catalogue/motions/shared/tempo';
import { extendLegs, plantPalms } from '../common/postures';
import { ON_LEFT_LEG } from '../common/stretching';
import { buildRep, type PoseOverrides } from '../common/timing';

/** The roller is at x = `dial`; it travels half as far as the body on it. */
const drawRoller: Prop = (body) => foamRoller(body.dial);

const buildRolling = (
    start: Posture,
    end: PoseOverrides,
    prop = drawRoller,
    view: ViewAngles = [76, 12],
): Motion => ({
    keys: buildRep(start, end, { outS: 2, backS: 2, holdS: 0.2 }),
    props: [prop],
    view,
});

const leanOnForearms = (raise: number): Arm => ({
    raise,
    elbow: 89 - raise,
    rotate: -10,
    isPlumb: true,
    isFist: true,
});
const ON_FOREARMS: Posture = {
    ...forearmPlank(),
    level: ['hips', 25],
    arms: leanOnForearms(-20),
    legs: extendLegs(-6, 0),
};

const HANDS_BEHIND: Arm = { palm: [-34, 0, 25], turn: 100, elbowTo: 'back' };
const createSeatedRoll = (x: number, rollerX: number, hip: number): Posture => ({
    at: [x, 21, 0],
    lean: -58,
    bend: 24,
    nod: 20,
    dial: rollerX,
    arms: HANDS_BEHIND,
    legs: { hip, point: 15, isPlumb: true },
});

const createOuterThighRoll = (x: number): Posture => ({
    at: [x, 31, 0],
    lean: 70,
    roll: 90,
    sideBend: 8,
    dial: x / 2 - 24,
    leftLeg: { hip: 0, out: -15 },
    rightLeg: { foot: [-42, 0, 34], turn: 110, kneeTo: [0.6, 0, 1] },
    leftArm: { hand: [54, ELBOW_CM, -33], elbowTo: [-0.6, -x / 30, 1], isFist: true },
    rightArm: HANDS_ON_HIPS,
});

const createShinRoll = (hip: number, rollerX: number): Posture => ({
    pin: 'shoulders',
    at: [-5, ON_HANDS_CM, 0],
    lean: 85,
    bend: 18,
    nod: -15,
    level: ['knees', 20],
    dial: rollerX,
    arms: plantPalms(0, 22),
    legs: { hip, knee: hip + 90, point: 55, isPlumb: true },
});

const BACK_ON_ROLLER: Posture = {
    at: [0, 23, 0],
    lean: -90,
    bend: 14,
    nod: 12,
    dial: -43,
    arms: HANDS_BEHIND_HEAD,
    legs: { foot: [44, 0, 13] },
};

const createLatRoll = (x: number): Posture => ({
    ...sideLying(),
    at: [x, 17, 0],
    lean: 68,
    dial: 40 + x / 2,
    leftArm: { raise: 172, out: 38 },
    rightArm: HANDS_ON_HIPS,
    leftLeg: { hip: 10, knee: 30, out: -15, slides: true },
    rightLeg: { foot: [-52, 0, -18], turn: 170, kneeTo: [0.3, 0, 1] },
});

export const rollingMotions: Motions = {
    'foam-roll-quads': buildRolling(
        { ...ON_FOREARMS, dial: -72 },
        { arms: leanOnForearms(40), dial: -84 },
    ),
    'foam-roll-hamstrings': buildRolling(
        createSeatedRoll(-10, 24, 90),
        createSeatedRoll(22, 38, 92),
    ),
    'foam-roll-calves': buildRolling(createSeatedRoll(-10, 64, 88), createSeatedRoll(22, 78, 89)),
    'foam-roll-glutes': buildRolling(
        {
            at: [-4, 26, 0],
            lean: -54,
            bend: 16,
            nod: 22,
            roll: 12,
            twist: -12,
            dial: -1,
            arms: { ...HANDS_BEHIND, palm: [-42, 0, 25] },
            leftLeg: { foot: [58, 0, 8] },
            rightLeg: { ankle: [26, 56, -12], kneeTo: [0.3, 0.3, 1] },
        },
        { at: [9, 26, 0], dial: 6, rightLeg: { ankle: [37, 58, -12], kneeTo: [0.3, 0.3, 1] } },
        drawRoller,
        [58, 16],
    ),
    'foam-roll-it-band': buildRolling(createOuterThighRoll(-12), createOuterThighRoll(14)),
    'foam-roll-adductors': buildRolling(
        {
            at: [0, 23, -6],
            lean: 78,
            nod: -15,
            dial: 34,
            arms: { hand: [82, ELBOW_CM, 10], elbowTo: [1, -0.7, 0.2], isFist: true },
            leftLeg: { ankle: [-83, 9, 12], point: 55 },
            rightLeg: { hip: -12, out: 78, rotate: 82, knee: 85, point: 20 },
        },
        { at: [0, 23, 12], turn: -14, dial: 42 },
        (body) => disc([-8, 7.5, body.dial], WORLD.x, 7.5, 55, 'rubber'),
        [75, 26],
    ),
    'foam-roll-shins': buildRolling(createShinRoll(-18, -78), createShinRoll(38, -58)),
    'foot-ball-roll': {
        ...buildRolling(
            {
                ...ON_LEFT_LEG,
                arms: HANDS_ON_HIPS,
                dial: 28,
                rightLeg: { foot: [21, 7, 11], slides: true },
            },
            { dial: 37, rightLeg: { foot: [43, 7, 11], slope: 8, slides: true } },
            (body) => sphere([body.dial, 3.6, 11], 3.6, 'band'),
            [72, 6],
        ),
        closeUp: 'lowerLegs',
    },
    'foam-roll-upper-back': buildRolling(BACK_ON_ROLLER, { at: [-26, 24, 0], dial: -56 }),
    'foam-roller-thoracic-extension': buildRolling(
        {
            ...BACK_ON_ROLLER,
            at: [0, 11, 0],
            lean: -66,
            bend: 14,
            dial: -35,
            legs: { foot: [52, 0, 13] },
        },
        { lean: -46, bend: -50, nod: -5 },
    ),
    'foam-roll-lats': buildRolling(createLatRoll(-5), createLatRoll(14)),
    'massage-ball-chest-release': {
        keys: cycle(2.6, (phase) => ({
            at: [10, 89 + 2 * cosDeg(360 * phase), 3 * sinDeg(360 * phase)],
            lean: 11,
            nod: -16,
            look: 60,
            arms: { raise: -8, out: 8, protract: -3 },
            legs: STANCES.hip,
        })),
        props: [
            wall(35),
            ({ chest }) => sphere([30.5, chest.origin[1] - 8, chest.origin[2] + 8], 4.5, 'band'),
        ],
        view: [92, 6],
        closeUp: 'upperBody',
    },
};
