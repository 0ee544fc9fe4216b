import type { Motions, Posture } from '@catalogue/figure/motion';
import { bench, BENCH_HEIGHT_CM, box, post } from '@catalogue/figure/props/furniture';
import { handles, lever, weightStack } from '@catalogue/figure/props/machines';
import { inHand, upright } from '@catalogue/figure/props/mounts';
import { block, bothSides, disc, pad, tube, type Prop } from '@catalogue/figure/props/shapes';
import { smithMachine } from '@catalogue/figure/props/stations';
import { dumbbell } from '@catalogue/figure/props/weights';
import { bodyIn, type Body } from '@catalogue/figure/rig/body';
import { SIDES, type Leg, type Side } from '@catalogue/figure/rig/pose';
import { placed, pointIn } from '@catalogue/figure/space/frame';
import { add } from '@catalogue/figure/space/vector';
import { movePose } from '@catalogue/figure/timeline/movePose';
import { HANDS_ON_HIPS } from '../../shared/arms';
import { seated } from '../../shared/furnished';
import { STANCES, TALL_CM } from '../../shared/standing';
import { passThroughPose, stopAtPose } from '../../shared/tempo';
import { BAR_PAD, drawFootPlate, holdPostAndDumbbell, holdRail } from '../common/apparatus';
import { addProps, createLoad, createMotion, type Load } from '../common/load';
import {
    BAND_IN_HANDS,
    BAR_ON_BACK,
    BARBELL,
    DUMBBELLS,
    HANDS_AT_HIPS,
    holdSmithBarOnBack,
    KETTLEBELLS,
} from '../common/loads';
import { createRoundTrip, pivotOnForefoot } from '../common/poses';
import { createCarriageLoad, UNDER_SHOULDER_PADS } from '../squats/carriage';

const STEP_HEIGHT_CM = 14;
const FLOOR_HEEL_ANGLES = [0, 14, 28, 42];
const STEP_HEEL_ANGLES = [-18, 0, 21, 42];
const LIFTED_LEG: Leg = { hip: 5, knee: 70, point: 20, isPlumb: true };

/** A step under the forefoot of a foot at `footX`. */
const drawStep = (footX = 0) => box([footX + 20, STEP_HEIGHT_CM, 0], 32, 56);

const poseOnFloor = (heel: number): Posture => ({
    at: [-2 + heel / 7, TALL_CM, 0],
    legs: { ...STANCES.hip, heel },
});

const poseOnStep = (heel: number) =>
    movePose<Posture>({ ...poseOnFloor(heel), legs: pivotOnForefoot(STANCES.hip, heel) }, [
        0,
        STEP_HEIGHT_CM,
        0,
    ]);

const createCalfRaise = (load: Load, poses: Posture[]) => {
    const topIndex = poses.length - 1;
    const keys = createRoundTrip(poses, 0.8, 1.4).map((key, index) =>
        index === topIndex ? { ...key, holdS: 0.7 } : key,
    );
    return createMotion(load, keys, { view: [112, 8], posterKey: topIndex });
};

const createFloorRaise = (load: Load, overrides?: Partial<Posture>) =>
    createCalfRaise(
        load,
        FLOOR_HEEL_ANGLES.map((heel) => ({ ...poseOnFloor(heel), ...overrides })),
    );

const createStepRaise = (load: Load, overrides?: Partial<Posture>) =>
    createCalfRaise(
        addProps(load, drawStep()),
        STEP_HEEL_ANGLES.map((heel) => ({ ...poseOnStep(heel), ...overrides })),
    );

const REAR_VIEW = [130, 10] as const;
const BARBELL_FROM_BEHIND: Load = { ...BAR_ON_BACK, view: REAR_VIEW };

const STANDING_MACHINE = addProps(
    { ...UNDER_SHOULDER_PADS, view: [100, 8] },
    weightStack([68, 0, 0], ({ hips }) => 2 * (hips.origin[1] - 100), 172),
    bothSides((sign) =>
        lever([68, 168, sign * 17], ({ chest }) => pointIn(chest, [8, 12, sign * 17])),
    ),
);

/** The lean increases as the hips rise, which keeps the shoulders at a constant height. */
const createDonkeyRaise = (load: Load, lean: number) =>
    createCalfRaise(
        addProps(load, drawStep()),
        STEP_HEEL_ANGLES.map((heel) => ({
            ...poseOnStep(heel),
            at: [-8, TALL_CM + STEP_HEIGHT_CM, 0],
            lean: lean + heel / 5,
            nod: -20,
        })),
    );

const locateHipPad = ({ hips }: Body) => pointIn(hips, [-15, 6, 0]);
const DONKEY_MACHINE = createLoad(
    { arms: { hand: [74, 86, 12], elbowTo: [1, -1, 0.1], isFist: true } },
    [
        pad([36, 78, 0], [80, 78, 0], 52),
        post([58, 75, 0]),
        (body) => block(placed(body.hips, locateHipPad(body)), [8, 26, 36], 'pad'),
        lever([100, 135, -26], locateHipPad),
        weightStack([100, 0, -10], ({ hips }) => 2 * (hips.origin[1] - 100)),
    ],
);

const HACK_TOP: Posture = { at: [38, 100, 0], lean: 28, nod: -12 };
const poseOnHackMachine = (heel: number): Posture => ({
    ...HACK_TOP,
    at: [38 + heel / 9, TALL_CM + STEP_HEIGHT_CM, 0],
    legs: pivotOnForefoot({ foot: [0, 18, 12], slope: -20 }, heel),
});

const SEATED_FOOT_X = 44;

/** The hands follow a load that rests `aboveKneeCm` above the lower thighs. */
const createSeatedRaise = (load: Load, handOut: number, aboveKneeCm: number, leftLeg?: Leg) => {
    const poses = STEP_HEEL_ANGLES.map((heel): Posture => {
        const pose = {
            ...seated(),
            lean: 6,
            leftLeg,
            legs: pivotOnForefoot({ foot: [SEATED_FOOT_X, STEP_HEIGHT_CM, 12] }, heel),
        };
        const kneeHeightCm = bodyIn(pose).right.knee[1];
        return {
            ...pose,
            arms: {
                hand: [35, kneeHeightCm + aboveKneeCm, handOut],
                grip: handOut > 20 ? 'overhand' : 'neutral',
            },
        };
    });
    return createCalfRaise({ view: [66, 10], ...addProps(load, drawStep(SEATED_FOOT_X)) }, poses);
};

const drawUprightDumbbell = (side: Side) => dumbbell(upright(inHand(side)));

const SEATED_MACHINE: Prop = [
    handles(),
    ({ hands }) => {
        const kneePad = add(hands, [0, -12, 0]);
        const weight = add(hands, [52, -38, 0]);
        return [
            block(kneePad, [16, 8, 46], 'pad'),
            tube([[5, 34, 0], weight, kneePad], 2.4, 'frame'),
            disc(weight, [0, 0, 1], 16, 14),
        ];
    },
];

const ECCENTRIC_DROP = [
    stopAtPose(poseOnStep(-18), 0.6, 0.2),
    passThroughPose(poseOnStep(0), 0.3),
    stopAtPose(poseOnStep(42), 0.6, 0.3),
    stopAtPose({ ...poseOnStep(42), leftLeg: LIFTED_LEG }, 0.5),
    ...[21, 0].map((heel) => passThroughPose({ ...poseOnStep(heel), leftLeg: LIFTED_LEG }, 1.35)),
    stopAtPose({ ...poseOnStep(-18), leftLeg: LIFTED_LEG }, 1.3),
];

export const calfRaiseMotions: Motions = {
    'standing-calf-raise': createFloorRaise(HANDS_AT_HIPS),
    'machine-standing-calf-raise': createStepRaise(STANDING_MACHINE),
    'dumbbell-standing-calf-raise': createFloorRaise(DUMBBELLS),
    'barbell-standing-calf-raise': createFloorRaise(BARBELL_FROM_BEHIND),
    'smith-machine-calf-raise': createStepRaise({ ...holdSmithBarOnBack(-8), view: REAR_VIEW }),
    'kettlebell-calf-raise': createFloorRaise(KETTLEBELLS),
    'band-calf-raise': createFloorRaise(BAND_IN_HANDS),
    'step-calf-raise': createStepRaise(holdRail(45, 128)),
    'bent-knee-calf-raise': createCalfRaise(
        holdRail(48, 105),
        [0, 21, 42].map((heel) => ({
            ...poseOnFloor(heel),
            at: [-14 + heel / 7, 78 + heel / 6, 0],
            lean: 16,
        })),
    ),
    'barbell-rocking-calf-raise': createMotion(
        BARBELL_FROM_BEHIND,
        createRoundTrip([42, 21, 0, -24].map(poseOnFloor), 1.4, 1.2),
        { posterKey: 0 },
    ),
    'donkey-calf-raise': createDonkeyRaise(
        createLoad(
            { arms: { palm: [54, BENCH_HEIGHT_CM, 20], elbowTo: 'down' } },
            bench([60, BENCH_HEIGHT_CM, 0], 'z', 90),
        ),
        100,
    ),
    'machine-donkey-calf-raise': createDonkeyRaise(DONKEY_MACHINE, 81),
    'hack-squat-calf-raise': createCalfRaise(
        addProps(
            { ...createCarriageLoad(HACK_TOP, 1, 60), view: [100, 8] },
            drawFootPlate([17, 12, 0], -20, 28),
        ),
        STEP_HEEL_ANGLES.map(poseOnHackMachine),
    ),
    'single-leg-calf-raise': createFloorRaise(holdRail(), { leftLeg: LIFTED_LEG }),
    'dumbbell-single-leg-calf-raise': createStepRaise(holdPostAndDumbbell([40, 128, 32]), {
        leftLeg: LIFTED_LEG,
    }),
    'eccentric-heel-drop': createMotion(addProps(holdRail(45, 128), drawStep()), ECCENTRIC_DROP, {
        view: [100, 8],
    }),
    'seated-calf-raise': createSeatedRaise(createLoad({}, SEATED_MACHINE), 12, 20),
    'dumbbell-seated-calf-raise': createSeatedRaise(
        createLoad({}, SIDES.map(drawUprightDumbbell)),
        11,
        19,
    ),
    'dumbbell-single-leg-seated-calf-raise': createSeatedRaise(
        createLoad({ leftArm: HANDS_ON_HIPS }, drawUprightDumbbell('right')),
        11,
        19,
        { foot: [32, 0, 32], turn: 20 },
    ),
    'barbell-seated-calf-raise': createSeatedRaise(addProps(BARBELL, BAR_PAD), 28, 8),
    'smith-machine-seated-calf-raise': createSeatedRaise(
        { ...BARBELL, prop: [smithMachine(35), BAR_PAD] },
        28,
        8,
    ),
};
