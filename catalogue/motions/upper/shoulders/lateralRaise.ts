import type { Motions } from '@catalogue/figure/motion';
import { PULLEY_CM } from '@catalogue/figure/props/cables';
import { chestRestUnder, post, seatUnder } from '@catalogue/figure/props/furniture';
import { bonePads, handles } from '@catalogue/figure/props/machines';
import { block, disc, pad, tube, type Prop } from '@catalogue/figure/props/shapes';
import { forSide } from '@catalogue/figure/props/stations';
import { plate } from '@catalogue/figure/props/weights';
import type { Body } from '@catalogue/figure/rig/body';
import { SIDES, type ArmAngles, type Side } from '@catalogue/figure/rig/pose';
import { pointIn, shifted, WORLD } from '@catalogue/figure/space/frame';
import { add, type Vec } from '@catalogue/figure/space/vector';
import { reachFromChest } from '../../shared/arms';
import { SEATED_CM } from '../../shared/furnished';
import { TALL_CM } from '../../shared/standing';
import { buildMotion, type Position, type Rep, type Sequence } from '../kit/buildMotion';
import { BAND_UNDER_FEET, createDualCables, createSingleCable } from '../kit/cables';
import { DUMBBELLS, HANGING_KETTLEBELLS, ONE_DUMBBELL } from '../kit/freeWeights';
import { createOneArmLandmine, drawPivotFrame, drawStack } from '../kit/machines';
import { SEATED, STANDING, UPRIGHT_BENCH, WIDE_STANDING } from '../kit/positions';
import { adjustRep, createJointRep, STATIC_HOLD } from '../kit/reps';

const LATERAL_RAISE = createJointRep(
    { raise: 9, plane: 78, elbow: 14, isPlumb: true },
    { raise: 88 },
    [20, 10],
);
const ARM_AT_SIDE: ArmAngles = { raise: 9, plane: 78, elbow: 12 };

const LATERAL_TO_FRONT_RAISE: Sequence = {
    keys: [
        { arm: ARM_AT_SIDE, moveS: 0.5, holdS: 0.2 },
        { arm: { ...ARM_AT_SIDE, raise: 88 }, moveS: 1, holdS: 0.1 },
        { arm: { raise: 88, plane: 3, rotate: -75, elbow: 12, grip: 10 }, moveS: 1, holdS: 0.1 },
        { arm: { raise: 13, plane: 3, rotate: -30, elbow: 10, grip: 55 }, moveS: 1.3 },
    ],
    view: [34, 14],
};

const LU_RAISE: Rep = {
    ...adjustRep(LATERAL_RAISE, {}, { raise: 176, rotate: 78, grip: 0, elbow: 10 }),
    via: { ...LATERAL_RAISE.end, rotate: 25 },
    tempo: { outS: 1.6, backS: 2 },
};

const CROSSED_RAISE = createJointRep(
    { raise: 14, out: -14, elbow: 12, isPlumb: true },
    { out: 86, elbow: 16 },
    [16, 10],
);
export const FAR_SIDE_PULLEY: Vec = [18, PULLEY_CM.low, -66];

/** Leans to the right from a column at `columnZ` that the left hand holds. */
const createLeanAway = (columnZ: number): Position => ({
    at: [0, TALL_CM, columnZ + 58],
    tilt: 21,
    leftLeg: { foot: [4, 0, -columnZ - 19] },
    rightLeg: { foot: [4, 0, columnZ + 31] },
    freeArm: { hand: [12, 130, -columnZ], elbowTo: [-1, -0.5, 0], isFist: true },
});

const STRADDLE: Position = {
    at: [0, SEATED_CM + 4, 0],
    lean: 24,
    legs: { foot: [8, 0, 28], turn: 26, heel: 25 },
};

const SIDE_ON_INCLINE_BENCH: Position = {
    at: [0, 68, 0],
    lean: 45,
    roll: 90,
    leftLeg: { foot: [-36, 0, -14], turn: -90 },
    rightLeg: { foot: [-56, 0, 6], turn: 90 },
    freeArm: { hand: [13, -8, -6], from: 'chest', elbowTo: [0.7, -1, 0], palmTo: 'back' },
    furniture: [
        pad([9, 48, 0], [72, 104, 0]),
        post([44, 76, 0]),
        block([-3, 46, 0], [26, 6, 30], 'pad'),
        post([0, 44, 0]),
    ],
};

const drawLateralRaiseMachine = (start: Body): Prop => {
    const pivot = add(start.right.shoulder, [-22, 0, 0]);
    const drawLever = (side: Side) => (body: Body) => {
        const padBack = pointIn(body[side].upperArm, [0, -24, 11]);
        return [
            disc(forSide(pivot, side), WORLD.x, 8, 5, 'iron'),
            tube(
                [
                    forSide(pivot, side),
                    [pivot[0], padBack[1], padBack[2]],
                    padBack,
                    body[side].hand,
                ],
                1.8,
                'frame',
            ),
        ];
    };
    return [
        SIDES.map(drawLever),
        bonePads('upperArm', [0, -24, 8], [15, 18, 7]),
        handles(),
        drawPivotFrame(pivot, -50),
        drawStack([-50, 0, 0], start),
    ];
};

const LANDMINE_RAISE: Rep = {
    start: reachFromChest([20, -54, -6], [0, 0, 1], 20),
    via: reachFromChest([60, -14, 26], [0, -0.3, 1], 20),
    end: reachFromChest([30, 22, 69], [-1, -0.3, 0.5], 10),
    view: [-28, 10],
};

export const lateralRaiseMotions: Motions = {
    'dumbbell-lateral-raise': buildMotion(STANDING, LATERAL_RAISE, DUMBBELLS),
    'seated-dumbbell-lateral-raise': buildMotion(SEATED, LATERAL_RAISE, DUMBBELLS, {
        view: [28, 12],
    }),
    'one-arm-dumbbell-lateral-raise': buildMotion(STANDING, LATERAL_RAISE, ONE_DUMBBELL),
    'leaning-dumbbell-lateral-raise': buildMotion(
        createLeanAway(-58),
        adjustRep(LATERAL_RAISE, { raise: 2 }, { raise: 92 }),
        ONE_DUMBBELL,
        { prop: post([12, 205, -60]) },
    ),
    'side-lying-incline-lateral-raise': buildMotion(
        SIDE_ON_INCLINE_BENCH,
        createJointRep({ raise: 6, plane: 80, elbow: 10 }, { raise: 92 }, [82, 12]),
        ONE_DUMBBELL,
    ),
    'chest-supported-lateral-raise': buildMotion(
        { ...STRADDLE, furniture: [seatUnder(STRADDLE), chestRestUnder(STRADDLE, 6)] },
        adjustRep(LATERAL_RAISE, { raise: 24, plane: 88 }, { raise: 88 }),
        DUMBBELLS,
        { view: [36, 14] },
    ),
    'bent-arm-lateral-raise': buildMotion(
        STANDING,
        adjustRep(LATERAL_RAISE, { elbow: 88, plane: 86 }),
        DUMBBELLS,
        { view: [30, 16] },
    ),
    'thumbs-up-lateral-raise': buildMotion(
        STANDING,
        adjustRep(LATERAL_RAISE, { raise: 12, rotate: 70, elbow: 8, grip: -15 }, { raise: 86 }),
        DUMBBELLS,
    ),
    'lu-raise': buildMotion(STANDING, LU_RAISE, DUMBBELLS),
    'partial-lateral-raise': buildMotion(
        STANDING,
        {
            ...adjustRep(LATERAL_RAISE, {}, { raise: 45 }),
            tempo: { outS: 0.6, backS: 0.8, holdS: 0.1 },
        },
        DUMBBELLS,
    ),
    'lateral-to-front-raise': buildMotion(STANDING, LATERAL_TO_FRONT_RAISE, DUMBBELLS),
    'dumbbell-crucifix-hold': buildMotion(
        WIDE_STANDING,
        {
            ...adjustRep(LATERAL_RAISE, { plane: 90, elbow: 3, raise: 12 }, { raise: 90 }),
            tempo: STATIC_HOLD,
        },
        DUMBBELLS,
    ),
    'kettlebell-lateral-raise': buildMotion(
        STANDING,
        adjustRep(LATERAL_RAISE, { raise: 12 }, { raise: 88 }),
        HANGING_KETTLEBELLS,
    ),
    'plate-lateral-raise': buildMotion(STANDING, LATERAL_RAISE, {
        prop: SIDES.map((side) => plate((body) => shifted(body[side].grip, [0, -10, 0]), 'z', 11)),
    }),

    'cable-lateral-raise': buildMotion(STANDING, CROSSED_RAISE, createSingleCable(FAR_SIDE_PULLEY)),
    'behind-the-back-cable-lateral-raise': buildMotion(
        STANDING,
        adjustRep(CROSSED_RAISE, { raise: -24, out: -6 }, { raise: -10, out: 86, elbow: 6 }),
        createSingleCable([-34, PULLEY_CM.low, -62]),
        { view: 'back' },
    ),
    'leaning-cable-lateral-raise': buildMotion(
        createLeanAway(-57),
        CROSSED_RAISE,
        createSingleCable([12, PULLEY_CM.low, -55]),
    ),
    'double-cable-lateral-raise': buildMotion(
        STANDING,
        CROSSED_RAISE,
        createDualCables([18, PULLEY_CM.low, -98]),
    ),
    'band-lateral-raise': buildMotion(STANDING, LATERAL_RAISE, BAND_UNDER_FEET),
    'machine-lateral-raise': buildMotion(
        UPRIGHT_BENCH,
        adjustRep(LATERAL_RAISE, { elbow: 88, plane: 88 }),
        { fitProp: drawLateralRaiseMachine, view: [26, 14] },
    ),
    'landmine-lateral-raise': buildMotion(
        WIDE_STANDING,
        LANDMINE_RAISE,
        createOneArmLandmine(WORLD.z),
    ),
};
