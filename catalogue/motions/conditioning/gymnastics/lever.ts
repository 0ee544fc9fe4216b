import type { Motion, Motions, Posture, ViewAngles } from '@catalogue/figure/motion';
import { disc, rod } from '@catalogue/figure/props/shapes';
import type { Arm, Leg } from '@catalogue/figure/rig/pose';
import { WORLD } from '@catalogue/figure/space/frame';
import type { Vec } from '@catalogue/figure/space/vector';
import { floorSeated, ON_HANDS_CM, plank } from '@catalogue/motions/shared/floor';
import { support } from '@catalogue/motions/shared/furnished';
import { hold, rep } from '@catalogue/motions/shared/tempo';
import { createLeverPose, ON_RINGS, STRAIGHT_HANG } from '../common/hanging';
import { extendLegs, TUCKED_LEGS } from '../common/postures';
import { buildHold, buildRep, buildRoundTrip, type PoseOverrides } from '../common/timing';

const SIDE_ON: ViewAngles = [66, 10];

const FRONT_LEVER = createLeverPose(-90, 52, extendLegs());
const TUCK_LEVER = createLeverPose(-104, 60, TUCKED_LEGS, 24);

const RING_HANG: Posture = { ...STRAIGHT_HANG, ...ON_RINGS };
const ROLLING_BACK = [
    RING_HANG,
    createLeverPose(-85, 75, TUCKED_LEGS, 25),
    createLeverPose(-200, -20, TUCKED_LEGS, 25),
];

const buildBackwardRoll = (end: Posture, holdS: number): Motion => ({
    keys: buildRoundTrip([...ROLLING_BACK, end], 0.9, holdS),
    view: 'side',
    posterKey: 3,
});

const POLE_Z = 62;
const gripPole = (heightCm: number, out: number): Arm => ({
    hand: [0, heightCm, out],
    isFixed: true,
    elbowTo: 'back',
    palmTo: 'forward',
});

const createPlanche = (legs: Leg, lean = 90, aheadCm = 34, bend = 0): Posture => ({
    pin: 'shoulders',
    at: [aheadCm, ON_HANDS_CM + 3, 0],
    lean,
    bend,
    nod: -25,
    arms: { palm: [0, 0, 26], turn: 95, elbowTo: [-1, -0.5, 0], protract: 2 },
    legs,
});

const createPlancheLean = (aheadCm: number, point: number): Posture => ({
    ...plank(aheadCm / 160),
    legs: { hip: 0, point },
    arms: { palm: [-17, 0, 26], turn: 85, elbowTo: [-1, -0.5, 0] },
});

const buildFloorLSit = (palm: Vec, lifted: PoseOverrides): Motion => ({
    keys: buildHold(
        {
            ...floorSeated(),
            bend: 10,
            arms: { palm, turn: 20, elbowTo: 'back' },
            legs: { ...extendLegs(88), isPlumb: true, slides: true },
        },
        {
            at: [-5, 21, 0],
            lean: -10,
            bend: 42,
            nod: -20,
            arms: { palm, turn: 20, elbowTo: 'back', shrug: -6 },
            ...lifted,
        },
    ),
    view: [66, 8],
});

const buildSupportLSit = (legs: Leg, overrides: PoseOverrides = {}): Motion => ({
    keys: buildHold(
        { ...support(0, 2), legs: extendLegs(4), ...overrides },
        { lean: 2, bend: 16, nod: -12, legs },
    ),
});

export const leverMotions: Motions = {
    'front-lever': { keys: hold(FRONT_LEVER, TUCK_LEVER), view: SIDE_ON },
    'tuck-front-lever': { keys: hold(TUCK_LEVER, STRAIGHT_HANG), view: SIDE_ON },
    'straddle-front-lever': {
        keys: hold(createLeverPose(-90, 55, extendLegs(0, 38)), STRAIGHT_HANG),
        view: [52, 20],
    },
    'front-lever-raise': {
        keys: rep(STRAIGHT_HANG, FRONT_LEVER, { outS: 1.3, backS: 1.7 }),
        view: SIDE_ON,
    },
    'tuck-front-lever-row': {
        keys: buildRep(TUCK_LEVER, {
            arms: { raise: -22, elbow: 108, handOut: 26, grip: 'overhand' },
            legs: { ...TUCKED_LEGS, hip: 95 },
        }),
        view: SIDE_ON,
    },
    'back-lever': buildBackwardRoll(createLeverPose(-270, -50, extendLegs()), 2.4),
    'tuck-back-lever': buildBackwardRoll(createLeverPose(-282, -62, TUCKED_LEGS, 18), 2.4),
    'skin-the-cat': buildBackwardRoll(createLeverPose(-305, -100, extendLegs(50), 15), 0.6),
    'human-flag': {
        keys: hold({
            pin: 'shoulders',
            at: [0, 128, 4],
            tilt: 88,
            rightArm: gripPole(78, POLE_Z),
            leftArm: gripPole(180, -POLE_Z),
            legs: extendLegs(),
        }),
        props: [
            rod([0, 0, POLE_Z], [0, 220, POLE_Z], 2),
            disc([0, 1, POLE_Z], WORLD.y, 22, 2, 'frame'),
        ],
        view: 'front',
    },
    'full-planche': { keys: hold(createPlanche(extendLegs())), view: 'side' },
    'straddle-planche': { keys: hold(createPlanche(extendLegs(0, 40), 90, 30)), view: [52, 20] },
    'tuck-planche': {
        keys: hold(
            createPlanche({ ...TUCKED_LEGS, hip: 135, knee: 150 }, 76, 20, 32),
            createPlanche({ foot: [-42, 0, 8], heel: 55 }, 50, 2, 32),
        ),
        view: 'side',
    },
    'planche-lean': {
        keys: hold(createPlancheLean(18, 42), createPlancheLean(0, -15)),
        view: 'side',
    },
    'l-sit': buildFloorLSit([8, 0, 25], { legs: { ...extendLegs(94), isPlumb: true } }),
    'foot-supported-l-sit': buildFloorLSit([6, 0, 25], {
        legs: { ...extendLegs(80), isPlumb: true },
    }),
    'straddle-l-sit': {
        keys: buildHold(
            {
                ...floorSeated(),
                lean: 8,
                bend: 25,
                arms: { palm: [24, 0, 11], turn: 30, elbowTo: 'back' },
                legs: { ...extendLegs(88, 42), isPlumb: true, slides: true },
            },
            {
                at: [-3, 23, 0],
                lean: 12,
                bend: 42,
                nod: -30,
                legs: { ...extendLegs(98, 42), isPlumb: true },
            },
        ),
        view: 'frontQuarter',
    },
    'parallel-bar-l-sit': buildSupportLSit(extendLegs(92)),
    'tuck-l-sit': buildSupportLSit({ hip: 112, knee: 115, point: 40 }),
    'ring-l-sit': buildSupportLSit(extendLegs(92), ON_RINGS),
};
