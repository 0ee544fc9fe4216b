import type { Motion, Motions, Posture } from '@catalogue/figure/motion';
import { PULLEY_CM } from '@catalogue/figure/props/cables';
import { seatUnder } from '@catalogue/figure/props/furniture';
import { handles, weightStack } from '@catalogue/figure/props/machines';
import { inHands, loose, onBack } from '@catalogue/figure/props/mounts';
import { beam, block, bothSides, tube, type Prop } from '@catalogue/figure/props/shapes';
import { landmine } from '@catalogue/figure/props/stations';
import { barbell, dumbbell, medicineBall } from '@catalogue/figure/props/weights';
import { bodyIn } from '@catalogue/figure/rig/body';
import { pointIn, shifted } from '@catalogue/figure/space/frame';
import { add, type Vec } from '@catalogue/figure/space/vector';
import { backRack } from '@catalogue/motions/shared/arms';
import { halfKneeling, kneeling } from '@catalogue/motions/shared/floor';
import { seated } from '@catalogue/motions/shared/furnished';
import { mirror, rep, stopAtPose } from '@catalogue/motions/shared/tempo';
import { drawBandToHands, drawCableToHands, holdInFront, type Resistance } from '../common/loads';
import { buildRep, buildSideToSide, type PoseOverrides } from '../common/timing';

const BRACED: Posture = { at: [-5, 89, 0], lean: 5, legs: { foot: [0, 0, 25], turn: 12 } };
const ANCHOR_Z = -115;
const HIGH_ANCHOR: Vec = [55, 205, ANCHOR_Z];
const CHEST_ANCHOR: Vec = [55, 128, ANCHOR_Z];
const LOW_ANCHOR: Vec = [55, PULLEY_CM.low, ANCHOR_Z];
const PRESSED: PoseOverrides = { arms: holdInFront(61, -8) };
const ON_INSIDE_KNEE = mirror(halfKneeling());

/** The anchor is on the left, at the height of the hands. `finish` adds a phase after the press. */
const buildPallofPress = (
    base: Posture,
    drawResistance: Resistance,
    finish?: PoseOverrides,
): Motion => {
    const start = { ...base, arms: holdInFront(20, -14) };
    const pressed = { ...base, ...PRESSED };
    return {
        keys: finish
            ? [
                  stopAtPose(start, 0.9, 0.2),
                  stopAtPose(pressed, 0.9),
                  stopAtPose({ ...pressed, ...finish }, 1.1, 0.2),
                  stopAtPose(pressed, 1.1),
              ]
            : rep(start, pressed, { holdS: 1 }),
        props: [drawResistance([25, bodyIn(start).hands[1], ANCHOR_Z])],
        view: [36, 14],
        posterKey: 1,
    };
};

type HandHeight = 'high' | 'level' | 'low';
const ARM_RAISE_DEGREES = { high: 132, level: 76, low: 36 };

/** `sign` is 1 for a turn to the right and -1 for a turn to the left. */
const turnTrunk = (base: Posture, sign: number, height: HandHeight, handOut = 3): Posture => ({
    ...base,
    twist: sign * 46,
    bend: height === 'low' ? 14 : 0,
    arms: { raise: ARM_RAISE_DEGREES[height], elbow: 15, handOut, grip: 'neutral' },
});

const turnStanding = (sign: number, height: HandHeight, handOut?: number): Posture => ({
    ...turnTrunk(BRACED, sign, height, handOut),
    turn: sign * 20,
    ...(height === 'low' && { at: [-14, 76, sign * 4], lean: 20 }),
    [sign > 0 ? 'leftLeg' : 'rightLeg']: { foot: [0, 0, 25], turn: -8, heel: 22 },
});

const buildChop = (start: Posture, end: Posture, prop: Prop): Motion => ({
    keys: rep(start, end),
    props: [prop],
    view: [16, 10],
});

const IN_ROTATION_MACHINE: Posture = {
    at: [0, 53, 0],
    twist: -48,
    legs: { foot: [46, 0, 13] },
    arms: holdInFront(30, -10, 20),
};
const ROTATION_MACHINE: Prop = [
    seatUnder(IN_ROTATION_MACHINE),
    handles(),
    bothSides((sign) => [
        block([34, 54, sign * 22], [20, 16, 6], 'pad'),
        beam([34, 0, sign * 26], [34, 54, sign * 26], 4),
    ]),
    weightStack([-55, 0, 0], (body) => 14 + body.hands[2] / 2),
    beam([-55, 150, 0], [0, 150, 0]),
    ({ chest, left, right }) => [
        block(shifted(chest, [15, -10, 0]), [6, 16, 36], 'pad'),
        [left, right].map(({ hand }) =>
            tube(
                [
                    pointIn(chest, [18, -16, 0]),
                    add(hand, [0, -8, 0]),
                    [hand[0], 148, hand[2]],
                    [0, 148, 0],
                ],
                1.6,
                'frame',
            ),
        ),
    ],
];

const LANDMINE_TOP: Posture = { ...BRACED, arms: { hand: [59, 160, 3], grip: 'neutral' } };

export const rotationMotions: Motions = {
    'pallof-press': buildPallofPress(BRACED, drawCableToHands),
    'band-pallof-press': buildPallofPress(BRACED, drawBandToHands),
    'half-kneeling-pallof-press': buildPallofPress(ON_INSIDE_KNEE, drawCableToHands),
    'kneeling-pallof-press': buildPallofPress(kneeling(), drawCableToHands),
    'pallof-press-with-rotation': buildPallofPress(BRACED, drawCableToHands, { twist: 48 }),
    'pallof-press-with-overhead-raise': buildPallofPress(BRACED, drawCableToHands, {
        arms: { raise: 165, handOut: 3, grip: 'neutral' },
    }),
    'cable-wood-chop': buildChop(
        turnStanding(-1, 'high'),
        turnStanding(1, 'low'),
        drawCableToHands(HIGH_ANCHOR),
    ),
    'band-wood-chop': buildChop(
        turnStanding(-1, 'high'),
        turnStanding(1, 'low'),
        drawBandToHands(HIGH_ANCHOR),
    ),
    'low-to-high-cable-wood-chop': buildChop(
        turnStanding(-1, 'low'),
        turnStanding(1, 'high'),
        drawCableToHands(LOW_ANCHOR),
    ),
    'cable-twist': buildChop(
        turnStanding(-1, 'level'),
        turnStanding(1, 'level'),
        drawCableToHands(CHEST_ANCHOR),
    ),
    'band-twist': buildChop(
        turnStanding(-1, 'level'),
        turnStanding(1, 'level'),
        drawBandToHands(CHEST_ANCHOR),
    ),
    'half-kneeling-cable-chop': buildChop(
        turnTrunk(halfKneeling(), -1, 'high'),
        turnTrunk(halfKneeling(), 1, 'low'),
        drawCableToHands(HIGH_ANCHOR),
    ),
    'half-kneeling-cable-lift': buildChop(
        turnTrunk(ON_INSIDE_KNEE, -1, 'low'),
        turnTrunk(ON_INSIDE_KNEE, 1, 'high'),
        drawCableToHands(LOW_ANCHOR),
    ),
    'dumbbell-wood-chop': buildChop(
        turnStanding(-1, 'low', 5),
        turnStanding(1, 'high', 5),
        dumbbell(inHands),
    ),
    'medicine-ball-wood-chop': buildChop(
        turnStanding(-1, 'low', 13),
        turnStanding(1, 'high', 13),
        medicineBall(loose, 12),
    ),
    'machine-torso-rotation': {
        keys: buildRep(IN_ROTATION_MACHINE, { twist: 48 }, { outS: 1.3, backS: 1.7 }),
        props: [ROTATION_MACHINE],
        view: 'frontQuarter',
    },
    'seated-barbell-twist': {
        keys: buildSideToSide({ ...seated(), twist: 52, arms: backRack(42) }, 1.4),
        props: [barbell(onBack, 0)],
        view: [24, 14],
    },
    'landmine-rotation': {
        keys: buildSideToSide(
            {
                ...turnStanding(1, 'low'),
                at: [-8, 85, 3],
                lean: 10,
                twist: 30,
                rightArm: { hand: [20, 96, 46], grip: 'neutral' },
                leftArm: { hand: [25, 94, -42], grip: 'neutral' },
            },
            2,
            LANDMINE_TOP,
        ),
        props: [landmine([188, 0, 0])],
        view: [42, 12],
    },
};
