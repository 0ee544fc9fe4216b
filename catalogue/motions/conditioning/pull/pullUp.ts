import type { Motion, Motions, Posture } from '@catalogue/figure/motion';
import { band } from '@catalogue/figure/props/bands';
import { box } from '@catalogue/figure/props/furniture';
import { block, bothSides, rod, tube, type Prop } from '@catalogue/figure/props/shapes';
import { BAR_HEIGHT_CM, fixedBar } from '@catalogue/figure/props/stations';
import type { HandShape } from '@catalogue/figure/rig/pose';
import { pointIn } from '@catalogue/figure/space/frame';
import { between, lerp } from '@catalogue/figure/space/vector';
import { hanging } from '@catalogue/motions/shared/furnished';
import { hold, rep, stopAtPose } from '@catalogue/motions/shared/tempo';
import { createBarPose, createLeverPose, gripBar, ON_RINGS } from '../common/hanging';
import { extendLegs } from '../common/postures';
import { ASSIST_MACHINE, drawDipBelt, ON_ASSIST_PAD } from '../common/props';
import { type PoseOverrides } from '../common/timing';

interface BarGrip {
    out: number;
    grip: HandShape['grip'];
}

const OVERHAND: BarGrip = { out: 28, grip: 'overhand' };
const UNDERHAND: BarGrip = { out: 20, grip: 'underhand' };
const NEUTRAL: BarGrip = { out: 22, grip: 'neutral' };

const buildPullUp = (
    { out, grip }: BarGrip,
    overrides: PoseOverrides = {},
    ...props: Prop[]
): Motion => ({
    keys: rep(
        { ...hanging(0, out, grip), ...overrides },
        { ...hanging(1, out, grip), ...overrides },
    ),
    props,
    view: grip === 'overhand' ? 'backQuarter' : 'quarter',
    posterKey: 1,
});

const FOOT_BAND = bothSides((sign) =>
    band(
        [0, BAR_HEIGHT_CM, 0],
        (body) => pointIn(body[sign > 0 ? 'right' : 'left'].sole, [0, 0, 5]),
        (body) => between(body.left.sole.origin, body.right.sole.origin),
    ),
);

const buildBandAssistedPullUp = (hands: BarGrip) =>
    buildPullUp(hands, { legs: { hip: 8, out: -2 } }, FOOT_BAND);
const buildMachineAssistedPullUp = (hands: BarGrip): Motion => ({
    ...buildPullUp(hands, { legs: ON_ASSIST_PAD }, ASSIST_MACHINE),
    view: [112, 10],
});
const buildWeightedPullUp = (hands: BarGrip): Motion => ({
    ...buildPullUp(hands, {}, drawDipBelt),
    view: 'quarter',
});

const PARALLEL_HANDLES: PoseOverrides = {
    furniture: [
        fixedBar(BAR_HEIGHT_CM, 16),
        bothSides((sign) =>
            rod([16, BAR_HEIGHT_CM, sign * NEUTRAL.out], [-12, BAR_HEIGHT_CM, sign * NEUTRAL.out]),
        ),
    ],
};

const TOWELS: PoseOverrides = {
    furniture: [
        fixedBar(BAR_HEIGHT_CM + 24),
        bothSides((sign) =>
            tube(
                [
                    [0, BAR_HEIGHT_CM + 25, sign * NEUTRAL.out],
                    [0, BAR_HEIGHT_CM - 16, sign * NEUTRAL.out],
                ],
                2.4,
                'band',
            ),
        ),
    ],
};

const createMixedGripHang = (pull: number): Posture => ({
    ...hanging(pull, 23),
    rightArm: hanging(pull, 23, 'underhand').arms,
});

const createOneArmHang = (pull: number, grip: BarGrip['grip']): Posture => ({
    ...hanging(pull, 10, grip),
    tilt: lerp(-9, -2, pull),
    leftArm: { raise: 12 + 20 * pull, out: 12, elbow: 15 + 50 * pull },
});

const createScapularHang = (shrug: number): Posture => ({
    ...createLeverPose(Math.min(0, shrug), 174 + 2 * shrug, extendLegs(2), Math.min(0, shrug)),
    arms: { raise: 172 + 2 * shrug, handOut: 28, grip: 'overhand', shrug },
});

const HANGBOARD: PoseOverrides = {
    arms: { ...gripBar([0.8, 0, 0.5], 21), wrist: 12 },
    furniture: [
        block([6, BAR_HEIGHT_CM + 6, 0], [5, 18, 68], 'wood'),
        block([3, BAR_HEIGHT_CM, 0], [4, 2, 62], 'wood'),
        fixedBar(BAR_HEIGHT_CM + 8, 10),
    ],
};

export const pullUpMotions: Motions = {
    'pull-up': buildPullUp(OVERHAND),
    'wide-grip-pull-up': buildPullUp({ ...OVERHAND, out: 44 }),
    'close-grip-pull-up': buildPullUp({ ...OVERHAND, out: 9 }),
    'neutral-grip-pull-up': buildPullUp(NEUTRAL, PARALLEL_HANDLES),
    'weighted-pull-up': buildWeightedPullUp(OVERHAND),
    'machine-assisted-pull-up': buildMachineAssistedPullUp(OVERHAND),
    'band-assisted-pull-up': buildBandAssistedPullUp(OVERHAND),
    'negative-pull-up': {
        keys: [
            stopAtPose(hanging(1), 0.5, 0.6),
            stopAtPose(hanging(0), 4.5, 0.2),
            stopAtPose({ ...hanging(0.15), legs: { foot: [-26, 40, 10], heel: 15 } }, 0.7, 0.2),
        ],
        props: [box([-38, 40, 0], 40)],
        view: [112, 10],
    },
    'ring-pull-up': {
        keys: rep({ ...hanging(0, 25), ...ON_RINGS }, hanging(1, 23, 'neutral')),
        posterKey: 1,
    },
    'towel-pull-up': buildPullUp(NEUTRAL, TOWELS),
    'chin-up': buildPullUp(UNDERHAND),
    'close-grip-chin-up': buildPullUp({ ...UNDERHAND, out: 8 }),
    'weighted-chin-up': buildWeightedPullUp(UNDERHAND),
    'machine-assisted-chin-up': buildMachineAssistedPullUp(UNDERHAND),
    'band-assisted-chin-up': buildBandAssistedPullUp(UNDERHAND),
    'mixed-grip-chin-up': {
        keys: rep(createMixedGripHang(0), createMixedGripHang(1)),
        view: 'frontQuarter',
    },
    'sternum-chin-up': {
        keys: rep(
            hanging(0, 22, 'underhand'),
            createBarPose(-24, -4, {
                lean: -30,
                bend: -28,
                nod: -20,
                arms: gripBar([-0.7, -1, 0.2], 22, 'underhand'),
                legs: { hip: -8, knee: 30, point: 30 },
            }),
            { outS: 1.3 },
        ),
        view: [66, 8],
    },
    'one-arm-chin-up': {
        keys: rep(createOneArmHang(0, 'underhand'), createOneArmHang(1, 'underhand'), {
            outS: 1.6,
            backS: 1.8,
        }),
        view: 'frontQuarter',
    },
    'dead-hang': { keys: hold(createScapularHang(3)) },
    'active-hang': {
        keys: hold(createScapularHang(-5), createScapularHang(3)),
        view: 'backQuarter',
    },
    'scapular-pull-up': {
        keys: rep(createScapularHang(3), createScapularHang(-6), { outS: 0.7, backS: 0.9 }),
        view: 'back',
    },
    'one-arm-dead-hang': { keys: hold(createOneArmHang(0, 'overhand')), view: 'frontQuarter' },
    'weighted-dead-hang': { keys: hold(createScapularHang(2)), props: [drawDipBelt] },
    'towel-hang': { keys: hold({ ...hanging(0, NEUTRAL.out, 'neutral'), ...TOWELS }) },
    'hangboard-hang': { keys: hold({ ...hanging(0.06), ...HANGBOARD }), view: 'backQuarter' },
    'flexed-arm-hang': { keys: hold(hanging(1)) },
};
